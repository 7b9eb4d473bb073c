import Refresh from '@material-design-icons/svg/filled/refresh.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { Location } from '@/domain/location';
import { formatMoment } from '@/locales/times';
import { dotted } from '@/locales/values';
import { showSampleForecast } from '@/stores/forecasts';
import { refreshNow } from '@/stores/scheduler';
import { useWeather } from '@/stores/weather';

import { AirCard } from '../air/AirCard';
import { AlertBanner } from '../alerts/AlertBanner';
import { FireCard } from '../fire/FireCard';
import { Action } from '../kit/Action';
import { IconButton } from '../kit/Icon';
import { Disclaimer, Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { COLUMN_WIDTH, SECTION_GAP, useLayout, usePalette } from '../kit/theme';
import { useTimeContext } from '../kit/useWording';
import { NearbyFireLine } from '../records/NearbyFireLine';
import { StationPrompt } from '../station/StationPrompt';
import { SunSection } from '../sun/SunSection';
import { CurrentReading } from './CurrentReading';
import { DayList } from './DayList';
import { DetailTiles } from './DetailTiles';
import { HourStrip } from './HourStrip';
import { NoForecast } from './NoForecast';
import { PlaceSwitcher } from './PlaceSwitcher';
import { UpdatedNotice } from './UpdatedNotice';

export function HomeScreen({ place }: { place: Location }): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const { wide } = useLayout();
  const times = useTimeContext(place.zone);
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
      <View style={wide ? styles.columns : styles.stack}>
        <View style={[styles.stack, wide && styles.column]}>
          {(snapshot || current.stationBlended) && <CurrentReading weather={weather} />}
          {!snapshot && <NoForecast place={place} />}
          {place.sampleForecast && (
            <Action size="body" label={t('hideSample')} onPress={() => showSampleForecast(place.id, false)} />
          )}
          <StationPrompt />
          {(snapshot || today.fire.maxLevel) && <FireCard weather={weather} />}
          <NearbyFireLine place={place} />
          <AirCard weather={weather} />
          {snapshot && <HourStrip key={place.id} weather={weather} />}
        </View>
        <View style={[styles.stack, wide && styles.column]}>
          {snapshot && <DayList weather={weather} />}
          {(snapshot || current.stationBlended) && <DetailTiles weather={weather} />}
          <SunSection place={place} />
        </View>
      </View>
      <Section>
        <Disclaimer />
        {snapshot && (
          <Note>
            {dotted(
              t(`attribution.${snapshot.provider}`),
              t('home.fetched', { time: formatMoment(snapshot.fetchedAt, times) }),
            )}
          </Note>
        )}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SECTION_GAP },
  columns: { flexDirection: 'row', gap: 56 },
  column: { flex: 1, minWidth: 0 },
});
