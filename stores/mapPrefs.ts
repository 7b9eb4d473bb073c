import { create } from 'zustand';

import { DEFAULT_MAP_PREFS, type MapPrefs, mapPrefsSchema, type Overlay } from '@/domain/mapLayers';
import type { Location } from '@/domain/location';
import type { BaseLayer } from '@/domain/settings';

import { loadRecord, saveRecord } from './persistence';
import { useSettings } from './settings';

const KEY = 'mapPrefs';

export const useMapPrefs = create<MapPrefs>(() => DEFAULT_MAP_PREFS);

/** Nothing may change the choices before this resolves. */
export async function loadMapPrefs(): Promise<void> {
  const { value } = await loadRecord(KEY, mapPrefsSchema);
  if (value) useMapPrefs.setState(value);
}

export function changeMapPrefs(change: Partial<MapPrefs>): void {
  useMapPrefs.setState(change);
  void saveRecord(KEY, useMapPrefs.getState());
}

export const chooseBaseLayer = (chosen: BaseLayer): void =>
  changeMapPrefs({ baseLayer: { chosen, over: useSettings.getState().defaultLayer } });

export function switchOverlay(place: Location, overlay: Overlay, on: boolean): void {
  const { overlays } = useMapPrefs.getState();
  const group = place.sample ? 'sample' : 'real';
  changeMapPrefs({ overlays: { ...overlays, [group]: { ...overlays[group], [overlay]: on } } });
}
