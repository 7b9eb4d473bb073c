import fc from 'fast-check';

import { levelOfScore } from './level';
import { scoreFire } from './score';

const mild = { tempC: 20, rh: 50, windMs: 2, haines: null, rainMm: 0 };

test.each([
  ['rh', 'humidity', [35, 0], [34.99, 1]],
  ['rh', 'humidity', [25, 1], [24.99, 2]],
  ['rh', 'humidity', [15, 2], [14.99, 3]],
  ['windMs', 'wind', [4.99, 0], [5, 1]],
  ['windMs', 'wind', [7.99, 1], [8, 2]],
  ['windMs', 'wind', [10.99, 2], [11, 3]],
  ['windMs', 'wind', [39.5 / 3.6, 2], [39.6 / 3.6, 3]],
  ['tempC', 'temperature', [26.99, 0], [27, 1]],
  ['tempC', 'temperature', [31.99, 1], [32, 2]],
  ['haines', 'haines', [4, 0], [5, 1]],
  ['haines', 'haines', [5, 1], [6, 2]],
  ['rainMm', 'rain', [1.99, 0], [2, -2]],
])('%s gives %s points %j and %j', (input, driver, ...sides) => {
  for (const [value, points] of sides)
    expect(scoreFire({ ...mild, [input]: value }).points[driver]).toBe(points);
});

test('bands', () => {
  expect(Array.from({ length: 11 }, (_, score) => levelOfScore(score)).join(' ')).toBe(
    'Low Low Moderate Moderate Elevated Elevated Critical Critical Extreme Extreme Extreme',
  );
});

test('RH 12, 9 m/s and 33 °C is Critical, 3 + 2 + 2', () => {
  expect(scoreFire({ ...mild, rh: 12, windMs: 9, tempC: 33 })).toMatchObject({ score: 7, level: 'Critical' });
});

test('rain cannot take the score below 0', () => {
  expect(scoreFire({ ...mild, rainMm: 10 }).score).toBe(0);
});

test('without humidity or temperature there is no level', () => {
  expect([scoreFire({ ...mild, rh: null }), scoreFire({ ...mild, tempC: null })]).toEqual([null, null]);
});

test('drier, windier or hotter never lowers a score', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const inputs = fc.record({
    tempC: between(-30, 50),
    rh: between(0, 100),
    windMs: between(0, 30),
    haines: fc.option(fc.integer({ min: 2, max: 6 })),
    rainMm: fc.option(between(0, 5)),
  });
  fc.assert(
    fc.property(inputs, between(0, 30), (base, step) => {
      for (const change of [
        { rh: base.rh - step },
        { windMs: base.windMs + step },
        { tempC: base.tempC + step },
      ]) {
        expect(scoreFire({ ...base, ...change }).score).toBeGreaterThanOrEqual(scoreFire(base).score);
      }
    }),
    { seed: 2, numRuns: 500 },
  );
});
