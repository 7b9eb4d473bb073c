import { aSnapshot, aWeather, NOW } from '@/testing/builders';

import { blankObs } from './forecast';
import { forecastSeries, isObservedOnly, observedSeries } from './series';
import { HOUR, MINUTE } from './time';

test('each forecast hour says whether it is blended or estimated', () => {
  const snapshot = aSnapshot({ vary: (hour) => (hour === 2 ? { estimated: ['rh'] } : {}) });
  const points = forecastSeries('humidity', aWeather({ snapshot, reading: { ...blankObs(NOW), rh: 12 } }));
  expect(points).toHaveLength(24);
  expect(points.slice(0, 3).map(({ origin }) => origin)).toEqual(['station', 'forecast', 'estimated']);
});

test('visibility is observed only where it is not forecast', () => {
  expect(isObservedOnly('visibility', aWeather())).toBe(true);
  expect(
    isObservedOnly('visibility', aWeather({ snapshot: aSnapshot({ vary: () => ({ visKm: 9 }) }) })),
  ).toBe(false);
});

test('an observed hour takes its last known report, and a silent one is a gap', () => {
  const report = (ago, pressureHpa) => ({ ...blankObs(NOW - ago), pressureHpa });
  const reports = [report(2 * HOUR, 1010), report(20 * MINUTE, 1011), report(MINUTE, 1012), report(0, null)];
  const values = observedSeries('pressure', reports, NOW).map(({ value }) => value);
  expect(values.slice(-3)).toEqual([1010, null, 1012]);
});
