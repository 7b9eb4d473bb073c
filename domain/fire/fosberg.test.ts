import { fromFahrenheit, MS_PER } from '../units';
import { fosbergIndex } from './fosberg';

const at = (tempF, rh, mph) => fosbergIndex({ tempC: fromFahrenheit(tempF), rh, windMs: mph * MS_PER.mph });

test('bone-dry air at 30 mph is the top of the scale, and more wind stays there', () => {
  expect(at(90, 0, 30)).toBeCloseTo(100, 0);
  expect(at(90, 0, 60)).toBe(100);
});

test.each([
  [90, 5, 20, 61.7],
  [80, 20, 15, 37.3],
  [60, 80, 10, 9.5],
])('%d °F, %d % and %d mph give %d', (tempF, rh, mph, index) => {
  expect(at(tempF, rh, mph)).toBeCloseTo(index, 0);
});

test('it is unknown without wind, and never negative in freezing fog', () => {
  expect(fosbergIndex({ tempC: 30, rh: 10, windMs: null })).toBeNull();
  expect(at(-60, 100, 20)).toBe(0);
});
