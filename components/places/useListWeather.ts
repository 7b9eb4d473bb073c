import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Location } from '@/domain/location';
import type { Weather } from '@/domain/weather';
import { onWeatherChange, weatherFor } from '@/stores/weather';

/** Twenty places answer in a burst, and each answer moves the clock for all of them. */
const GATHER_MS = 200;

/** Like `useWeather` for many places, but idle while another screen is in front. */
export function useListWeather(places: readonly Location[]): Weather[] {
  const navigation = useNavigation();
  const [shown, setShown] = useState(() => ({ places, weathers: places.map(weatherFor) }));
  if (shown.places !== places) setShown({ places, weathers: places.map(weatherFor) });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const update = (): void => {
      timer = undefined;
      const weathers = places.map(weatherFor);
      setShown((before) =>
        weathers.every((weather, index) => weather === before.weathers[index])
          ? before
          : { places, weathers },
      );
    };
    const updateSoon = (): void => {
      if (navigation.isFocused()) timer ??= setTimeout(update, GATHER_MS);
    };
    const stops = [onWeatherChange(updateSoon), navigation.addListener('focus', update)];
    updateSoon();
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [navigation, places]);

  return shown.weathers;
}
