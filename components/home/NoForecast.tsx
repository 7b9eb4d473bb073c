import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/domain/location';
import { forecasts, showSampleForecast } from '@/stores/forecasts';
import { addSamplePlaces } from '@/stores/places';
import { refreshNow } from '@/stores/scheduler';

import { Action, Retry } from '../kit/Action';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';

/** Stands in for the forecast while there is none to show. */
export function NoForecast({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const { problem, fetching } = forecasts.use(place.id);
  return (
    <Section title={t('home.forecast')} testID="no-forecast">
      {problem === null && <Txt size="row">{t('loading')}</Txt>}
      {problem === 'failed' && (
        <>
          <Retry busy={fetching} onPress={() => refreshNow('user')} />
          <Action size="body" label={t('trySamples')} onPress={addSamplePlaces} />
        </>
      )}
      {problem === 'noCoverage' && (
        <>
          <Txt size="row">{t('noLiveSource')}</Txt>
          <Txt size="caption" muted>
            {t('home.noForecastHere')}
          </Txt>
          <Action size="body" label={t('showSample')} onPress={() => showSampleForecast(place.id, true)} />
        </>
      )}
    </Section>
  );
}
