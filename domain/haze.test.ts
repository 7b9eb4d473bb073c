import { aSnapshot, aWeather, NOW } from '@/testing/builders';

const SMOKY = { locationId: 'paradise', time: NOW, aqi: 150, dominant: 'pm25', outlook: [], sample: false };

const weatherWith = (air, sky = {}, provider = 'nws') =>
  aWeather({ air: air && { ...SMOKY, ...air }, snapshot: aSnapshot({ provider, vary: () => sky }) });

test.each([
  ['AQI 100', { aqi: 100 }, {}, 'mostlyClear'],
  ['AQI 101', { aqi: 101 }, {}, 'hazy'],
  ['29 % cloud', {}, { cloudPct: 29 }, 'hazy'],
  ['30 % cloud', {}, { cloudPct: 30 }, 'mostlyClear'],
  ['unknown cloud', {}, { cloudPct: null }, 'mostlyClear'],
  ['ozone dominant', { dominant: 'o3' }, {}, 'mostlyClear'],
  ['a 15 % chance of rain', {}, { condition: 'rain', precipPct: 15 }, 'rain'],
  ['a 14 % chance of rain', {}, { condition: 'rain', precipPct: 14 }, 'hazy'],
  ['fog', {}, { condition: 'fog' }, 'fog'],
  ["the agency's smoke and no AQI", null, { smoke: true }, 'hazy'],
])('with %s', (_, air, sky, condition) => {
  const { current, hours } = weatherWith(air, sky);
  expect([current.condition, hours[0].condition]).toEqual([condition, condition]);
});

test("the AQI covers four hours, and later ones take their day's outlook", () => {
  const { hours } = weatherWith({ outlook: [{ date: '2026-08-13', aqiMax: 101 }] });
  expect([3, 4, 10, 11].map((index) => hours[index].condition === 'hazy')).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('a sample AQI makes only a sample forecast hazy', () => {
  expect(weatherWith({ sample: true }).current.condition).toBe('mostlyClear');
  expect(weatherWith({ sample: true }, {}, 'sample').current.condition).toBe('hazy');
});
