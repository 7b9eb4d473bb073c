import { AppState } from 'react-native';

import { placeOrFirst } from '@/domain/location';
import { MINUTE } from '@/domain/time';

import { alertChecks } from './alerts';
import { advanceClock } from './clock';
import { refreshCurrentPosition } from './currentPosition';
import { refreshFireFeatures } from './fireFeatures';
import { fireTrends } from './fireTrends';
import { forecasts } from './forecasts';
import { keepGlanceCurrent, publishGlance } from './glance';
import type { Trigger } from './placeCache';
import { allPlaces, selectedPlace, usePlaces } from './places';
import { useSettings } from './settings';
import { loadCachedWeather, loadStoredState } from './startup';
import { refreshStation } from './station';

// The one place that decides when to ask. Each store knows whether its own data is due.

export async function refreshPlace(id: string, trigger: Trigger): Promise<void> {
  const answered = await Promise.all([alertChecks.refresh(id, trigger), forecasts.refresh(id, trigger)]);
  await (answered.includes(true) ? fireTrends.refresh(id, trigger) : fireTrends.load(id));
}

/** The places on Home and on the widgets. */
async function refreshShownPlaces(trigger: Trigger): Promise<void> {
  const shown = new Set([selectedPlace(), placeOrFirst(allPlaces(), useSettings.getState().glanceId)]);
  await Promise.all([...shown].map((place) => place && refreshPlace(place.id, trigger)));
}

const PLACES_AT_ONCE = 3;

/** For the list of places; a few at a time, as the agencies limit bursts. */
export async function refreshAllPlaces(trigger: Trigger): Promise<void> {
  const waiting = allPlaces().map((place) => place.id);
  await Promise.all(waiting.map(loadCachedWeather));
  const work = async (): Promise<void> => {
    for (let id = waiting.shift(); id; id = waiting.shift()) await refreshPlace(id, trigger);
  };
  await Promise.all(Array.from({ length: PLACES_AT_ONCE }, work));
}

const refreshOtherSources = (trigger: Trigger): Promise<unknown> =>
  Promise.allSettled([
    refreshCurrentPosition(trigger),
    refreshStation(trigger),
    refreshFireFeatures(trigger),
  ]);

/** Resolves with the forecast and alerts, so that a slow station or position fix never holds them up. */
export function refreshNow(trigger: Exclude<Trigger, 'background'>): Promise<void> {
  advanceClock();
  const places = refreshShownPlaces(trigger);
  void refreshOtherSources(trigger);
  return places;
}

export async function refreshInBackground(): Promise<void> {
  await loadStoredState();
  advanceClock();
  await Promise.all([refreshShownPlaces('background'), refreshOtherSources('background')]);
  await publishGlance();
}

/** Keeps data fresh while the app is open. Returns how to stop. */
export function startScheduler(): () => void {
  const tick = (): void => void (AppState.currentState !== 'background' && refreshNow('timer'));
  // Deferred, as a store must finish telling its listeners of one change before it gets the next.
  const followShownPlaces = (): void => queueMicrotask(() => void refreshShownPlaces('timer'));

  const timer = setInterval(tick, MINUTE);
  const appState = AppState.addEventListener('change', tick);
  const stops = [
    usePlaces.subscribe(followShownPlaces),
    useSettings.subscribe(followShownPlaces),
    keepGlanceCurrent(),
  ];
  void refreshNow('timer').then(() =>
    Promise.all([forecasts, alertChecks, fireTrends].map((cache) => cache.sweep())),
  );

  return () => {
    clearInterval(timer);
    appState.remove();
    stops.forEach((stop) => stop());
  };
}
