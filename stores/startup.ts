import { create } from 'zustand';

import { alertChecks } from './alerts';
import { forecasts } from './forecasts';
import { loadPlaces, selectedPlace } from './places';
import { loadSettings } from './settings';
import { loadStation } from './station';

/** `ready`: stored state has been read. `routed`: the router has drawn its first screen. */
export const useStartup = create(() => ({ ready: false, routed: false }));

export const noteRouted = (): void => useStartup.setState({ routed: true });

export async function loadCachedWeather(id: string): Promise<void> {
  await Promise.all([forecasts.load(id), alertChecks.load(id)]);
}

async function load(): Promise<void> {
  await Promise.all([loadSettings(), loadPlaces(), loadStation()]);
  const place = selectedPlace();
  if (place) await loadCachedWeather(place.id);
  useStartup.setState({ ready: true });
}

let loading: Promise<void> | undefined;

/** Reads what the first screen needs, once. Nothing may write to storage before this resolves. */
export const loadStoredState = (): Promise<void> => (loading ??= load());
