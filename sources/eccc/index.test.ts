import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY, HOUR } from '@/domain/time';
import { NOW } from '@/testing/builders';
import { KAMLOOPS } from '@/testing/ecccCity';
import { aCanadianPlace, ecccAlert, ecccMock } from '@/testing/ecccMock';
import { network } from '@/testing/network';

import { NoCoverageError } from '../types';
import { ecccSource } from '.';
import { newestFile, parseSiteList } from './sites';

jest.mock('@/device/reach', () => ({ __esModule: true, canReadAnyHost: true }));
const reach = jest.requireMock('@/device/reach');

const RESOLVED = { gridRef: 'BC/s0000568' };
const learn = jest.fn();
const found = jest.fn();
const forecast = (place = {}, now = NOW) => ecccSource.forecast(aCanadianPlace(place), { now, learn });
const alerts = () => ecccSource.alerts(aCanadianPlace(), { now: NOW, learn, found });
const paths = () => network.requests.map(({ url }) => new URL(url).pathname);

/** The mock, but for the URLs that match. */
const failing = (pattern, fault, options) => {
  const mock = ecccMock(options);
  network.answer((url) => (pattern.test(url.href) ? fault(mock(url)) : mock(url)));
};

beforeEach(async () => {
  jest.clearAllMocks();
  reach.canReadAnyHost = true;
  network.answer(ecccMock());
  await AsyncStorage.clear();
});

describe('on a phone', () => {
  test('finds the nearest site, and downloads the site list once', async () => {
    expect((await forecast()).site.name).toBe('Kamloops');
    expect(learn).toHaveBeenCalledWith(RESOLVED);
    expect((await forecast({ lat: 50.2, lon: -120.7 })).site.name).toBe('Merritt');
    expect(paths().filter((path) => path.endsWith('.csv'))).toHaveLength(1);
    expect(paths()).toHaveLength(5);
  });

  test("at 00:02 UTC, takes the file from the day before's last hour", async () => {
    const now = Date.parse('2026-09-01T00:02Z');
    network.answer(ecccMock({ now, filedAt: now - HOUR }));
    expect((await forecast(RESOLVED, now)).provider).toBe('eccc');
    expect(paths().slice(0, 2)).toEqual([
      '/20260901/WXO-DD/citypage_weather/BC/00/',
      '/20260831/WXO-DD/citypage_weather/BC/23/',
    ]);
  });

  test('gives up after three earlier hours', async () => {
    network.answer(ecccMock({ filedAt: NOW - 4 * HOUR }));
    await expect(forecast(RESOLVED)).rejects.toThrow('no recent file');
    expect(paths()).toHaveLength(5);
  });

  test('without the site list, a resolved place still refreshes and an old list still serves', async () => {
    failing(/site_list/, () => ({ status: 503 }));
    await expect(forecast()).rejects.toThrow('HTTP 503');
    expect((await forecast(RESOLVED)).site.name).toBe('Kamloops');

    network.answer(ecccMock());
    await forecast();
    const later = NOW + 40 * DAY;
    failing(/site_list/, () => ({ body: '<html>Sign in</html>' }), { now: later });
    expect((await forecast({}, later)).site.name).toBe('Kamloops');
  });

  test('a site that has closed is replaced', async () => {
    expect((await forecast({ gridRef: 'BC/s0000999' })).site.name).toBe('Kamloops');
    expect(learn).toHaveBeenCalledWith(RESOLVED);
  });

  test('takes the newest English file, whatever the length of its fraction', () => {
    const name = (stamp, rest = 's0000568_en') => `20260812T${stamp}Z_MSC_CitypageWeather_${rest}.xml`;
    const files = [
      name('200044.125'),
      name('200044.12'),
      name('205900.1', 's0000568_fr'),
      name('205900.1', 's0000006_en'),
    ];
    expect(newestFile(files.map((file) => `<a href="${file}">`).join(''), 's0000568')).toBe(files[0]);
  });

  test('the site list may have a byte order mark, quoted names and highways', () => {
    const csv =
      '\uFEFFs0000001,"A, B",AB,54.7N,113.28W\n\ns0000846,Road,BC,49.63N,121.02W\ns0000900,Pass,HEF, , ';
    expect(parseSiteList(csv)).toEqual([{ ref: 'AB/s0000001', lat: 54.7, lon: -113.28 }]);
  });
});

describe('in a browser', () => {
  beforeEach(() => void (reach.canReadAnyHost = false));

  test('takes one request to the JSON host, for a new place and for a resolved one', async () => {
    expect((await forecast()).site.name).toBe('Kamloops');
    expect(learn).toHaveBeenCalledWith({ gridRef: 'bc-45' });
    await forecast({ gridRef: 'bc-45' });
    const items = '/collections/citypageweather-realtime/items';
    expect(paths()).toEqual([items, `${items}/bc-45`]);
  });

  test('widens the search, and prefers a nearer site outside the box to one in its corner', async () => {
    const sites = [
      { ...KAMLOOPS, id: 'bc-1', name: 'Corner', lat: 55.5, lon: -119.1 },
      { ...KAMLOOPS, id: 'bc-a2', name: 'Beyond the edge', lat: 55.6, lon: -120 },
    ];
    network.answer(ecccMock({ sites }));
    expect((await forecast({ lat: 55, lon: -120, gridRef: 'bc-99' })).site.name).toBe('Beyond the edge');
    await expect(forecast({ lat: 80, lon: -90 })).rejects.toBeInstanceOf(NoCoverageError);
  });
});

test('alerts are asked for the point, not the site', async () => {
  network.answer(ecccMock({ alerts: [ecccAlert()] }));
  expect(await alerts()).toMatchObject([{ event: 'Air Quality Warning' }]);
  expect(network.requests).toMatchObject([{ url: expect.stringMatching(/bbox=(-120\.3517,50\.7689),\1$/) }]);
});

const asText = (body) => (typeof body === 'string' ? body : JSON.stringify(body));

describe.each([
  ['a timeout', () => 'hang'],
  ['404', () => ({ status: 404 })],
  ['429', () => ({ status: 429 })],
  ['500', () => ({ status: 500 })],
  ['an HTML page', () => ({ body: '<html><body>Maintenance</body></html>' })],
  ['a cut-off body', ({ body }) => ({ body: asText(body).slice(0, -12) })],
  ['wrong types', () => ({ body: { features: 7, properties: [] } })],
  ['an empty file', () => ({ body: '<siteData><forecastGroup/></siteData>' })],
  ['an empty answer', () => ({ body: '' })],
])('%s', (_, fault) => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function failureOf(request) {
    const outcome = request.catch((error) => error);
    await jest.advanceTimersByTimeAsync(60_000);
    return outcome;
  }

  test.each([true, false])('fails the forecast after few requests (XML: %p)', async (canReadAnyHost) => {
    reach.canReadAnyHost = canReadAnyHost;
    failing(/\.xml|citypageweather/, fault);
    const error = await failureOf(forecast());
    expect(error).toBeInstanceOf(Error);
    expect(error).not.toBeInstanceOf(NoCoverageError);
    expect(error.message).not.toMatch(/50\.|120\./);
    expect(paths().length).toBeLessThanOrEqual(6);
  });

  test("fails the alert check, but shows the city file's warnings", async () => {
    failing(/weather-alerts/, fault, { warnings: [{ colour: 'red', title: 'RED WARNING - WIND' }] });
    expect(await failureOf(alerts())).toBeInstanceOf(Error);
    expect(found.mock.calls).toMatchObject([[[{ event: 'Red Warning - Wind', severity: 'Extreme' }]]]);
  });
});
