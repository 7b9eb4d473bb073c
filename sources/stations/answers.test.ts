import fc from 'fast-check';

import { StationError } from '@/domain/station';
import { MINUTE } from '@/domain/time';
import { aSite, BODIES } from '@/testing/stationMocks';

import * as ambient from './ambient/answers';
import * as davis from './davis/answers';
import * as netatmo from './netatmo/answers';
import * as pws from './pws/answers';
import * as tempest from './tempest/answers';

const REPORT_IN = {
  ambient: (body) => ambient.parseStations(body)[0]?.report,
  tempest: tempest.parseReport,
  davis: davis.parseReport,
  netatmo: (body) => netatmo.parseStations(body)[0]?.report,
  pws: (body) => pws.parseStation(body).report,
};

test("an unreachable Netatmo outdoor module never gives the room's values", () => {
  const body = BODIES.netatmo([aSite()]);
  body.body.devices[0].modules[0] = { type: 'NAModule1', reachable: false };
  expect(REPORT_IN.netatmo(body).reading).toMatchObject({ tempC: null, rh: null, pressureHpa: 1009 });
});

test('a Netatmo station with no data costs only itself', () => {
  const body = BODIES.netatmo([aSite(), aSite({ id: 2 })]);
  body.body.devices[0] = { _id: 'dead', type: 'NAMain', reachable: false };
  expect(netatmo.parseStations(body).map(({ report }) => report.reading?.tempC)).toEqual([undefined, 35]);
});

test("a sensor that lags behind the station's others is left out", () => {
  const body = BODIES.netatmo([aSite()]);
  body.body.devices[0].modules[1].dashboard_data.time_utc -= (20 * MINUTE) / 1000;
  expect(REPORT_IN.netatmo(body).reading).toMatchObject({ tempC: 35, windMs: null });
});

test('Tempest is metric whatever its units say, and a missing key costs only itself', () => {
  const { reading } = tempest.parseReport(BODIES.tempest([aSite({ windMs: 5, rh: undefined })]));
  expect(reading).toMatchObject({ windMs: 5, rh: null, tempC: 35 });
});

test("Ambient's rain rate, indoor air and 24-hour mean are not used", () => {
  const record = { dateutc: aSite().time, tempf: 50, hourlyrainin: 0.5, pm25_in: 9, pm25_24h: 4 };
  expect(ambient.parseRecord(record)).toMatchObject({ rain24hMm: null, pm25: null });
  expect(ambient.parseRecord({ ...record, pm25: 70 }).pm25).toMatchObject({
    microgramsPerM3: 70,
    basis: 'latest',
  });
});

test('Davis takes each value from the lowest transmitter that has it and is not lost', () => {
  const ts = aSite().time / 1000;
  const sensors = [
    { tx_id: 3, temp: 50, wind_speed_last: 10 },
    { tx_id: 2, temp: 68 },
    { tx_id: 1, temp: 104, rx_state: 2 },
  ].map((record) => ({ sensor_type: 45, data_structure_type: 10, data: [{ ts, ...record }] }));
  expect(davis.parseReport({ sensors }).reading).toMatchObject({ tempC: 20, windMs: expect.closeTo(4.47) });
});

describe.each(Object.entries(REPORT_IN))('%s', (provider, reportIn) => {
  test('impossible values are unknown', () => {
    const { reading } = reportIn(BODIES[provider]([aSite({ tempC: -9999, rh: 0, pressureHpa: 0 })]));
    expect(reading).toMatchObject({ tempC: null, rh: null, pressureHpa: null, windMs: expect.closeTo(6) });
  });

  test('junk in any part of an answer gives a clear error or no invented number', () => {
    const junk = fc.oneof(
      fc.constantFrom(null, undefined, '', '0', false, [], {}, -9999, 1e300),
      fc.string(),
    );
    const spoiled = fc.property(fc.nat(60), junk, (target, replacement) => {
      let visited = 0;
      const text = JSON.stringify(BODIES[provider]([aSite()]), (_, value) =>
        visited++ === target ? replacement : value,
      );
      let reading;
      try {
        reading = reportIn(text && JSON.parse(text))?.reading;
      } catch (error) {
        return error instanceof StationError;
      }
      return Object.values(reading ?? {}).every(
        (value) => typeof value !== 'number' || (Number.isFinite(value) && value !== 0),
      );
    });
    expect(() => fc.assert(spoiled, { seed: 4, numRuns: 400 })).not.toThrow();
  });
});
