import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDaylight } from '@/domain/sun';
import type { Weather } from '@/domain/weather';
import { formatHour, formatTime } from '@/locales/times';
import { dotted, formatCondition, formatDistance, formatTemp } from '@/locales/values';

import { Note } from '../kit/Note';
import { Txt } from '../kit/Txt';
import { useTimeContext, useUnits } from '../kit/useWording';
import { ConditionIcon } from './ConditionIcon';

export function CurrentReading({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { current, today, snapshot, place, now } = weather;
  const units = useUnits();
  const times = useTimeContext(place.zone);

  const origin = current.origins.tempC;
  const observed = { time: formatTime(current.time, times), name: current.stationName };
  const provenance = dotted(
    current.stationBlended && t('home.station'),
    snapshot && t(`provider.${snapshot.provider}`),
    origin === 'observed' &&
      !weather.sample &&
      t(observed.name ? 'home.observedAt' : 'home.observed', observed),
    origin === 'forecast' && t('home.forecastFor', { time: formatHour(current.time, times) }),
    origin === 'estimated' && t('home.origin.estimated'),
  );

  return (
    <View style={styles.reading} testID="current">
      <View style={styles.hero}>
        {current.condition && (
          <ConditionIcon condition={current.condition} night={!isDaylight(now, place)} size={100} />
        )}
        <Txt size="hero" testID="temperature">
          {formatTemp(current.tempC, units)}
        </Txt>
      </View>
      <Txt centered>
        {dotted(
          formatCondition(current),
          current.feelsC !== null && t('home.feelsLike', { value: formatTemp(current.feelsC, units) }),
          snapshot &&
            t('home.lowHigh', { low: formatTemp(today.loC, units), high: formatTemp(today.hiC, units) }),
        )}
      </Txt>
      <Note centered>{provenance}</Note>
      {snapshot?.site && (
        <Note centered>
          {t('home.site', { name: snapshot.site.name, distance: formatDistance(snapshot.site.km, units) })}
        </Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { gap: 2 },
  hero: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
});
