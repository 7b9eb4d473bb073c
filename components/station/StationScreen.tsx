import Refresh from '@material-design-icons/svg/filled/refresh.svg';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { isSampleStation, needsCredentials, type Station } from '@/domain/station';
import { comparisonPlace } from '@/domain/stationComparison';
import { usePlaces } from '@/stores/places';
import { refreshPlace } from '@/stores/scheduler';
import { pollStation } from '@/stores/stationPolling';
import { useStation } from '@/stores/stationRecord';

import { Action } from '../kit/Action';
import { IconButton } from '../kit/Icon';
import { Disclaimer } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { BlendSwitch } from './BlendSwitch';
import { openProviderPicker } from './openConnect';
import { SampleAnswers } from './SampleAnswers';
import { StationActions } from './StationActions';
import { StationFire } from './StationFire';
import { StationReadings } from './StationReadings';
import { StationSummary } from './StationSummary';

export function StationScreen(): ReactNode {
  const { t } = useTranslation();
  const station = useStation((state) => state.station);
  if (station) return <ConnectedStation station={station} />;
  return (
    <Page title={t('tabs.station')}>
      <Section title={t('station.none')}>
        <Txt muted>{t('station.pitch')}</Txt>
      </Section>
      <Action label={t('station.connect')} onPress={openProviderPicker} />
    </Page>
  );
}

function ConnectedStation({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const place = usePlaces(({ places }) => comparisonPlace(station, places));
  const placeId = place?.id;
  const [refreshing, setRefreshing] = useState(false);

  // The scheduler keeps only the place on Home fresh, and this may be another.
  useEffect(() => void (placeId && refreshPlace(placeId, 'timer')), [placeId, station.checkedAt]);

  function refresh(): void {
    setRefreshing(true);
    void pollStation('user').then(() => setRefreshing(false));
  }

  return (
    <Page
      title={t('tabs.station')}
      right={
        !needsCredentials(station) && (
          <IconButton glyph={Refresh} label={t('station.refresh')} disabled={refreshing} onPress={refresh} />
        )
      }
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={ink} />}
      sample={isSampleStation(station)}
    >
      <StationSummary station={station} place={place} />
      <StationReadings station={station} place={place} />
      <StationFire station={station} place={place} />
      <BlendSwitch station={station} />
      {isSampleStation(station) && <SampleAnswers chosen={station.stationRef} />}
      <StationActions station={station} />
      <Disclaimer />
    </Page>
  );
}
