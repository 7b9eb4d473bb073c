import fc from 'fast-check';

import { alertSchema, rankAlerts } from '@/domain/alerts';
import { obsSchema, snapshotSchema } from '@/domain/forecast';
import { nextSnapshot } from '@/domain/snapshot';
import { aPlace, aSnapshot, aWeather, NOW } from '@/testing/builders';
import { damaged } from '@/testing/damage';
import { nwsAlert, nwsMock, nwsObservation } from '@/testing/nwsMock';

import { alertsInForce, parseAlertMessages } from './alerts';
import { assembleForecast } from './forecast';
import { parseGrid } from './grid';
import { parseObservation } from './observations';
import { parsePeriods } from './periods';

const START = '2026-08-12T18:00:00+00:00';
const layer = (uom, duration, value) => ({ uom, values: [{ validTime: `${START}/${duration}`, value }] });
const gridOf = (layers) => ({ properties: { temperature: layer('wmoUnit:degC', 'PT1H', 30), ...layers } });
const hoursOf = (layers) => parseGrid(gridOf(layers)).hours;
const alertsOf = (...features) => alertsInForce(parseAlertMessages({ features }), NOW);

describe('the grid', () => {
  test('shares out rain, and repeats states', () => {
    const hours = hoursOf({
      quantitativePrecipitation: layer('wmoUnit:mm', 'PT6H', 6),
      relativeHumidity: layer('wmoUnit:percent', 'P1DT1H', 12),
    });
    expect(hours.map((hour) => hour.rh)).toEqual(Array(25).fill(12));
    expect(hours.slice(0, 7).map((hour) => hour.precipMm)).toEqual([1, 1, 1, 1, 1, 1, null]);
  });

  test('reads both unit prefixes; an unknown unit or a bad entry costs only itself', () => {
    const [hour, ...others] = hoursOf({
      dewpoint: layer('unit:degC', 'PT1H', 5),
      windSpeed: layer('wmoUnit:furlong', 'PT1H', 20),
      windGust: layer('wmoUnit:km_h-1', 'PT1H', 36),
      relativeHumidity: layer('wmoUnit:percent', 'PT1H', '12'),
      skyCover: layer('wmoUnit:percent', 'P900Y', 10),
      visibility: 'none',
    });
    expect(hour).toMatchObject({
      tempC: 30,
      dewC: 5,
      windMs: null,
      gustMs: 10,
      rh: null,
      cloudPct: null,
      visKm: null,
    });
    expect(others).toEqual([]);
  });

  test('finds smoke beside other weather, and dry thunderstorms', () => {
    const kinds = [{ weather: 'thunderstorms', attributes: ['dry_thunderstorms'] }, { weather: 'smoke' }];
    expect(hoursOf({ weather: layer(undefined, 'PT1H', kinds) })[0]).toMatchObject({
      condition: 'thunder',
      smoke: true,
      dryThunder: true,
    });
  });
});

describe('alerts', () => {
  test('a warning lasts until the hazard ends, not until the message expires', () => {
    const alerts = alertsOf(
      nwsAlert({
        effective: '2026-08-11T15:00:00-07:00',
        expires: '2026-08-12T01:45:00-07:00',
        onset: '2026-08-12T11:00:00-07:00',
        ends: '2026-08-12T23:00:00-07:00',
      }),
    );
    const now = Date.parse('2026-08-12T06:00-07:00');
    const weather = aWeather({ alerts, now, snapshot: aSnapshot({ now }) });
    expect(weather.alerts).toHaveLength(1);
    expect(weather.today.hours.flatMap(({ fire }, hour) => (fire.source === 'official' ? hour : []))).toEqual(
      [11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22],
    );
    expect(rankAlerts(alerts, Date.parse('2026-08-12T23:00-07:00'))).toEqual([]);
  });

  test('an update replaces what it references', () => {
    const update = nwsAlert({ id: 'new', messageType: 'Update', references: [{ identifier: 'old' }] });
    expect(alertsOf(nwsAlert({ id: 'old' }), update).map(({ id }) => id)).toEqual(['new']);
  });

  test.each([{ urgency: 'Past' }, { messageType: 'Cancel' }, { status: 'Test' }])(
    '%j is dropped',
    (message) => {
      expect(alertsOf(nwsAlert(message))).toEqual([]);
    },
  );

  test('of unlinked reissues the newest is kept, unless they carry a VTEC code', () => {
    const pair = (parameters) => [
      nwsAlert({ id: 'old', parameters }),
      nwsAlert({ id: 'new', sent: '2026-08-12T20:00:00+00:00', parameters }),
    ];
    expect(alertsOf(...pair({})).map(({ id }) => id)).toEqual(['new']);
    expect(alertsOf(...pair({ VTEC: ['/O.NEW/'] }))).toHaveLength(2);
  });

  test('evacuation orders for different neighbourhoods both stay', () => {
    const order = (id, sent) =>
      nwsAlert({ id, sent, event: 'Evacuation Immediate', description: `Leave zone ${id}` });
    expect(
      alertsOf(order('A', '2026-08-12T19:00:00+00:00'), order('B', '2026-08-12T20:00:00+00:00')),
    ).toHaveLength(2);
  });

  test('no end, or an end before the onset, is until further notice', () => {
    const early = nwsAlert({ id: 'early', onset: '2026-08-14T00:00:00+00:00', ends: null });
    expect(alertsOf(early, nwsAlert({ ends: null, expires: null })).map(({ expires }) => expires)).toEqual([
      null,
      null,
    ]);
  });

  test('one unreadable alert costs only itself, but all unreadable is not "no alerts"', () => {
    expect(alertsOf({ properties: 4 }, nwsAlert({ severity: 3, headline: {} }))).toMatchObject([
      { severity: 'Unknown', headline: null },
    ]);
    expect(() => alertsOf({ properties: 4 })).toThrow('None of the alerts could be read');
  });
});

describe('damaged answers give storable values or a plain refusal', () => {
  const periods = nwsMock()(new URL('https://api.weather.gov/gridpoints/STO/55,120/forecast')).body;
  periods.properties.periods.length = 2;
  const grid = gridOf({
    relativeHumidity: layer('wmoUnit:percent', 'PT3H', 12),
    skyCover: layer('wmoUnit:percent', 'PT3H', 12),
    maxTemperature: layer('wmoUnit:degC', 'PT13H', 33),
    weather: layer(undefined, 'PT1H', [{ weather: 'rain', attributes: [] }]),
  });
  const stored = (parts) =>
    snapshotSchema.parse(
      nextSnapshot(
        null,
        assembleForecast({ grid: null, hourly: null, halfDays: null, observed: null, ...parts }, aPlace()),
        aPlace(),
        NOW,
      ),
    );

  test.each([
    ['grid', grid, (body) => stored({ grid: parseGrid(body) })],
    ['forecast', periods, (body) => stored({ hourly: parsePeriods(body), halfDays: parsePeriods(body) })],
    ['observation', nwsObservation(NOW), (body) => obsSchema.parse(parseObservation(body))],
    [
      'alerts',
      { features: [nwsAlert()] },
      (body) => alertsInForce(parseAlertMessages(body), NOW).map((alert) => alertSchema.parse(alert)),
    ],
  ])('%s', (_, body, read) => {
    fc.assert(
      fc.property(damaged(body), (input) => {
        try {
          read(input);
        } catch (error) {
          expect(error.message).toMatch(/^(This is not|The \w+ has no|None of)/);
        }
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  test('a value that is not a number never becomes one', () => {
    fc.assert(
      fc.property(
        fc.jsonValue({ maxDepth: 1 }).filter((value) => typeof value !== 'number'),
        (value) => {
          expect(hoursOf({ windSpeed: layer('wmoUnit:km_h-1', 'PT1H', value) })[0].windMs).toBeNull();
          expect(
            parseObservation(nwsObservation(NOW, { temperature: { unitCode: 'wmoUnit:degC', value } })).tempC,
          ).toBeNull();
        },
      ),
      { seed: 5 },
    );
  });
});
