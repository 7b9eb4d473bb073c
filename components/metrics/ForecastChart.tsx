import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ForecastSnapshot } from '@/domain/forecast';
import { forecastSeries, hasValues, type Metric } from '@/domain/series';
import type { Weather } from '@/domain/weather';

import { SourceNote } from '../chart/SourceNote';
import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { useTimeContext } from '../kit/useWording';
import { SeriesChart } from './SeriesChart';

export interface MetricChartProps {
  metric: Metric;
  weather: Weather;
  snapshot: ForecastSnapshot;
}

export function ForecastChart({ metric, weather, snapshot }: MetricChartProps): ReactNode {
  const { t } = useTranslation();
  const times = useTimeContext(weather.place.zone);
  const points = useMemo(() => forecastSeries(metric, weather), [metric, weather]);
  return (
    <>
      {hasValues(points) ? (
        <SeriesChart metric={metric} weather={weather} points={points} title={t('charts.next24')} />
      ) : (
        <Txt>{t(weather.stale ? 'charts.outOfDate' : 'charts.notPublished')}</Txt>
      )}
      <Section>
        {points.some(({ origin }) => origin === 'estimated') && (
          <Note>{t(metric === 'uv' ? 'charts.estimatedUv' : 'charts.estimated')}</Note>
        )}
        <SourceNote snapshot={snapshot} times={times} />
      </Section>
    </>
  );
}
