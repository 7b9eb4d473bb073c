import { create } from 'zustand';

import { deviceRegion } from '@/device/region';
import { defaultSettings, type Settings, settingsSchema } from '@/domain/settings';

import { loadRecord, saveRecord } from './persistence';

const KEY = 'settings';

// No screen shows until `loadSettings` has replaced these.
export const useSettings = create<Settings>(() => defaultSettings({ code: 'US', uses24HourClock: false }));

export async function loadSettings(): Promise<void> {
  const { value } = await loadRecord(KEY, settingsSchema);
  useSettings.setState(value ?? defaultSettings(deviceRegion()));
}

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  void saveRecord(KEY, useSettings.getState());
}
