import { inspect } from 'node:util';

import { MINUTE } from '@/domain/time';
import { aPlace } from '@/testing/builders';
import { keystore } from '@/testing/keystoreMock';
import { network } from '@/testing/network';
import { nwsMock } from '@/testing/nwsMock';
import { aSite, PROVIDERS, SECRET_MARK, stationMock } from '@/testing/stationMocks';
import { disk, faults, finish, launch, newPhone } from '@/testing/stationPhone';

// Base64 of a string depends on where it starts, so there is one form for each of the three alignments.
const base64Forms = [0, 1, 2].map((skip) =>
  Buffer.from(SECRET_MARK.slice(skip, skip + 6)).toString('base64'),
);
const hex = Buffer.from(SECRET_MARK).toString('hex');
const FORMS = [SECRET_MARK, hex, hex.replace(/../g, '%$&'), ...base64Forms].map((form) => form.toLowerCase());

function holdsSecret(value) {
  const text = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null, showHidden: true });
  return FORMS.some((form) => text.toLowerCase().includes(form));
}

beforeEach(newPhone);
afterEach(() => jest.restoreAllMocks());

/** Takes marked keys through every flow and failure, and names each place where they then turn up. */
async function placesThatLeak(provider, sabotage = () => undefined) {
  const seen = { storage: [], state: [], results: [], logs: [], glance: [] };
  for (const level of ['log', 'info', 'warn', 'error', 'debug'])
    jest.spyOn(console, level).mockImplementation((...line) => seen.logs.push(line));
  disk.before = (_, value) => void seen.storage.push(value);
  const [mock, agency] = [stationMock(provider, [aSite({ pm25: 12 })]), nwsMock()];
  const answer = (handler) => network.answer((url, request) => agency(url) ?? handler(url, request));

  const app = await launch();
  app.useStation.subscribe((state) => seen.state.push(state));
  const place = jest.requireActual('./places').addPlace(aPlace());
  await finish(jest.requireActual('./scheduler').refreshPlace(place.id, 'user'));
  const connect = async () => seen.results.push(await app.connect(mock));
  async function poll() {
    jest.advanceTimersByTime(2 * MINUTE);
    seen.results.push(await app.refresh());
  }

  answer(mock);
  await connect();
  expect(holdsSecret(keystore.entries)).toBe(true);
  await finish(sabotage(app, Object.values(mock.keys).at(-1)));
  // The inputs of the widget snapshot, with the station blended in.
  seen.glance.push(jest.requireActual('./weather').weatherFor(place));

  const echo = JSON.stringify(mock.keys);
  for (const reply of [...faults(echo).map((fault) => fault[1]), { status: 204, body: '' }]) {
    answer(() => reply);
    await poll();
    await connect();
  }
  answer(mock);
  for (const operations of [['set'], ['get', 'set', 'remove']]) {
    mock.accessToken = null;
    keystore.lock(operations);
    await poll();
    keystore.unlock();
    await poll();
  }
  keystore.lock();
  await connect();
  keystore.unlock();
  answer(() => ({ status: 401, body: { error: echo } }));
  await poll();
  expect(app.status()).toBe('authError');
  await connect();
  answer(mock);
  await connect();
  expect(app.status()).not.toBe('authError');
  seen.results.push(await finish(app.disconnectStation()));

  const isProtected = ({ url, headers, redirect, credentials }) =>
    url.startsWith(`https://${PROVIDERS[provider].host}/`) &&
    headers['Cache-Control'] === 'no-store' &&
    redirect === 'error' &&
    credentials === 'omit';
  const places = {
    ...seen,
    requests: network.requests.filter((sent) => !isProtected(sent)),
    keystore: keystore.entries,
  };
  return Object.keys(places).filter((name) => holdsSecret(places[name]));
}

test.each(Object.keys(PROVIDERS))('%s keys reach only the keystore and their provider', async (provider) => {
  expect(await placesThatLeak(provider)).toEqual([]);
});

test.each(['tempest', 'netatmo', 'davis'])('%s gets its secret outside the URL', async (provider) => {
  await placesThatLeak(provider);
  const urls = network.requests.map(({ url }) => url.replace(/api-key=[^&]*/, ''));
  expect(holdsSecret(urls)).toBe(false);
});

test.each([
  [
    ['storage', 'state'],
    (app, key) => app.changeStation((station) => ({ ...station, label: btoa(`x${key}`) })),
  ],
  [['logs'], (_, key) => console.warn(new Error('Failed', { cause: encodeURIComponent(key) }))],
  [['requests'], (_, key) => jest.requireActual('@/device/http').send(`https://api.weather.gov/?k=${key}`)],
])('a leak put into %j is found', async (expected, sabotage) => {
  expect(await placesThatLeak('tempest', sabotage)).toEqual(expected);
});
