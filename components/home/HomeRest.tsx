import { type FC, memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Weather } from '@/domain/weather';
import { formatMoment } from '@/locales/times';
import { dotted } from '@/locales/values';

import { AirCard } from '../air/AirCard';
import { Disclaimer, Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { SECTION_GAP } from '../kit/theme';
import { useTimeContext } from '../kit/useWording';
import { NearbyFireLine } from '../records/NearbyFireLine';
import { StationPrompt } from '../station/StationPrompt';
import { SunSection } from '../sun/SunSection';
import { DayList } from './DayList';
import { DetailTiles } from './DetailTiles';
import { HourStrip } from './HourStrip';

/** What follows the fire card in its column. */
function Hours({ weather }: { weather: Weather }): ReactNode {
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
function Days({ weather }: { weather: Weather }): ReactNode {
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

/** Lets the top of Home answer a change first. Until it catches up, it hides another place's weather. */
function followingTheTop(Part: FC<{ weather: Weather }>): FC<{ weather: Weather }> {
  const Drawn = memo(Part);
  return function Following({ weather }) {
    const shown = useDeferredValue(weather);
    const isAnother = shown.place.id !== weather.place.id || shown.sample !== weather.sample;
    return (
      <View style={[styles.stack, isAnother && styles.hidden]}>
        <Drawn weather={shown} />
      </View>
    );
  };
}

export const HoursAhead = followingTheTop(Hours);
export const DaysAhead = followingTheTop(Days);

const styles = StyleSheet.create({
  stack: { gap: SECTION_GAP },
  hidden: { opacity: 0 },
});
