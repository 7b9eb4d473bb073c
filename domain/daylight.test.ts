import { daylightAround, minutesLeft } from './daylight';
import { localDate, timeAt } from './time';

const FAIRBANKS = { lat: 64.84, lon: -147.72, zone: 'America/Anchorage' };
const INUVIK = { lat: 68.36, lon: -133.72, zone: 'America/Inuvik' };

test('a sunset after midnight belongs to the day before until it has happened', () => {
  const [before, after] = [0.25, 2].map((hour) => timeAt('2026-06-22', hour, FAIRBANKS.zone));
  const lastNight = daylightAround(before, FAIRBANKS);
  expect(localDate(lastNight.sunrise, FAIRBANKS.zone)).toBe('2026-06-21');
  expect(Math.abs(minutesLeft(lastNight, before) - 32)).toBeLessThan(3);
  expect(daylightAround(after, FAIRBANKS).sunrise).toBeGreaterThan(after);
});

test('polar day and night have no arc', () => {
  expect(daylightAround(Date.parse('2026-06-21T20:00Z'), INUVIK)).toBe('polarDay');
  expect(daylightAround(Date.parse('2026-12-21T20:00Z'), INUVIK)).toBe('polarNight');
});
