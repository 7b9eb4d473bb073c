import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { known } from '@/domain/numbers';
import type { Metric, SeriesPoint } from '@/domain/series';
import type { Weather } from '@/domain/weather';
import { formatDayHour } from '@/locales/chartTimes';
import { dotted, spoken } from '@/locales/values';

import { KeyEntry, LineSwatch } from '../chart/ChartKey';
import { HourChart } from '../chart/HourChart';
import { Readout } from '../chart/Readout';
import { Note } from '../kit/Note';
import { Line, Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { useTimeContext, useUnits } from '../kit/useWording';
import { formatCompanion, formatPoint, plotMetric } from './displays';
import { SeriesFacts } from './SeriesFacts';

interface SeriesChartProps {
  metric: Metric;
  weather: Weather;
  /** At least one has a value. */
  points: readonly SeriesPoint[];
  title: string;
}

export function SeriesChart({ metric, weather, points, title }: SeriesChartProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const times = useTimeContext(weather.place.zone);
  const hours = useMemo(() => points.map(({ time }) => time), [points]);
  const plotted = useMemo(() => plotMetric(metric, points, units), [metric, points, units]);
  const [chosen, setChosen] = useState<number>();

  const latestReport = points.filter(({ origin, value }) => origin === 'observed' && value !== null).at(-1);
  const point = points.find(({ time }) => time === chosen) ?? latestReport ?? points[0];
  if (!point) return null;

  const moment = formatDayHour(point.from.time ?? point.time, times);
  const value = formatPoint(metric, point, units);
  const about = [
    metric === 'precipitation' && point.value !== null && t('charts.chance'),
    formatCompanion(metric, point, units),
    t(point.value === null ? 'charts.noValue' : `charts.origin.${point.origin}`),
  ];

  return (
    <>
      <Readout>
        <Note>{weather.place.name}</Note>
        <Txt size="caption">{moment}</Txt>
        <Txt size="level" testID="value">
          {value}
        </Txt>
        <Txt size="caption">{dotted(...about)}</Txt>
      </Readout>
      <Section title={title}>
        <HourChart
          label={t('charts.chartLabel', { metric: t(`measure.${metric}`), span: title })}
          reading={spoken(moment, point.value !== null && value, ...about)}
          hours={hours}
          plotted={plotted}
          times={times}
          selected={points.indexOf(point)}
          onSelect={setChosen}
          height={220}
        />
        {known(plotted.secondary ?? []).length > 0 && (
          <Line>
            <KeyEntry swatch={<LineSwatch />}>{t('measure.wind')}</KeyEntry>
            <KeyEntry swatch={<LineSwatch dashed />}>{t('charts.gusts')}</KeyEntry>
          </Line>
        )}
      </Section>
      <SeriesFacts metric={metric} weather={weather} points={points} />
    </>
  );
}
