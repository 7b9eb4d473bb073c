import { aSnapshot, aWeather, NOW } from '@/testing/builders';

import { floorHour, HOUR } from '../time';
import { fireSpan } from './span';

const opensIn = (humidities, date) => {
  const snapshot = aSnapshot({ vary: (hour) => ({ rh: humidities[hour] ?? 50 }) });
  return (fireSpan(aWeather({ snapshot }), date).peakTime - floorHour(NOW)) / HOUR;
};

test('it opens on today’s peak while that is to come, and then on the peak of the 48 hours', () => {
  expect(opensIn({ 2: 20, 26: 10 })).toBe(2);
  expect(opensIn({ [-2]: 10, 2: 30, 26: 20 })).toBe(26);
});

test('a day opens on its own peak, and any other date on the next 48 hours', () => {
  expect(opensIn({ 2: 10, 26: 20 }, '2026-08-13')).toBe(26);
  for (const date of ['2026-08-11', 'soon', ['a']]) expect(opensIn({ 2: 10, 26: 20 }, date)).toBe(2);
});
