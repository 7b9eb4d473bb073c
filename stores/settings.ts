import { create } from 'zustand';

import { deviceRegion } from '@/device/region';
import { defaultSettings, type Settings, settingsSchema } from '@/domain/settings';

import { loadRecord, saveRecord } from './persistence';

const KEY = 'settings';

export const useSettings = create<Settings>(() => defaultSettings(deviceRegion()));

export async function loadSettings(): Promise<void> {
  const { value } = await loadRecord(KEY, settingsSchema);
  if (value) useSettings.setState(value);
}

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
  void saveRecord(KEY, useSettings.getState());
}
