import Refresh from '@material-design-icons/svg/filled/refresh.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { Location } from '@/domain/location';
import { showSampleForecast } from '@/stores/forecasts';
import { refreshNow } from '@/stores/scheduler';
import { useWeather } from '@/stores/weather';

import { AlertBanner } from '../alerts/AlertBanner';
import { FireCard } from '../fire/FireCard';
import { Action } from '../kit/Action';
import { Columns } from '../kit/Columns';
import { deferred } from '../kit/deferred';
import { IconButton } from '../kit/Icon';
import { Page } from '../kit/Page';
import { COLUMN_WIDTH, useLayout, usePalette } from '../kit/theme';
import { CurrentReading } from './CurrentReading';
import { NoForecast } from './NoForecast';
import { PlaceSwitcher } from './PlaceSwitcher';
import { UpdatedNotice } from './UpdatedNotice';

// The alert, the temperature and the fire level are drawn first; the rest follows a frame later.
const HoursAhead = deferred(async () => (await import('./HomeRest')).HoursAhead);
const DaysAhead = deferred(async () => (await import('./HomeRest')).DaysAhead);

export function HomeScreen({ place, topOnly }: { place: Location; topOnly?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const { wide } = useLayout();
  const weather = useWeather(place);
  const { snapshot, today, current } = weather;
  const [refreshing, setRefreshing] = useState(false);

  const refresh = (): void => {
    setRefreshing(true);
    void refreshNow('user').then(() => setRefreshing(false));
  };

  return (
    <Page
      title={<PlaceSwitcher name={place.name} />}
      right={<IconButton glyph={Refresh} label={t('home.refresh')} disabled={refreshing} onPress={refresh} />}
      sample={weather.sample}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={ink} />}
      maxWidth={wide ? 2 * COLUMN_WIDTH : COLUMN_WIDTH}
      lead={
        <>
          <AlertBanner weather={weather} />
          <UpdatedNotice weather={weather} />
        </>
      }
    >
      <Columns>
        <>
          {(snapshot || current.stationBlended) && <CurrentReading weather={weather} />}
          {!snapshot && <NoForecast place={place} />}
          {place.sampleForecast && (
            <Action size="body" label={t('hideSample')} onPress={() => showSampleForecast(place.id, false)} />
          )}
          {(snapshot || today.fire.maxLevel) && <FireCard weather={weather} />}
          {!topOnly && <HoursAhead weather={weather} />}
        </>
        {!topOnly && <DaysAhead weather={weather} />}
      </Columns>
    </Page>
  );
}
