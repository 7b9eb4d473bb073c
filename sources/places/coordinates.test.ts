import fc from 'fast-check';

import { formatCoordinates } from '@/locales/places';

import { parseCoordinates } from './coordinates';

test.each([
  '39.7597, -121.6219',
  ' 39.759712 -121.621934\n',
  '39.7597,-121.6219',
  '(39.7597; −121.6219)',
  '39.7597\t-121.6219',
  '39.7597N 121.6219W',
  'n39.7597 w121.6219',
  '39.7597° N, 121.6219° W',
  '121.6219 W 39.7597 N',
  '39.7597 north, 121.6219 west',
  'Lat: 39.7597, Long: -121.6219',
  'geo:39.7597,-121.6219',
  '39,7597 -121,6219',
  '39,7597; -121,6219',
  '39,7597, -121,6219',
  '39,7597,-121,6219',
  `39°45'35"N 121°37'19"W`,
  '39°45′35″N, 121°37′19″W',
  '39 45 35 N 121 37 19 W',
  '39 45 35, -121 37 19',
  `N 39° 45.583' W 121° 37.316'`,
])('%j is Paradise', (typed) => {
  expect(parseCoordinates(typed)).toEqual({ lat: 39.7597, lon: -121.6219 });
});

test('decimal commas are not taken for minutes, and a sign applies to a zero degree', () => {
  expect(parseCoordinates('45,10 12,30')).toEqual({ lat: 45.1, lon: 12.3 });
  expect(parseCoordinates(`-0°30' -0°15'`)).toEqual({ lat: -0.5, lon: -0.25 });
});

test.each([
  ['39.76', 'incomplete'],
  ['39,76', 'incomplete'],
  ['95969', 'incomplete'],
  ['39 N 40 S', 'incomplete'],
  ['-39.76 N, 121.62 W', 'incomplete'],
  ['1 '.repeat(50_000), 'incomplete'],
  ['39,5,121', 'ambiguous'],
  ['-121.62, 39.76', 'swapped'],
  ['91 N, 20 E', 'latitude'],
  ['39.76, -181', 'longitude'],
  [`39°61' N 121°37' W`, 'minutes'],
  ['100 Mile House', null],
  ['news', null],
])('%#: the answer is the problem', (typed, problem) => {
  expect(parseCoordinates(typed)).toBe(problem);
});

test('what the app prints, it reads back', () => {
  const angle = (limit) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((steps) => steps / 1e4);
  fc.assert(
    fc.property(fc.record({ lat: angle(90), lon: angle(180) }), (point) => {
      expect(parseCoordinates(formatCoordinates(point))).toEqual(point);
    }),
    { seed: 1 },
  );
});

test('any text gives a point on Earth or none', () => {
  const unit = fc.constantFrom(...`0123456789012345   ..,,;-+°'"NSEW`);
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 14 }), (typed) => {
      const { lat = 0, lon = 0 } = parseCoordinates(typed) ?? {};
      return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    }),
    { seed: 1, numRuns: 3000 },
  );
});
