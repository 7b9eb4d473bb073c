import { desktop } from './desktop';
import type { Keyring } from './desktopTypes';
import type { Keystore } from './keystoreTypes';

const held = new Map<string, string>();

// Whatever a page can store lies unprotected on disk, so it stores nothing.
const memory: Keyring = {
  get: async (name) => held.get(name) ?? null,
  set: async (name, value) => void held.set(name, value),
  remove: async (name) => void held.delete(name),
};

export const keystore: Keystore = desktop?.keyring
  ? { ...desktop.keyring, kind: 'keyring' }
  : { ...memory, kind: desktop ? 'noKeyring' : 'browser' };
