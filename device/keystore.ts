import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { Keystore } from './keystoreTypes';

// Readable by the background refresh while the phone is locked, and never restored to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  kind: 'phone',
  get: (name) => getItemAsync(name, OPTIONS),
  set: (name, value) => setItemAsync(name, value, OPTIONS),
  remove: (name) => deleteItemAsync(name, OPTIONS),
};
