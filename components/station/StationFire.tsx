import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/domain/location';
import type { Station } from '@/domain/station';
import { fireAtStation } from '@/domain/stationComparison';
import { formatLevel } from '@/locales/hazards';
import { useNow } from '@/stores/clock';
import { onWeatherChange, weatherFor } from '@/stores/weather';

import { LevelHeadline, SourceLine } from '../fire/LevelHeadline';
import { Note } from '../kit/Note';
import { Section } from '../kit/Section';

/** The modelled level from the station's own readings, and any official level that stands over it. */
export function StationFire({ station, place }: { station: Station; place?: Location }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const hour = useSyncExternalStore(onWeatherChange, () => place && weatherFor(place).hours[0]?.fire);
  const fire = fireAtStation(station, hour?.inputs, now);
  if (!fire) return null;
  const { model, inputs } = fire;
  const lowerBound = model !== null && inputs.windMs === null;

  return (
    <Section title={t('station.fire.title')} testID="station-fire">
      <LevelHeadline rating={{ level: model?.level ?? null, source: 'model', lowerBound }} />
      {model && <SourceLine source="model">{t('station.fire.basis')}</SourceLine>}
      {hour?.official && (
        <SourceLine source="official">
          {t('station.fire.official', {
            event: hour.official.alert.event,
            level: formatLevel(hour.official.level),
          })}
        </SourceLine>
      )}
      {lowerBound && <Note>{t('fire.windNotIncluded')}</Note>}
      {model && inputs.rainMm === null && <Note>{t('station.fire.rainUnknown')}</Note>}
      <Note>{t(model ? 'station.fire.sheltered' : 'station.fire.needs')}</Note>
    </Section>
  );
}
