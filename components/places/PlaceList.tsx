import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Location } from '@/domain/location';
import { MINUTE } from '@/domain/time';
import { dayRating } from '@/locales/hazards';
import { usePlaces } from '@/stores/places';
import { refreshAllPlaces } from '@/stores/scheduler';

import { ChipKey } from '../fire/ChipKey';
import { Note } from '../kit/Note';
import { SECTION_GAP } from '../kit/theme';
import { EditRow } from './EditRow';
import { PlaceRow } from './PlaceRow';
import { PositionPrompt } from './PositionPrompt';
import { useColumn } from './useColumn';
import { useListWeather } from './useListWeather';
import { WHOLE_LIST } from './wholeList';

interface PlaceListProps {
  places: Location[];
  editing: boolean;
  onDelete(place: Location): void;
}

/** Places other than the one on Home are fetched only while this list is in view. */
function keepPlacesFresh(): () => void {
  const refresh = (): void => void (AppState.currentState !== 'background' && refreshAllPlaces('timer'));
  const timer = setInterval(refresh, MINUTE);
  const appState = AppState.addEventListener('change', refresh);
  const stop = usePlaces.subscribe(({ places }, before) => places.length > before.places.length && refresh());
  refresh();
  return () => {
    clearInterval(timer);
    appState.remove();
    stop();
  };
}

function WeatherList({ places, onDelete }: PlaceListProps): ReactNode {
  const { t } = useTranslation();
  const column = useColumn();
  const weathers = useListWeather(places);
  const risks = weathers.map(({ today }) => today.fire);
  return (
    <GestureHandlerRootView>
      <FlashList
        {...WHOLE_LIST}
        data={weathers}
        renderItem={({ item }) => <PlaceRow key={item.place.id} weather={item} onDelete={onDelete} />}
        ListHeaderComponent={
          <View style={[column, styles.head]}>
            <PositionPrompt current={places.find((place) => place.isCurrent)} />
            <ChipKey ratings={risks.map(dayRating)} modelHigher={risks.some((risk) => risk.modelHigher)} />
          </View>
        }
        ListFooterComponent={
          <View style={[column, styles.foot]}>
            <Note>{t('places.hint')}</Note>
          </View>
        }
      />
    </GestureHandlerRootView>
  );
}

export function PlaceList(props: PlaceListProps): ReactNode {
  const { places, editing, onDelete } = props;
  useFocusEffect(useCallback(() => (editing ? undefined : keepPlacesFresh()), [editing]));
  if (!editing) return <WeatherList {...props} />;
  return (
    <FlashList
      {...WHOLE_LIST}
      data={places}
      // Here the keyboard's focus must travel with the row that is being moved.
      keyExtractor={(place) => place.id}
      renderItem={({ item }) => <EditRow place={item} places={places} onDelete={onDelete} />}
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: 8 },
  foot: { paddingTop: 12, paddingBottom: SECTION_GAP },
});
