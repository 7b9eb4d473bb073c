import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FireSource } from '@/domain/fire/level';
import { type FireRating, formatLevel } from '@/locales/hazards';

import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { ratingColor, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { LevelMeter } from './LevelMeter';

/** The level in large type beside its meter. Follow it with a `SourceLine`. */
export function LevelHeadline({ rating }: { rating: FireRating }): ReactNode {
  const palette = usePalette();
  return (
    <Line spread>
      <Txt size="level" color={ratingColor(rating, palette)}>
        {formatLevel(rating.level)}
      </Txt>
      <LevelMeter rating={rating} large />
    </Line>
  );
}

/** "Official" or "Modelled estimate", with what it rests on. */
export function SourceLine({ source, children }: { source: FireSource; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Line>
      <Tag solid={source === 'official'}>{t(`fire.source.${source}`)}</Tag>
      {children ? (
        <Txt size="caption" style={{ flexShrink: 1 }}>
          {children}
        </Txt>
      ) : null}
    </Line>
  );
}
