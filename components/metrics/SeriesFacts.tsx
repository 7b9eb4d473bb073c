import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { highest, lowest, type Measurement } from '@/domain/numbers';
import { type Metric, METRIC_FIELD, type SeriesPoint } from '@/domain/series';
import type { Weather } from '@/domain/weather';
import { formatDayHour } from '@/locales/chartTimes';

import { Fact } from '../kit/Fact';
import { useTimeContext, useUnits } from '../kit/useWording';
import { DISPLAYS } from './displays';

interface FactsProps {
  metric: Metric;
  weather: Weather;
  points: readonly SeriesPoint[];
}

/** The chart's extremes, and the measured value on Home's tile, which can differ from the forecast hour. */
export const SeriesFacts = memo(function SeriesFacts({ metric, weather, points }: FactsProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const times = useTimeContext(weather.place.zone);

  const fact = (name: string, si: Measurement, note: string): ReactNode => (
    <Fact name={name} value={DISPLAYS[metric].format(si, units)} note={note} size="value" />
  );
  const extreme = (name: string, values: Measurement[], pick: typeof highest): ReactNode => {
    const si = pick(values);
    const point = si !== null && points[values.indexOf(si)];
    return point && fact(name, si, formatDayHour(point.from.time ?? point.time, times));
  };

  const values = points.map(({ value }) => value);
  const gusts = metric === 'wind' ? points.map(({ from }) => from.gustMs ?? null) : [];
  const field = METRIC_FIELD[metric];
  const origin = field !== 'precipPct' && weather.current.origins[field];
  return (
    <View style={styles.facts} testID="facts">
      {(origin === 'observed' || origin === 'station') &&
        field !== 'precipPct' &&
        fact(t('charts.latest'), weather.current[field], t(`home.origin.${origin}`))}
      {extreme(t('charts.lowest'), values, lowest)}
      {extreme(t('charts.highest'), values, highest)}
      {extreme(t('charts.strongestGust'), gusts, highest)}
    </View>
  );
});

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28, rowGap: 18 },
});
