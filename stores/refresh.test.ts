import { DAY, HOUR, MINUTE } from '@/domain/time';
import { aPlace, NOW } from '@/testing/builders';
import { FAULTS } from '@/testing/damage';
import { launch, settle, storage, storeRecord } from '@/testing/launch';
import { network } from '@/testing/network';
import { nwsAlert, nwsMock, nwsObservation } from '@/testing/nwsMock';

let app;
const ID = 'paradise';
const refresh = (trigger = 'user') => settle(app.refreshPlace(ID, trigger));
const weather = (id = ID) => app.weatherFor(app.findPlace(id));
const requestsTo = (pattern) => network.requests.filter(({ url }) => pattern.test(url)).length;
const GRID = /gridpoints\/\w+\/[\d,]+$/;

/** The mock agency, but with `reply` for the URLs that match. */
const except = (pattern, reply, options) => (url) => (pattern.test(url.href) ? reply : nwsMock(options)(url));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await storage.clear();
  await storeRecord(`place/${ID}`, aPlace());
  app = await launch();
  network.answer(nwsMock({ alerts: [nwsAlert()] }));
});

describe('the US source', () => {
  test('looks a new place up once, and a saved place not at all', async () => {
    await refresh();
    expect(app.findPlace(ID).gridRef).toBe('STO/55,120');
    jest.setSystemTime(NOW + HOUR);
    app = await launch();
    await refresh();
    expect([requestsTo(/points\/39/), requestsTo(/\/stations$/), requestsTo(GRID)]).toEqual([1, 1, 2]);
  });

  test.each([HOUR, DAY])('finds a renumbered cell %d ms later with one more lookup', async (later) => {
    await refresh();
    jest.setSystemTime(NOW + later);
    network.answer(nwsMock({ now: NOW + later, cell: 'STO/56,121' }));
    await refresh();
    expect([app.findPlace(ID).gridRef, weather().snapshot.fetchedAt, requestsTo(/points\/39/)]).toEqual([
      'STO/56,121',
      NOW + later,
      2,
    ]);
  });

  test('uses the hourly forecast when the grid fails', async () => {
    network.answer(except(GRID, { status: 503 }));
    await refresh();
    expect(weather().hours[2]).toMatchObject({ rh: 28, gustMs: null, fire: { level: 'Moderate' } });
  });

  test('a failed grid does not lower the level, and greys it', async () => {
    const gusty = { vary: () => ({ gustMs: 15 }) };
    network.answer(nwsMock(gusty));
    await refresh();
    expect(weather().today.fire).toMatchObject({ maxLevel: 'Elevated', windMissing: false });
    jest.setSystemTime(NOW + HOUR / 2);
    network.answer(except(GRID, { status: 503 }, gusty));
    await refresh();
    expect(weather().today.fire).toMatchObject({ maxLevel: 'Elevated', windMissing: true });
  });

  test('a 400 for a place that the agency covers is a failed check', async () => {
    await refresh();
    network.answer(except(/point=/, { status: 400 }));
    await refresh();
    expect(app.alertChecks.get(ID).problem).toBe('failed');
  });

  test('passes over a station with no temperature, then falls back to the forecast hour', async () => {
    const blank = nwsObservation(NOW, { temperature: { unitCode: 'wmoUnit:degC', value: null } });
    network.answer(except(/KCIC/, { body: blank }));
    await refresh();
    expect(weather().current).toMatchObject({ tempC: 30, origins: { tempC: 'observed' } });

    jest.setSystemTime(NOW + 10 * MINUTE);
    network.answer(nwsMock({ observation: blank }));
    await refresh();
    expect(weather().current).toMatchObject({ tempC: 28, origins: { tempC: 'forecast' } });
  });

  test.each([[[]], [[nwsAlert()]]])(
    "shows the fire zone's warning once, and none of its other events",
    async (alerts) => {
      network.answer(
        nwsMock({ alerts, zoneAlerts: [nwsAlert(), nwsAlert({ id: 'surf', event: 'High Surf Advisory' })] }),
      );
      await refresh();
      expect(weather().alerts.map(({ event }) => event)).toEqual(['Red Flag Warning']);
    },
  );

  test.each([
    { status: 404 },
    { body: { properties: { forecastGridData: null, timeZone: 'Pacific/Pago_Pago' } } },
  ])('gets alerts for a place with no grid (%j)', async (point) => {
    network.answer(except(/\/points\//, point, { alerts: [nwsAlert()] }));
    await refresh();
    expect([app.forecasts.get(ID).problem, app.alertChecks.get(ID).problem, weather().alerts.length]).toEqual(
      ['noCoverage', null, 1],
    );
  });

  test('shows an alert while every other request is still out', async () => {
    network.answer(except(/\/points\//, 'hang', { alerts: [nwsAlert()] }));
    const refreshing = app.refreshPlace(ID, 'user');
    await jest.advanceTimersByTimeAsync(1);
    expect(weather().alerts).toHaveLength(1);
    await settle(refreshing);
    expect(app.alertChecks.get(ID)).toMatchObject({ problem: 'failed', data: { checkedAt: null } });
  });
});

describe.each(Object.entries(FAULTS))('after %s', (_, fault) => {
  async function failing(pattern) {
    await refresh();
    jest.setSystemTime(NOW + HOUR);
    network.reset();
    network.answer(except(pattern, fault, { alerts: [nwsAlert()] }));
    await refresh();
    expect(network.requests.length).toBeLessThanOrEqual(14);
    expect(weather().alerts).toHaveLength(1);
    return [app.forecasts.get(ID), app.alertChecks.get(ID)];
  }

  test('only the forecast fails, and its cache stays', async () => {
    expect(await failing(/gridpoints/)).toMatchObject([
      { problem: 'failed', data: { fetchedAt: NOW } },
      { problem: null },
    ]);
  });

  test('only the alerts fail, and the warning stays with the time of the last check', async () => {
    expect(await failing(/alerts/)).toMatchObject([
      { problem: null },
      { problem: 'failed', data: { checkedAt: NOW } },
    ]);
  });

  test('a failed observation costs only itself', async () => {
    expect(await failing(/observations/)).toMatchObject([
      { problem: null, data: { current: null } },
      { problem: null },
    ]);
  });
});

describe('timing', () => {
  test('a pull fetches the forecast at most every 10 minutes, and alerts every time', async () => {
    for (const minutes of [0, 9.9, 10]) {
      jest.setSystemTime(NOW + minutes * MINUTE);
      await refresh();
    }
    expect([requestsTo(GRID), requestsTo(/point=/)]).toEqual([2, 3]);
  });

  test('a failure does not count toward the 10 minutes', async () => {
    network.answer(() => undefined);
    await refresh();
    network.answer(nwsMock());
    await refresh();
    expect(weather().snapshot).not.toBeNull();
  });

  async function leaveOpen(minutes) {
    const stop = app.startScheduler();
    await jest.advanceTimersByTimeAsync(minutes * MINUTE + 1000);
    stop();
  }

  test('left open for an hour: alerts every 5 minutes, the forecast every 30', async () => {
    await leaveOpen(60);
    expect([requestsTo(/point=/), requestsTo(GRID)]).toEqual([13, 3]);
  });

  test('an outage is retried less and less often', async () => {
    network.answer(() => ({ status: 429 }));
    await leaveOpen(32);
    expect(requestsTo(/point=/)).toBe(9);
  });

  test('a clock moved back makes the forecast stale and due', async () => {
    await refresh();
    jest.setSystemTime(NOW - 5 * HOUR);
    app = await launch();
    expect(weather().stale).toBe(true);
    await refresh('timer');
    expect(weather().stale).toBe(false);
  });

  test('the background task loads stored state itself, and stores what it fetches', async () => {
    jest.resetModules();
    await settle(jest.requireActual('./scheduler').refreshInBackground());
    app = await launch();
    expect(weather()).toMatchObject({
      snapshot: { fetchedAt: NOW },
      alerts: [{ event: 'Red Flag Warning' }],
    });
  });
});

describe('a request that is still out', () => {
  beforeEach(() =>
    network.answer((url) => new Promise((resolve) => setTimeout(() => resolve(nwsMock()(url)), 500))),
  );

  test('lands on the place that asked', async () => {
    const other = app.addPlace(aPlace({ name: 'Chico', lat: 39.7285 }));
    const refreshing = app.refreshPlace(ID, 'user');
    app.selectPlace(other.id);
    await settle(refreshing);
    expect([weather().snapshot?.locationId, weather(other.id).snapshot]).toEqual([ID, null]);
  });

  test('leaves nothing behind when its place is deleted', async () => {
    const refreshing = app.refreshPlace(ID, 'user');
    await jest.advanceTimersByTimeAsync(100);
    app.deletePlace(ID);
    await settle(refreshing);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

test('sample places need no network, and a real place abroad has no forecast until its sample is shown', async () => {
  app.addSamplePlaces();
  const lisbon = app.addPlace(
    aPlace({ name: 'Lisbon', lat: 38.7, lon: -9.1, zone: 'Europe/Lisbon', country: 'OTHER' }),
  );
  app.deletePlace(ID);
  await settle(app.refreshAllPlaces('user'));
  expect(
    app
      .allPlaces()
      .map(({ id }) => [weather(id).sample, weather(id).today.fire.source, app.alertChecks.get(id).problem]),
  ).toEqual([
    [true, 'official', null],
    [true, 'model', null],
    [true, 'model', 'noCoverage'],
    [false, 'model', 'noCoverage'],
  ]);
  expect(weather(lisbon.id).snapshot).toBeNull();

  app.showSampleForecast(lisbon.id, true);
  await settle(app.refreshPlace(lisbon.id, 'timer'));
  expect(weather(lisbon.id)).toMatchObject({ sample: true, snapshot: { provider: 'sample' } });
  app.showSampleForecast(lisbon.id, false);
  expect(weather(lisbon.id)).toMatchObject({ sample: false, snapshot: null });
  expect(network.requests).toEqual([]);
});
