import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weather } from '@/domain/weather';
import { formatMoment } from '@/locales/times';
import { dotted } from '@/locales/values';

import { AirCard } from '../air/AirCard';
import { Disclaimer, Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { useTimeContext } from '../kit/useWording';
import { NearbyFireLine } from '../records/NearbyFireLine';
import { StationPrompt } from '../station/StationPrompt';
import { SunSection } from '../sun/SunSection';
import { DayList } from './DayList';
import { DetailTiles } from './DetailTiles';
import { HourStrip } from './HourStrip';

/** What follows the fire card in its column. */
export function HoursAhead({ weather }: { weather: Weather }): ReactNode {
  const { place, snapshot } = weather;
  return (
    <>
      <NearbyFireLine place={place} />
      <StationPrompt />
      <AirCard weather={weather} />
      {snapshot && <HourStrip weather={weather} />}
    </>
  );
}

/** The second column, or the foot of the only one. */
export function DaysAhead({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { place, snapshot, current } = weather;
  const times = useTimeContext(place.zone);
  return (
    <>
      {snapshot && <DayList weather={weather} />}
      {(snapshot || current.stationBlended) && <DetailTiles weather={weather} />}
      <SunSection place={place} />
      <Section>
        <Disclaimer />
        {snapshot && (
          <Note>
            {dotted(
              t(`attribution.${snapshot.provider}`),
              t('home.fetched', { time: formatMoment(snapshot.fetchedAt, times) }),
            )}
          </Note>
        )}
      </Section>
    </>
  );
}
