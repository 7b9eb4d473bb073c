// Stands in for expo-secure-store. It is kept on the global object so that it outlives a simulated restart.

const createKeystore = () => ({
  entries: new Map(),
  /** Called before each operation, so that a test can make it fail. */
  before: () => undefined,
  options: undefined,

  reset() {
    this.entries.clear();
    this.before = () => undefined;
  },

  /** Like a real error, this one quotes what it was given. */
  lock(operations = ['get', 'set', 'remove']) {
    this.before = (operation, value) => {
      if (operations.includes(operation)) throw new Error(`User interaction is not allowed: ${value}`);
    };
  },

  unlock() {
    this.before = () => undefined;
  },

  text() {
    return [...this.entries.values()].join();
  },
});

export const keystore = (globalThis.mockKeystore ??= createKeystore());

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

async function begin(operation, key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  await keystore.before(operation, value);
}

export async function getItemAsync(key) {
  await begin('get', key);
  return keystore.entries.get(key) ?? null;
}

export async function setItemAsync(key, value, options) {
  await begin('set', key, value);
  keystore.options = options;
  keystore.entries.set(key, value);
}

export async function deleteItemAsync(key) {
  await begin('remove', key);
  keystore.entries.delete(key);
}
