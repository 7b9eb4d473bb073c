import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hasValues, observedSeries } from '@/domain/series';
import { loadPastObservations, usePastObservations } from '@/stores/pastObservations';

import { Retry } from '../kit/Action';
import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import type { MetricChartProps } from './ForecastChart';
import { SeriesChart } from './SeriesChart';

/** The past 24 hours: the agency's history where it has one, else the readings that the app has kept. */
export function ObservedChart({ metric, weather, snapshot }: MetricChartProps): ReactNode {
  const { t } = useTranslation();
  const { place, now } = weather;
  const { status, reports: history } = usePastObservations(place);
  const kept = status === 'none';
  const reports = kept ? snapshot.readings : history;
  const points = useMemo(() => observedSeries(metric, reports, now), [metric, reports, now]);
  const drawn = hasValues(points);
  const name = reports.at(-1)?.stationName;

  // On opening, and again with each new forecast.
  const load = useEffectEvent(() => void loadPastObservations(place));
  useEffect(() => load(), [snapshot]);

  return (
    <>
      {(status === 'failed' || (status === 'loading' && !drawn)) && (
        <Retry busy={status === 'loading'} onPress={() => loadPastObservations(place)} />
      )}
      {drawn && <SeriesChart metric={metric} weather={weather} points={points} title={t('charts.past24')} />}
      {!drawn && kept && <Txt>{t('charts.notPublished')}</Txt>}
      {!drawn && status === 'ready' && <Txt>{t('charts.notObserved')}</Txt>}
      <Section>
        {drawn && (
          <Note>
            {kept ? t('charts.kept') : name ? t('charts.observedAt', { name }) : t('charts.observed')}
          </Note>
        )}
        <Note>{t(`attribution.${snapshot.provider}`)}</Note>
      </Section>
    </>
  );
}
