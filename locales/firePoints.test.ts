import fc from 'fast-check';

import { rateHours } from '@/domain/fire/hours';
import { HOUR } from '@/domain/time';
import { anHour } from '@/testing/builders';

import { pointsRows } from './firePoints';

const US = { tempUnit: 'F', windUnit: 'mph', pressureUnit: 'inHg' };
const rated = (values, precipMm = 0) => rateHours([anHour(0, { precipMm }), anHour(HOUR, values)], [])[1];

test('a value next to a limit is not rounded across it', () => {
  expect(pointsRows(rated({ rh: 14.97, windMs: 10.99, tempC: 31.9 }), US).slice(0, 3)).toEqual([
    { name: 'Humidity 14.9%', reason: 'under 15%', points: 3 },
    { name: 'Wind 24.5 mph', reason: '17.9 mph or more', points: 2 },
    { name: 'Temperature 89°', reason: '80.6° or more', points: 1 },
  ]);
});

test('past rain says when it is unknown or known in part', () => {
  expect(pointsRows(rated({}, null), US)[4]).toMatchObject({ reason: 'not known', points: null });
  expect(pointsRows(rated({}), US)[4].reason).toContain('only 1 of the 24 hours known');
});

test('the rows always add up to the score, also at the floor', () => {
  const upTo = (max) => fc.double({ min: 0, max, noNaN: true });
  const values = fc.record({
    rh: fc.integer({ min: 0, max: 60 }),
    tempC: fc.integer({ min: 15, max: 40 }),
    windMs: fc.option(upTo(20)),
    haines: fc.option(fc.integer({ min: 2, max: 6 })),
  });
  fc.assert(
    fc.property(values, fc.constantFrom(null, 0, 5), (hourValues, rain) => {
      const hour = rated(hourValues, rain);
      expect(pointsRows(hour, US).reduce((sum, { points }) => sum + (points ?? 0), 0)).toBe(hour.model.score);
    }),
    { seed: 3 },
  );
});
