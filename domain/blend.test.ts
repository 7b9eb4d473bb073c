import { aPlace, aSnapshot, aWeather, NOW } from '@/testing/builders';

import { blendObstacle } from './blend';
import { blankObs } from './forecast';
import { NO_REPORT } from './station';
import { fireAtStation } from './stationComparison';
import { floorHour, MINUTE } from './time';

const TOP = floorHour(NOW);
const KM_PER_DEGREE = 111.195;

const aReading = (values = {}) => ({ ...blankObs(TOP), tempC: 26, rh: 40, ...values });
const aStation = ({ km = 0, reading = aReading(), ...overrides } = {}) => ({
  provider: 'tempest',
  lat: aPlace().lat + km / KM_PER_DEGREE,
  lon: aPlace().lon,
  blend: true,
  report: { ...NO_REPORT, reading },
  ...overrides,
});
const blended = (reading, vary) => aWeather({ now: reading.time, reading, snapshot: aSnapshot({ vary }) });
const temperatures = ({ hours }) => hours.slice(0, 5).map(({ tempC }) => Math.round(tempC * 100) / 100);

test.each([
  [{}, {}, 15 * MINUTE, null],
  [{}, {}, 15 * MINUTE + 1000, 'old'],
  [{}, {}, -60 * MINUTE, 'old'],
  [{ km: 9.99 }, {}, 0, null],
  [{ km: 10.01 }, {}, 0, 'far'],
  [{ blend: false }, {}, 0, 'off'],
  [{ reading: aReading({ tempC: null, rh: null, pressureHpa: 1010 }) }, {}, 0, 'noOutdoor'],
  [{}, { sample: true }, 0, 'samplePlace'],
  [{}, { sampleForecast: true }, 0, 'samplePlace'],
  [{ provider: 'sample' }, {}, 0, 'sampleStation'],
  [{ provider: 'sample' }, { sample: true }, 0, null],
])('case %#: the obstacle to blending', (station, place, age, obstacle) => {
  expect(blendObstacle(aStation(station), aPlace(place), TOP + age)).toBe(obstacle);
});

test('the offset decays linearly to 0 over the 3 hours after the report', () => {
  expect(temperatures(blended(aReading()))).toEqual([26, 24, 22, 20, 20]);
  expect(temperatures(blended(aReading({ time: TOP + 30 * MINUTE })))).toEqual([26, 25, 23, 21, 20]);
});

test('a station that agrees with a warming forecast changes no later hour', () => {
  const weather = blended(aReading({ time: TOP + 30 * MINUTE, tempC: 21 }), (hour) => ({
    tempC: 20 + 2 * hour,
  }));
  expect(temperatures(weather)).toEqual([21, 22, 24, 26, 28]);
});

test('current values come from the station field by field, and later hours keep their humidity', () => {
  const { current, hours } = blended(aReading({ pressureHpa: 1001, uv: 9 }), () => ({ uv: 3 }));
  expect(current).toMatchObject({
    tempC: 26,
    rh: 40,
    pressureHpa: 1001,
    windMs: 2,
    uv: 3,
    stationBlended: true,
  });
  expect(hours[1].rh).toBe(50);
});

test('a station can raise the fire level, and a sheltered one cannot lower it', () => {
  const dangerous = { tempC: 33, rh: 12, windMs: 9 };
  expect(blended(aReading(dangerous)).hours[0].fire).toMatchObject({ level: 'Critical', basis: 'station' });
  expect(blended(aReading({ windMs: 0 }), () => dangerous).hours[0].fire).toMatchObject({
    level: 'Critical',
    basis: 'forecast',
  });
});

test("the level at the station uses its gusts and its own rain, and ends with the report's life", () => {
  const reading = aReading({ tempC: 33, rh: 12, windMs: 2, gustMs: 9 });
  const station = aStation({ report: { reading, rain24hMm: 3 } });
  expect(fireAtStation(station, { haines: null, rainMm: 0 }, TOP).model.score).toBe(5);
  expect(fireAtStation(station, undefined, TOP + 30 * MINUTE)).toBeNull();
});
