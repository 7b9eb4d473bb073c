import { rankAlerts } from '@/domain/alerts';
import { officialLevel } from '@/domain/fire/official';
import { nextSnapshot } from '@/domain/snapshot';
import { aPlace, aWeather } from '@/testing/builders';
import { captureJson, hasCaptures } from '@/testing/captures';
import { network } from '@/testing/network';

import { NoCoverageError } from '../types';
import { nwsSource } from '.';
import { alertsInForce, parseAlertMessages } from './alerts';
import { assembleForecast } from './forecast';
import { parseGrid } from './grid';
import { parseObservation, parseObservations, parseStationIds } from './observations';
import { parsePeriods } from './periods';
import { parsePoint } from './point';

const read = (name) => captureJson(`nws/${name}.json`);
const NONE = { grid: null, hourly: null, halfDays: null, observed: null };

function alertsIn(name, iso) {
  const body = read(name);
  const features = body.features ?? [body].flat();
  const messages = parseAlertMessages({ features });
  expect(messages).toHaveLength(features.length);
  return rankAlerts(alertsInForce(messages, Date.parse(iso)), Date.parse(iso));
}

(hasCaptures ? describe : describe.skip)('recorded National Weather Service answers', () => {
  test('Mt Elbert: chips, and highs and lows that match the worded forecast', () => {
    const now = Date.parse('2022-05-13T17:40Z');
    const place = aPlace({ zone: 'America/Denver' });
    const daysFrom = (parts) =>
      aWeather({
        now,
        place,
        snapshot: nextSnapshot(null, assembleForecast({ ...NONE, ...parts }, place), place, now),
      }).days;
    const fromGrid = daysFrom({ grid: parseGrid(read('gridpoint-mt-elbert-co-2022-05-13')) });
    const fromWords = daysFrom({
      hourly: parsePeriods(read('hourly-mt-elbert-co-2022-05-13')),
      halfDays: parsePeriods(read('forecast-mt-elbert-co-2022-05-13')),
    });
    expect(fromGrid.map((day) => day.fire.maxLevel).join(' ')).toBe(
      'Critical Elevated Critical Critical Elevated Elevated Elevated',
    );
    const extremes = (days) => days.map(({ hiC, loC }) => [hiC.toFixed(1), loC.toFixed(1)]);
    expect(extremes(fromGrid)).toEqual(extremes(fromWords));
    // The older hourly format has no humidity, so it cannot be scored.
    expect(fromWords[0].fire.maxLevel).toBeNull();
  });

  test.each([
    'flagstaff-az-2024-02-20',
    'galveston-tx-2026-08-16',
    'hilo-hi-2026-08-16',
    'san-juan-pr-2026-08-16',
  ])('the grid of %s has a week of hours and all of its rain', (name) => {
    const body = read(`gridpoint-${name}`);
    const { hours } = parseGrid(body);
    const total = (values) => values.reduce((sum, value) => sum + (value ?? 0), 0);
    expect(
      hours.filter((hour) => ![hour.tempC, hour.rh, hour.windMs, hour.condition].includes(null)).length,
    ).toBeGreaterThan(168);
    expect(total(hours.map((hour) => hour.precipMm))).toBeCloseTo(
      total(body.properties.quantitativePrecipitation.values.map(({ value }) => value)),
    );
    expect(hours.some((hour) => hour.smoke)).toBe(name.startsWith('san-juan'));
    expect(hours.some((hour) => hour.haines !== null)).toBe(name.startsWith('flagstaff'));
  });

  test('worded forecasts', () => {
    const { periods } = parsePeriods(read('hourly-eastern-wa-2026-05-08'));
    expect(periods).toHaveLength(156);
    expect(periods[0]).toMatchObject({
      tempC: expect.closeTo(21.67),
      rh: 26,
      windMs: expect.closeTo(4.47),
      windDirDeg: 270,
      condition: 'mostlyCloudy',
    });
    expect(parsePeriods(read('forecast-anchorage-ak-2026-01-20')).periods[0]).toMatchObject({
      windMs: 0,
      windDirDeg: null,
      precipPct: 4,
      wording: 'Mostly Sunny',
    });
  });

  test.each([
    ['anchorage-ak-2026-01-20', /^AER\//, 'America/Anchorage'],
    ['eastern-wa-2026-05-08', /^\w{3}\/\d+,\d+$/, 'America/Los_Angeles'],
    ['galveston-tx-2026-08-16', /^HGX\//, 'America/Chicago'],
    ['hilo-hi-2026-08-16', /^HFO\//, 'Pacific/Honolulu'],
    ['mt-elbert-co-2022-05-13', /^PUB\/33,107$/, 'America/Denver'],
    ['san-juan-pr-2026-08-16', /^SJU\//, 'America/Puerto_Rico'],
  ])('the point of %s', (name, cell, zone) => {
    expect(parsePoint(read(`points-${name}`))).toEqual({
      gridRef: expect.stringMatching(cell),
      fireZone: expect.stringMatching(/^\w\wZ\d{3}$/),
      zone,
    });
  });

  test('stations and observations', () => {
    const lists = ['anchorage-ak-2026-01-20', 'flagstaff-az-2024-02-20', 'mt-elbert-co-2022-05-13'];
    expect(lists.map((name) => parseStationIds(read(`stations-${name}`)).length)).toEqual([96, 10, 31]);
    expect(parseObservation(read('observation-latest-PAMR-2026-01-20'))).toMatchObject({
      tempC: -9,
      windMs: 0,
      gustMs: null,
      pressureHpa: expect.closeTo(1030.48),
      condition: 'clear',
    });
    expect(parseObservation(read('observation-latest-KNYC-null-humidity-2026-01-20'))).toMatchObject({
      tempC: expect.any(Number),
      rh: null,
      dewC: null,
    });
    expect(parseObservations(read('observations-KFLG-null-wind-2024-02-20'))).toMatchObject([
      { windMs: null, gustMs: null },
    ]);
  });

  test('of seven Red Flag Warnings, five are Extreme and two Critical', () => {
    const alerts = alertsIn('alerts-national-features-pds-red-flag-2024-12-08', '2024-12-08T22:50Z');
    const levels = alerts
      .filter(({ event }) => event === 'Red Flag Warning')
      .map((alert) => {
        const now = alert.effective;
        return aWeather({ now, alerts: [alert] }).hours[0].fire.level;
      });
    expect(levels.sort().join(' ')).toBe('Critical Critical Extreme Extreme Extreme Extreme Extreme');
    expect(alerts.map(({ event }) => event)).not.toContain('Test Message');
  });

  test('warnings for the 23rd leave the 22nd modelled', () => {
    const iso = '2026-10-22T20:00Z';
    const alerts = alertsIn('alerts-active-red-flag-wy-mt-2026-10-22', iso);
    expect(alerts).toHaveLength(3);
    for (const alert of alerts) {
      const { days } = aWeather({
        now: Date.parse(iso),
        alerts: [alert],
        place: aPlace({ zone: 'America/Denver' }),
      });
      const official = days.flatMap((day) => day.hours).filter(({ fire }) => fire.source === 'official');
      expect(days.slice(0, 3).map((day) => day.fire.source)).toEqual(['model', 'official', 'model']);
      expect([official[0].time, official.at(-1).time + 3_600_000]).toEqual([alert.effective, alert.expires]);
    }
  });

  test('other alert answers', () => {
    const severities = (name, iso) => alertsIn(name, iso).map(({ severity }) => severity);
    expect(severities('alerts-point-galveston-tx-2026-08-16', '2026-08-16T00:00Z')).toEqual([]);
    expect(severities('alerts-point-san-juan-pr-2026-08-16', '2026-08-16T00:00Z')).toEqual(['Moderate']);
    expect(severities('alerts-point-hilo-hi-2026-08-16', '2026-08-16T00:00Z').join(' ')).toMatch(
      /^Extreme (\w+ ){3}Moderate$/,
    );
    expect(severities('alerts-point-phoenix-az-heat-air-quality-2024-07-18', '2024-07-18T20:00Z')).toEqual([
      'Severe',
      'Unknown',
    ]);
    expect(severities('alert-civil-emergency-wildfire-la-2026-10-16', '2026-10-16T01:30Z')).toEqual([
      'Extreme',
    ]);
    expect(severities('alert-cancel-thunderstorm-in-2026-11-11', '2026-11-11T00:00Z')).toEqual([]);
    const watches = alertsIn('alerts-national-fire-weather-watch-2019-09-03', '2019-09-03T10:45Z').filter(
      ({ event }) => event === 'Fire Weather Watch',
    );
    expect(watches.map(officialLevel)).toEqual(Array(4).fill('Elevated'));
  });

  test('a point outside coverage', async () => {
    network.answer(({ pathname }) =>
      pathname.startsWith('/points')
        ? { status: 404, body: read('error-404-points-outside-coverage') }
        : { status: 400, body: read('error-400-alerts-outside-coverage') },
    );
    const context = { now: 0, learn: jest.fn(), found: jest.fn() };
    await expect(nwsSource.forecast(aPlace(), context)).rejects.toBeInstanceOf(NoCoverageError);
    await expect(nwsSource.alerts(aPlace(), context)).rejects.toBeInstanceOf(NoCoverageError);
  });
});
