import { useSyncExternalStore } from 'react';

import type { Location } from '@/domain/location';
import { deriveWeather, type Weather, type WeatherInputs } from '@/domain/weather';

import { airQualityFor, onAirChange } from './air';
import { alertChecks } from './alerts';
import { useClock } from './clock';
import { forecasts } from './forecasts';
import { onStationChange, readingToBlend } from './station';

export const weatherInputs = (place: Location, now: number): WeatherInputs => ({
  place,
  now,
  snapshot: forecasts.get(place.id).data,
  alertCheck: alertChecks.get(place.id).data,
  air: airQualityFor(place, now),
  reading: readingToBlend(place, now),
});

const derived = new WeakMap<Location, { inputs: WeatherInputs; weather: Weather }>();

/** Derived once for all who show the place, and again only when an input has changed. */
export function weatherFor(place: Location): Weather {
  const inputs = weatherInputs(place, useClock.getState().now);
  const last = derived.get(place);
  const names = Object.keys(inputs) as (keyof WeatherInputs)[];
  if (last && names.every((name) => last.inputs[name] === inputs[name])) return last.weather;
  const weather = deriveWeather(inputs);
  derived.set(place, { inputs, weather });
  return weather;
}

export function onWeatherChange(listener: () => void): () => void {
  const stops = [
    useClock.subscribe(listener),
    forecasts.useStore.subscribe(listener),
    alertChecks.useStore.subscribe(listener),
    onAirChange(listener),
    onStationChange(listener),
  ];
  return () => stops.forEach((stop) => stop());
}

export const useWeather = (place: Location): Weather =>
  useSyncExternalStore(onWeatherChange, () => weatherFor(place));
