import fc from 'fast-check';

import {
  addDays,
  HOUR,
  isKnownZone,
  isOlderThan,
  localDate,
  MINUTE,
  startOfDay,
  timeAt,
  wallClock,
} from './time';

const dayLength = (date, zone) => (timeAt(addDays(date, 1), 0, zone) - timeAt(date, 0, zone)) / HOUR;

test.each([
  ['2026-03-08', 'America/Denver', 23],
  ['2026-11-01', 'America/Denver', 25],
  ['2026-03-08', 'America/Phoenix', 24],
  ['2026-10-04', 'Australia/Lord_Howe', 23.5],
  // Midnight itself is skipped.
  ['2026-09-06', 'America/Santiago', 23],
])('%s in %s lasts %d hours', (date, zone, hours) => {
  expect(dayLength(date, zone)).toBe(hours);
});

test("Newfoundland's half hour", () => {
  expect(wallClock(Date.parse('2026-01-10T03:00Z'), 'America/St_Johns')).toMatchObject({
    day: 9,
    hour: 23,
    minute: 30,
  });
});

test('local dates agree with Intl, and each day starts on its own date', () => {
  const zones = [
    'America/Denver',
    'America/St_Johns',
    'America/Havana',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...zones), fc.integer({ min: 1.7e12, max: 1.9e12 }), (zone, time) => {
      const date = new Date(time).toLocaleDateString('sv', { timeZone: zone });
      expect(localDate(time, zone)).toBe(date);
      expect(localDate(startOfDay(time, zone), zone)).toBe(date);
      expect(localDate(startOfDay(time, zone) - 1, zone)).toBe(addDays(date, -1));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('zones are checked', () => {
  expect([isKnownZone('America/Denver'), isKnownZone('Mars/Olympus')]).toEqual([true, false]);
});

test('a time from the future is old, because the clock was moved back', () => {
  expect(isOlderThan(HOUR, 10 * MINUTE, HOUR + 10 * MINUTE - 1)).toBe(false);
  expect(isOlderThan(HOUR, 10 * MINUTE, HOUR + 10 * MINUTE)).toBe(true);
  expect(isOlderThan(2 * HOUR, 10 * MINUTE, HOUR)).toBe(true);
});
