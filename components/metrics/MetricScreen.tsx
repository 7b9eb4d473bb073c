import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/domain/location';
import { isObservedOnly, METRICS } from '@/domain/series';
import { useWeather } from '@/stores/weather';

import { NoForecast } from '../home/NoForecast';
import { UpdatedNotice } from '../home/UpdatedNotice';
import { Page } from '../kit/Page';
import { ForecastChart } from './ForecastChart';
import { MetricTabs } from './MetricTabs';
import { ObservedChart } from './ObservedChart';

export function MetricScreen({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const metric = METRICS.find((name) => name === params.metric) ?? 'humidity';
  const weather = useWeather(place);
  const { snapshot } = weather;
  const Chart = isObservedOnly(metric, weather) ? ObservedChart : ForecastChart;

  return (
    <Page
      back
      title={t(`measure.${metric}`)}
      sample={weather.sample}
      lead={<UpdatedNotice weather={weather} />}
    >
      <MetricTabs chosen={metric} />
      {snapshot ? (
        <Chart metric={metric} weather={weather} snapshot={snapshot} />
      ) : (
        <NoForecast place={place} />
      )}
    </Page>
  );
}
