import type { Keyring } from './desktopTypes';

/** The last two have no secure store, and hold secrets in memory until the page or window closes. */
export type KeystoreKind = 'phone' | 'keyring' | 'noKeyring' | 'browser';

export interface Keystore extends Keyring {
  kind: KeystoreKind;
}
