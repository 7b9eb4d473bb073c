import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { blendObstacle } from '@/domain/blend';
import { distanceKm } from '@/domain/geo';
import { BLEND_RANGE_KM, type Station } from '@/domain/station';
import { formatDistance } from '@/locales/values';
import { useNow } from '@/stores/clock';
import { usePlaces, useSelectedPlace } from '@/stores/places';
import { setBlend } from '@/stores/station';

import { Section } from '../kit/Section';
import { Toggle } from '../kit/Toggle';
import { Txt } from '../kit/Txt';
import { useUnits } from '../kit/useWording';

/** The switch, where the blend applies, and why it does not apply to the place on Home. */
export function BlendSwitch({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const now = useNow();
  const selected = useSelectedPlace();
  const blended = usePlaces().places.filter((place) => !blendObstacle(station, place, now));
  const obstacle = selected && blendObstacle(station, selected, now);

  const lines = [
    blended.length > 0 &&
      t('station.blend.into', { places: blended.map(({ name }) => name).join(t('separator')) }),
    !selected && t('station.blend.noPlace'),
    obstacle &&
      t(`station.blend.${obstacle}`, {
        place: selected.name,
        distance: formatDistance(distanceKm(station, selected), units),
        range: formatDistance(BLEND_RANGE_KM, units),
      }),
  ];
  return (
    <Section testID="station-blend">
      <Toggle label={t('station.blend.toggle')} on={station.blend} onChange={setBlend} />
      <Txt size="caption" muted role="status">
        {lines.filter(Boolean).join(' ')}
      </Txt>
    </Section>
  );
}
