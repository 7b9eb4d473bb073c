import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Weather } from '@/domain/weather';
import { summariseFire } from '@/locales/fireSummary';
import { dayRating, describeRating, formatLevel } from '@/locales/hazards';
import { spoken } from '@/locales/values';
import { fireTrends } from '@/stores/fireTrends';

import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Section } from '../kit/Section';
import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext, useUnits } from '../kit/useWording';
import { LevelHeadline, SourceLine } from './LevelHeadline';
import { openFireDetail } from './openFireDetail';

/** How bad today is, who says so, when, and why. */
export function FireCard({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const units = useUnits();
  const times = useTimeContext(weather.place.zone);
  const trends = fireTrends.use(weather.place.id).data;
  const { modelHigher } = weather.today.fire;
  const rating = dayRating(weather.today.fire);
  const { basis, lowerOfficial, when, lines, caveats } = summariseFire(weather, trends ?? [], units, times);

  return (
    <Section title={t('home.fire.title')} testID="fire-card">
      <Press
        label={spoken(
          t('home.fire.title'),
          describeRating(rating),
          basis,
          lowerOfficial && spoken(t('fire.source.official'), lowerOfficial),
          when,
          ...lines,
          modelHigher && `${t('fire.modelHigher')} ${formatLevel(modelHigher)}`,
          caveats,
        )}
        onPress={() => openFireDetail()}
        style={styles.card}
      >
        <LevelHeadline rating={rating} />
        {rating.level && <SourceLine source={rating.source}>{basis}</SourceLine>}
        {lowerOfficial && <SourceLine source="official">{lowerOfficial}</SourceLine>}
        {when && <Txt size="header">{when}</Txt>}
        {lines.map((line) => (
          <Txt key={line} size="caption">
            {line}
          </Txt>
        ))}
        {modelHigher && (
          <Txt size="caption">
            {t('fire.modelHigher')}{' '}
            <Txt size="caption" color={palette.level[modelHigher]}>
              {formatLevel(modelHigher)}
            </Txt>
          </Txt>
        )}
        {caveats && <Note>{caveats}</Note>}
      </Press>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5 },
});
