import { expo } from '@/app.json';
import type { Keyring } from '@/device/desktopTypes';

/** Null where the system has no keyring. A locked one is still returned, and its calls reject. */
export async function openKeyring(): Promise<Keyring | null> {
  try {
    const { AsyncEntry } = await import('@napi-rs/keyring');
    // Left to choose, Linux may fall back to the kernel's keyring, which a reboot clears.
    const entry = (name: string) => new AsyncEntry(expo.name, name, { linux: { store: 'secret-service' } });
    // Throws with no store to connect to. It reads nothing, so it asks for no password.
    entry('probe');
    return {
      get: async (name) => entry(name).getPassword(),
      set: async (name, value) => entry(name).setPassword(value),
      remove: async (name) => void (await entry(name).deleteCredential()),
    };
  } catch {
    return null;
  }
}
