import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fireSpan } from '@/domain/fire/span';
import type { Location } from '@/domain/location';
import { useWeather } from '@/stores/weather';

import { CheckStatusLine } from '../alerts/CheckStatusLine';
import { useCheckStatus } from '../alerts/useCheckStatus';
import { SourceNote } from '../chart/SourceNote';
import { NoForecast } from '../home/NoForecast';
import { UpdatedNotice } from '../home/UpdatedNotice';
import { Disclaimer, Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { COLUMN_WIDTH, useLayout } from '../kit/theme';
import { useTimeContext } from '../kit/useWording';
import { Columns } from '../kit/Columns';
import { FireHours } from './FireHours';
import { LevelLegend } from './LevelLegend';

export function FireDetailScreen({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const { date } = useLocalSearchParams();
  const times = useTimeContext(place.zone);
  const weather = useWeather(place);
  const span = useMemo(() => fireSpan(weather, date), [weather, date]);
  const { snapshot } = weather;
  // Until alerts are checked, a modelled hour may really be under a warning.
  const { state } = useCheckStatus(place);
  const alertsInDoubt = place.country === 'US' && (state === 'failed' || state === 'checking');

  return (
    <Page
      back
      title={t('fireDetail.title')}
      sample={weather.sample}
      maxWidth={wide ? 2 * COLUMN_WIDTH : COLUMN_WIDTH}
      lead={
        <>
          <UpdatedNotice weather={weather} />
          {alertsInDoubt && <CheckStatusLine weather={weather} />}
        </>
      }
    >
      {!snapshot && <NoForecast place={place} />}
      {(snapshot || span.peakTime !== null) && <FireHours weather={weather} span={span} />}
      <Columns>
        <LevelLegend />
        <Section title={t('fireDetail.source')}>
          <Note>{t(`fireDetail.official.${place.country}`)}</Note>
          {snapshot && <SourceNote snapshot={snapshot} times={times} />}
          <Disclaimer />
        </Section>
      </Columns>
    </Page>
  );
}
