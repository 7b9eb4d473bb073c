// A phone that tests can restart and crash: its storage and keystore stay, and all else is loaded afresh.
import { stationStatus } from '@/domain/station';

import { NOW } from './builders';
import { keystore } from './keystoreMock';
import { network } from './network';

export const disk = { entries: new Map(), before: () => undefined };

const asyncStorage = {
  getAllKeys: async () => [...disk.entries.keys()],
  getItem: async (key) => (await disk.before('get'), disk.entries.get(key) ?? null),
  setItem: async (key, value) => (await disk.before('set', value), void disk.entries.set(key, value)),
  removeItem: (key) => asyncStorage.multiRemove([key]),
  multiRemove: async (keys) => (await disk.before('remove'), keys.forEach((key) => disk.entries.delete(key))),
};

export function newPhone() {
  jest.useFakeTimers({ now: NOW });
  disk.entries.clear();
  disk.before = () => undefined;
  keystore.reset();
}

/** Runs the timers that `work` waits on. Resolves with its result or its error. */
export async function finish(work) {
  const outcome = Promise.resolve(work).catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

export async function launch() {
  jest.resetModules();
  jest.doMock('expo-secure-store', () => jest.requireActual('./keystoreMock'));
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
  const app = {
    ...jest.requireActual('@/stores/station'),
    ...jest.requireActual('@/stores/stationRecord'),
    ...jest.requireActual('@/stores/stationConnection'),
    connect({ provider, keys }) {
      return finish(app.openConnection(provider).test({ ...keys }));
    },
    refresh: (trigger = 'user') => finish(app.refreshStation(trigger)),
    status: () => stationStatus(app.connectedStation(), Date.now()),
  };
  await finish(app.loadStation());
  return app;
}

export async function launchConnected(mock) {
  network.answer(mock);
  const app = await launch();
  expect(await app.connect(mock)).toEqual({ next: 'done' });
  return app;
}

/** How a provider can fail, with the problem that each must be read as. `echo` is put in the body. */
export const faults = (echo = '') => [
  ['a timeout', 'hang', 'timeout'],
  ['no route', undefined, 'network'],
  ['a 404', { status: 404, body: { echo } }, 'unlisted'],
  ['a 429', { status: 429, body: { echo } }, 'throttled'],
  ['a 500', { status: 500, body: { echo } }, 'outage'],
  ['a redirect', { status: 302, body: echo }, 'malformed'],
  ['an HTML page', { body: `<html>${echo}</html>` }, 'malformed'],
  ['a cut-off body', { body: `{"stations":[{"name":"${echo}` }, 'malformed'],
  [
    'wrong types',
    { body: { echo, obs: 1, sensors: 'x', observations: [7], body: { devices: 1 } } },
    'malformed',
  ],
  ['an empty answer', { body: '' }, 'malformed'],
];
