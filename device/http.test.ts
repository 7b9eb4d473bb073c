import { network } from '@/testing/network';

import { getJson, send } from './http';

const POINT = 'https://api.weather.gov/points/39.759612,-121.62190001';

beforeEach(() => jest.useFakeTimers());

async function failureOf(request) {
  const failure = request.catch((error) => error);
  await jest.runAllTimersAsync();
  return failure;
}

test('rounds coordinates, names the app, and sends no cookies and follows no redirect', async () => {
  network.answer(() => ({ body: {} }));
  await getJson(POINT);
  expect(network.requests).toMatchObject([
    {
      url: 'https://api.weather.gov/points/39.7596,-121.6219',
      headers: { 'User-Agent': expect.stringMatching(/^FireWeatherForecast\//) },
      credentials: 'omit',
      redirect: 'error',
    },
  ]);
});

test.each([
  'http://api.weather.gov/',
  'https://api.weather.gov.example.com/',
  'https://api.weather.gov@example.com/',
  'https://example.com/',
])('refuses %s without sending', async (url) => {
  await expect(send(url)).rejects.toMatchObject({ failure: 'blocked' });
  expect(network.requests).toEqual([]);
});

test('gives up after 10 seconds', async () => {
  network.answer(() => 'hang');
  const start = Date.now();
  expect(await failureOf(getJson(POINT))).toMatchObject({ failure: 'timeout' });
  expect(Date.now() - start).toBe(10_000);
});

test.each([
  [500, 2],
  [404, 1],
  [429, 1],
  [503, 1],
])('a %d is tried %d time(s)', async (status, tries) => {
  network.answer(() => ({ status }));
  expect(await failureOf(getJson(POINT))).toMatchObject({ status });
  expect(network.requests).toHaveLength(tries);
});

test.each([undefined, 'hang', { status: 404, body: 'No data for 39.7596' }, { body: '39.7596 is not JSON' }])(
  'the error for %j holds no position',
  async (reply) => {
    network.answer(() => reply);
    const error = await failureOf(getJson(POINT));
    expect(`${error.stack} ${JSON.stringify(error)} ${error.cause}`).not.toContain('39.759');
  },
);
