import { MINUTE } from '@/domain/time';
import { aPlace, NOW } from '@/testing/builders';
import { keystore } from '@/testing/keystoreMock';
import { network } from '@/testing/network';
import { nwsMock } from '@/testing/nwsMock';
import { aSite, PROVIDERS, stationMock } from '@/testing/stationMocks';
import { disk, faults, finish, launch, launchConnected, newPhone } from '@/testing/stationPhone';

beforeEach(newPhone);

describe.each(Object.keys(PROVIDERS))('%s', (provider) => {
  test('connects, reads in SI, and goes on working after a restart', async () => {
    const mock = stationMock(provider);
    await launchConnected(mock);
    const app = await launch();
    mock.sites = [aSite({ tempC: 36, time: NOW })];
    await app.refresh();

    expect(app.status()).toBe('ok');
    expect(app.readingToBlend(aPlace(), Date.now())).toMatchObject({
      time: NOW,
      tempC: expect.closeTo(36),
      rh: 12,
      windMs: expect.closeTo(6),
      gustMs: expect.closeTo(9),
      pressureHpa: expect.closeTo(1009),
    });
  });

  test('every fault is offline, keeps the reading and the keys, and passes', async () => {
    const mock = stationMock(provider);
    const app = await launchConnected(mock);
    const { report } = app.connectedStation();
    const stored = keystore.text();
    for (const [name, reply, problem] of faults()) {
      jest.advanceTimersByTime(2 * MINUTE);
      network.answer(() => reply);
      await app.refresh();
      expect([name, app.connectedStation().problem, app.status()]).toEqual([name, problem, 'offline']);
    }
    network.answer(mock);
    await app.refresh();
    expect(app.status()).toBe('ok');
    expect(app.connectedStation().report).toBe(report);
    expect(keystore.text()).toBe(stored);
  });

  test.each([401, 403])('a %i stops polling, also after a restart', async (status) => {
    const app = await launchConnected(stationMock(provider));
    network.answer(() => ({ status, body: '<html>' }));
    await app.refresh();
    expect(app.status()).toBe('authError');

    network.reset();
    jest.advanceTimersByTime(60 * MINUTE);
    const restarted = await launch();
    for (const trigger of ['user', 'timer', 'background']) await restarted.refresh(trigger);
    expect(network.requests).toEqual([]);
  });
});

test('a station that answers with an old report ages into stale', async () => {
  const app = await launchConnected(stationMock('tempest', [aSite({ time: NOW })]));
  jest.setSystemTime(NOW + 29 * MINUTE);
  await app.refresh();
  expect(app.status()).toBe('ok');
  jest.setSystemTime(NOW + 30 * MINUTE);
  expect(app.status()).toBe('stale');
});

test.each([
  ['pws', 'working', 30],
  ['ambient', 'working', 60],
  ['ambient', 'failing', 8],
])('an hour of timer ticks asks %s, when %s, %i times', async (provider, state, count) => {
  const app = await launchConnected(stationMock(provider));
  if (state === 'failing') network.answer(() => ({ status: 500 }));
  network.requests = [];
  for (let minute = 0; minute < 60; minute++) {
    jest.advanceTimersByTime(MINUTE);
    await app.refresh('timer');
  }
  expect(network.requests).toHaveLength(count);
});

test("pulling right after the test waits out Ambient's one request a second", async () => {
  const app = await launchConnected(stationMock('ambient'));
  const pulled = app.refreshStation('user');
  await jest.advanceTimersByTimeAsync(1000);
  expect(network.requests).toHaveLength(1);
  await finish(pulled);
  expect(network.requests).toHaveLength(2);
});

test('a slow station never delays the forecast', async () => {
  await launchConnected(stationMock('tempest'));
  const place = jest.requireActual('./places').addPlace(aPlace());
  const agency = nwsMock();
  network.answer((url) => agency(url) ?? 'hang');
  const done = jest.fn();
  jest.requireActual('./scheduler').refreshNow('user').then(done);
  await jest.advanceTimersByTimeAsync(1000);

  expect(done).toHaveBeenCalled();
  expect(jest.requireActual('./forecasts').forecasts.get(place.id).data).not.toBeNull();
  expect(jest.requireActual('./stationRecord').useStation.getState().checking).toBe(true);
});

test("Weather Underground's 204 is silence, and the keys are kept", async () => {
  const mock = stationMock('pws');
  const app = await launchConnected(mock);
  mock.sites = [];
  jest.advanceTimersByTime(60 * MINUTE);
  await app.refresh();
  expect([app.connectedStation().problem, app.status()]).toEqual(['silent', 'stale']);
  expect(keystore.text()).toContain(mock.keys.apiKey);
});

test('a Weather Underground id typed in lower case works', async () => {
  const mock = stationMock('pws');
  network.answer(mock);
  const app = await launch();
  await app.connect({ provider: 'pws', keys: { ...mock.keys, stationId: 'kcaparad1' } });
  expect(app.connectedStation().stationRef).toBe('KCAPARAD1');
});

test('a Davis account with no stations says so, and nothing is saved', async () => {
  const mock = stationMock('davis', []);
  network.answer(mock);
  expect(await (await launch()).connect(mock)).toMatchObject({ problem: 'noStations' });
  expect([disk.entries.size, keystore.entries.size]).toEqual([0, 0]);
});

test("new keys go back to the same one of an account's stations, with its location and switch", async () => {
  const mock = stationMock('ambient', [aSite(), aSite({ id: 2, name: 'Cabin', lat: undefined })]);
  network.answer(mock);
  const app = await launch();
  const { stations, choose } = await app.connect(mock);
  await finish((await finish(choose(stations[1]))).locate({ lat: 40, lon: -121 }));
  app.setBlend(false);
  mock.revoked = true;
  await app.refresh();
  mock.revoked = false;

  expect(await app.connect(mock)).toEqual({ next: 'done' });
  expect(app.connectedStation()).toMatchObject({ label: 'Cabin', lat: 40, blend: false, problem: null });
});

test('outdoor PM2.5 counts within 10 km for 30 minutes, whatever the blend switch says', async () => {
  const app = await launchConnected(stationMock('davis', [aSite({ pm25: 80, time: NOW })]));
  app.setBlend(false);
  const pm25 = app.stationPm25For(aPlace(), NOW);
  expect(pm25).toEqual({ time: NOW, microgramsPerM3: 80, basis: 'nowcast', sample: false });
  expect(app.stationPm25For(aPlace(), NOW + 29 * MINUTE)).toBe(pm25);
  expect(app.stationPm25For(aPlace(), NOW + 30 * MINUTE)).toBeNull();
  expect(app.stationPm25For(aPlace({ lat: 40 }), NOW)).toBeNull();
  expect(app.stationPm25For(aPlace({ sample: true }), NOW)).toBeNull();
});

test('the sample station can be told to time out, refuse and recover', async () => {
  const app = await launch();
  await app.connect({ provider: 'sample', keys: {} });
  const { tellSampleStation } = jest.requireActual('./stationPolling');
  const statuses = [];
  for (const answer of ['timeout', 'refusal', 'reading']) {
    await finish(tellSampleStation(answer));
    statuses.push(app.status());
  }
  expect(statuses).toEqual(['offline', 'authError', 'ok']);
  expect([network.requests.length, keystore.entries.size]).toEqual([0, 0]);
});
