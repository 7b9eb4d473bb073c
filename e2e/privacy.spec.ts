import { ALLOWED_HOSTS } from '@/device/hosts';
import { HOUR } from '@/domain/time';
import { NOW } from '@/testing/builders';
import { ecccMock } from '@/testing/ecccMock';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';
import { aPoint, aWildfire, geoJson } from '@/testing/records';
import { PROVIDERS, SECRET_MARK, stationMock } from '@/testing/stationMocks';

import { expect, test } from './support/app';
import { chooseFile, outcome, sheet } from './support/records';
import { connectStation } from './support/station';

// Without its content policy the page could reach any host, so this shows what the code itself asks for.
test.use({
  bypassCSP: true,
  permissions: ['geolocation'],
  geolocation: { latitude: 39.75961234, longitude: -121.62193456 },
});

async function addPlace(app, typed, result) {
  await app.goTo('Locations');
  await app.page.getByRole('textbox', { name: 'Add a place' }).fill(typed);
  await app.button(result).first().click();
  await expect(app.button('Change place')).toBeVisible();
}

async function useEverything(app, stations) {
  const { page } = app;
  await app.button('Use my location').click();
  await page.getByTestId('alert-banner').click();
  await app.button('Back').click();
  for (const detail of [/^Fire risk today/, /^Pressure/]) {
    await app.button(detail).click();
    await expect(page.getByTestId('chart-plot')).toBeVisible();
    await app.button('Back').click();
  }
  for (const station of stations) await connectStation(app, station);

  await page.goto('/maps/records');
  await chooseFile(app, 'fires.geojson', geoJson([aPoint(aWildfire())]));
  await expect(outcome(page)).toContainText('1 record read');
  await page.goto('/');
  await app.button(/^Active fire nearby/).click();
  await expect(sheet(page)).toBeVisible();
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false', { timeout: 40_000 });

  await addPlace(app, 'lisbon', /^Lisbon, /);
  await addPlace(app, '50.67451234, -120.32731234', /Kamloops/);
  await expect(page.getByTestId('current')).toContainText('Environment and Climate Change Canada');
  await app.goTo('Forecast');
}

test('through every flow, and its failure, a position or a key goes only where it is needed', async ({
  app,
  page,
  context,
}) => {
  test.slow();
  const stations = Object.keys(PROVIDERS).map((provider) => stationMock(provider));
  app.answer(nwsMock({ alerts: [nwsAlert()] }), ecccMock(), ...stations);
  const ownRequests = [];
  page.on('request', (request) => request.url().includes('127.0.0.1') && ownRequests.push(request.url()));
  await app.open();
  await useEverything(app, stations);

  // Errors that quote the request are how a position would reach a log.
  app.answer((url) => ({ status: 400, body: { detail: `No data for ${url}` } }));
  await page.clock.setSystemTime(NOW + HOUR);
  await app.button('Refresh').click();
  await expect(page.getByTestId('updated')).toContainText('Unavailable');
  await app.goTo('Locations');
  await expect(page.getByTestId('place')).toHaveCount(3);

  const sent = app.requests.map((request) => ({
    host: new URL(request.url).host,
    text: decodeURIComponent(JSON.stringify(request)),
  }));
  const hostsThatGot = (pattern) =>
    [...new Set(sent.filter(({ text }) => pattern.test(text)).map(({ host }) => host))].sort();
  // A browser cannot read the host of Canada's XML files.
  expect(hostsThatGot(/./)).toEqual(ALLOWED_HOSTS.filter((host) => host !== 'dd.weather.gc.ca').sort());
  expect(hostsThatGot(/[/=,]-?\d{1,3}\.\d{5}/)).toEqual([]);
  expect(hostsThatGot(/39\.7596|121\.6219/)).toEqual(['api.weather.gov']);
  expect(hostsThatGot(/50\.6745|120\.3273/)).toEqual(['api.weather.gc.ca']);
  expect(hostsThatGot(/[/=,]38\.7\d/)).toEqual([]);
  expect(hostsThatGot(new RegExp(SECRET_MARK)).filter((host) => /\.(gov|ca)$/.test(host))).toEqual([]);
  expect(hostsThatGot(/"(cookie|referer)":"[^"]/)).toEqual([]);
  expect(await context.cookies()).toEqual([]);

  const PRIVATE = new RegExp(`39\\.759|121\\.621|50\\.674|120\\.327|${SECRET_MARK}`);
  const stored = await page.evaluate(() => ({ ...localStorage }));
  expect(app.logs.join()).not.toMatch(PRIVATE);
  expect(ownRequests.join()).not.toMatch(PRIVATE);
  expect(stored.glance).not.toMatch(PRIVATE);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`39\\.75961|50\\.67451|${SECRET_MARK}`));
});
