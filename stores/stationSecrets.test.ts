import { MINUTE } from '@/domain/time';
import { keystore } from '@/testing/keystoreMock';
import { network } from '@/testing/network';
import { stationMock } from '@/testing/stationMocks';
import { disk, finish, launch, launchConnected, newPhone } from '@/testing/stationPhone';

beforeEach(newPhone);

const never = () => new Promise(() => undefined);
const answerWith = (...mocks) =>
  network.answer((url, request) => mocks.map((mock) => mock(url, request)).find(Boolean));

test('the secret is stored under credentialRef, for this device, readable after first unlock', async () => {
  const app = await launchConnected(stationMock('tempest'));
  expect([...keystore.entries.keys()]).toEqual([app.connectedStation().credentialRef]);
  expect(keystore.options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
});

test('a secret left by an earlier install is deleted at launch', async () => {
  await launchConnected(stationMock('tempest'));
  disk.entries.clear();
  await launch();
  expect(keystore.entries.size).toBe(0);
});

test('a station record that cannot be read costs neither itself nor its secret', async () => {
  const mock = stationMock('tempest');
  await launchConnected(mock);
  const stored = keystore.text();
  disk.before = () => Promise.reject(new Error('I/O'));
  const app = await launch();
  expect(await app.connect(mock)).toMatchObject({ problem: 'unsaved' });
  expect(keystore.text()).toBe(stored);
});

test.each([
  ['gone', () => keystore.entries.clear()],
  ['damaged', () => keystore.entries.set('station.a', '{"own')],
  [
    "another station's",
    () => keystore.entries.set('station.a', '{"owner":"davis/1","secret":{"token":"x"}}'),
  ],
])('a station whose secret is %s asks for it, and sends nothing', async (_, spoil) => {
  await launchConnected(stationMock('tempest'));
  spoil();
  network.reset();
  const app = await launch();
  expect(app.status()).toBe('authError');
  await app.refresh();
  expect(network.requests).toEqual([]);
});

test('a locked keystore means try later, and nothing is deleted', async () => {
  await launchConnected(stationMock('tempest'));
  keystore.lock();
  const app = await launch();
  await app.refresh();
  expect([app.connectedStation().problem, app.status()]).toEqual(['locked', 'ok']);
  expect(await finish(app.disconnectStation())).toMatchObject({ problem: 'locked' });

  keystore.unlock();
  await app.refresh();
  expect(app.connectedStation().problem).toBeNull();
});

test('start-up does not wait for the keystore', async () => {
  await launchConnected(stationMock('tempest'));
  keystore.before = never;
  expect((await launch()).connectedStation().label).toBe('Back yard');
});

test.each([
  ['its keys are wrong', (mock) => (mock.revoked = true)],
  ['the keystore is locked', () => keystore.lock()],
  ['storage is full', () => (disk.before = () => Promise.reject(new Error('Full')))],
])('the old station stays when the new one fails because %s', async (_, spoil) => {
  const app = await launchConnected(stationMock('tempest'));
  const before = [app.connectedStation(), keystore.text()];
  const next = stationMock('davis');
  network.answer(next);
  spoil(next);
  expect(await app.connect(next)).toHaveProperty('problem');
  expect([app.connectedStation(), keystore.text()]).toEqual(before);
});

test('leaving the form during its test saves nothing', async () => {
  const mock = stationMock('tempest');
  network.answer(mock);
  const connection = (await launch()).openConnection('tempest');
  const testing = connection.test(mock.keys);
  connection.cancel();
  await finish(testing);
  expect([disk.entries.size, keystore.entries.size]).toEqual([0, 0]);
});

describe('a crash at any step leaves no stray secret, and no station that silently cannot work', () => {
  const flows = {
    connect: (app, { davis }) => app.openConnection('davis').test(davis.keys),
    replace: (app, { davis }) => app.openConnection('davis').test(davis.keys),
    rotate: (app, { netatmo }) => ((netatmo.accessToken = null), app.refreshStation('user')),
    disconnect: (app) => app.disconnectStation(),
  };

  test.each(Object.keys(flows))('%s', async (flow) => {
    let crashed = true;
    let crashAt = 0;
    for (; crashed; crashAt++) {
      newPhone();
      const mocks = { netatmo: stationMock('netatmo'), davis: stationMock('davis') };
      const app = await (flow === 'connect' ? launch() : launchConnected(mocks.netatmo));
      answerWith(mocks.netatmo, mocks.davis);
      let steps = 0;
      keystore.before = disk.before = () => (steps++ >= crashAt ? never() : undefined);
      void flows[flow](app, mocks);
      await finish();
      crashed = steps > crashAt;

      keystore.before = disk.before = () => undefined;
      const restarted = await launch();
      await restarted.refresh();
      const station = restarted.connectedStation();
      expect([...keystore.entries.keys()].filter((key) => key !== station?.credentialRef)).toEqual([]);
      const mayAsk = crashed && (flow === 'rotate' || flow === 'disconnect');
      if (station?.problem) expect([mayAsk, restarted.status()]).toEqual([true, 'authError']);
      if (flow === 'replace') expect(station).not.toBeNull();
    }
    expect(crashAt).toBeGreaterThan(3);
  });
});

describe("Netatmo's tokens", () => {
  test('the pair from the test is saved, and two refreshes at once send one', async () => {
    const mock = stationMock('netatmo');
    const app = await launchConnected(mock);
    expect(keystore.text()).toContain('netatmo-refresh-1');
    mock.accessToken = null;
    await finish(Promise.all([app.refreshStation('user'), app.refreshStation('user')]));
    expect([mock.refreshes, app.status()]).toEqual([2, 'ok']);
    expect(keystore.text()).toContain('netatmo-refresh-2');
  });

  test('a pair that cannot be saved is not used, and not lost', async () => {
    const mock = stationMock('netatmo');
    const app = await launchConnected(mock);
    mock.accessToken = null;
    keystore.lock(['set']);
    await app.refresh();
    expect(app.connectedStation().problem).toBe('locked');
    expect(JSON.stringify(network.requests)).not.toContain('netatmo-access-2');

    keystore.unlock();
    await app.refresh();
    expect([mock.refreshes, app.connectedStation().problem]).toEqual([2, null]);
    expect(keystore.text()).toContain('netatmo-refresh-2');
  });

  test('a test that fails after spending the typed token can be tried again', async () => {
    const mock = stationMock('netatmo');
    const typed = { ...mock.keys };
    const connection = (await launch()).openConnection('netatmo');
    network.answer((url, request) => (request.method === 'POST' ? mock(url, request) : { status: 503 }));
    expect(await finish(connection.test(typed))).toMatchObject({ problem: 'outage' });
    network.answer(mock);
    expect(await finish(connection.test({ ...typed }))).toEqual({ next: 'done' });
  });

  test('a refresh that lands after a disconnect stores nothing', async () => {
    const mock = stationMock('netatmo');
    const app = await launchConnected(mock);
    mock.accessToken = null;
    network.answer(async (url, request) => {
      if (request.method === 'POST') await app.disconnectStation();
      return mock(url, request);
    });
    await app.refresh();
    expect([mock.refreshes, disk.entries.size, keystore.entries.size]).toEqual([2, 0, 0]);
  });

  test('a 403 for throttling backs off, and spends no token', async () => {
    const app = await launchConnected(stationMock('netatmo'));
    network.reset();
    network.answer(() => ({ status: 403, body: { error: { code: 26 } } }));
    await app.refresh();
    jest.advanceTimersByTime(MINUTE);
    await app.refresh();
    expect([network.requests.length, app.status()]).toEqual([1, 'offline']);
  });
});
