import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { daylightAround } from '@/domain/daylight';
import type { Location } from '@/domain/location';

import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';
import { SunSlider } from './SunSlider';

export function SunSection({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(place.zone);
  const daylight = useMemo(() => daylightAround(times.now, place), [times.now, place]);
  return (
    <Section title={t('sun.title')} testID="sun">
      {typeof daylight === 'string' ? (
        <Txt size="header">{t(`sun.${daylight}`)}</Txt>
      ) : (
        <SunSlider key={place.id} daylight={daylight} times={times} />
      )}
    </Section>
  );
}
