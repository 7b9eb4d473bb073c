import AsyncStorage from '@react-native-async-storage/async-storage';

/** The storage mock of this test file. It outlives each `launch`, as a phone's storage does. */
export const storage = AsyncStorage;

export const storeRecord = (key, data, version = 1) =>
  storage.setItem(key, JSON.stringify({ version, data }));

/** Starts the app's stores afresh over the same storage, and returns their exports. */
export async function launch() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  const names = [
    'alerts',
    'forecasts',
    'persistence',
    'places',
    'scheduler',
    'settings',
    'startup',
    'weather',
  ];
  const app = Object.assign({}, ...names.map((name) => jest.requireActual(`@/stores/${name}`)));
  await app.loadStoredState();
  return app;
}

/** Runs fake timers until `work` has settled. */
export async function settle(work) {
  let settled = false;
  const result = Promise.resolve(work).finally(() => (settled = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!settled) await jest.advanceTimersByTimeAsync(250);
  return result;
}
