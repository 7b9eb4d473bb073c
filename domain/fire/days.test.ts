import fc from 'fast-check';

import { anAlert, aPlace, aSnapshot, aWeather, NOW } from '@/testing/builders';

import { floorHour, HOUR } from '../time';
import { levelRank } from './level';

const at = (hours) => floorHour(NOW) + hours * HOUR;
const weatherWith = (vary, rest) => aWeather({ snapshot: aSnapshot({ vary }), ...rest });

test('rain counts from 24 hours before to 1 hour before', () => {
  const { hours } = weatherWith((hour) => hour === 1 && { precipMm: 2 });
  const damped = hours.filter(({ fire }) => fire.model.points.rain < 0).map(({ time }) => time);
  expect([damped[0], damped.at(-1), damped.length]).toEqual([at(2), at(25), 24]);
});

test('2 mm shared over six hours still counts', () => {
  const { hours } = weatherWith((hour) => hour >= -6 && hour < 0 && { precipMm: 2 / 6 });
  expect(hours[0].fire.model.points.rain).toBe(-2);
});

test('unknown rain is unknown, not dry', () => {
  const { hours } = weatherWith((hour) => hour < 0 && { precipMm: null });
  expect(hours[0].fire).toMatchObject({ inputs: { rainMm: null }, rainHoursKnown: 0 });
  expect(hours[3].fire).toMatchObject({ inputs: { rainMm: 0 }, rainHoursKnown: 3 });
});

test('ties go to the highest score, then the earliest hour; drivers are the extremes of the day', () => {
  const hours = { 1: { rh: 20 }, 2: { rh: 20, windMs: 5 }, 3: { rh: 10 }, 6: { gustMs: 7 } };
  expect(weatherWith((hour) => hours[hour]).today.fire).toMatchObject({
    maxLevel: 'Moderate',
    peak: { time: at(2) },
    worst: { from: at(1), to: at(4) },
    drivers: { minRh: 10, maxWindMs: 7, gusting: true, haines: null },
  });
});

test('missing daytime wind is flagged; missing night wind is not', () => {
  expect(weatherWith((hour) => hour === 1 && { windMs: null }).today.fire.windMissing).toBe(true);
  expect(weatherWith((hour) => hour === 9 && { windMs: null }).today.fire.windMissing).toBe(false);
});

test('a lull does not end the danger window while hours as bad are still to come', () => {
  const { fire } = weatherWith(
    (hour) => hour >= -3 && hour < 6 && hour !== 0 && { rh: 12, windMs: 12 },
  ).today;
  expect([fire.peak.time, fire.worst]).toEqual([at(-3), { from: at(1), to: at(6) }]);
});

test('a day with only night hours is a lower bound', () => {
  expect(weatherWith((hour) => hour < 7 && { rh: null }).today.fire.windMissing).toBe(true);
});

test('a day covered in part says which part', () => {
  expect(weatherWith((hour) => hour < -2 && { rh: null }).today.fire.partial).toEqual({
    from: at(-2),
    to: at(11),
  });
  expect(weatherWith(() => ({})).today.fire.partial).toBeNull();
});

test.each([
  ['2026-03-07T20:00Z', 23],
  ['2026-10-31T20:00Z', 25],
])('from %s, tomorrow in Denver has %d hours, and its last one counts', (iso, length) => {
  const now = Date.parse(iso);
  const place = aPlace({ zone: 'America/Denver' });
  const last = aWeather({ now, place }).days[1].hours.at(-1).time;
  const { days } = aWeather({
    now,
    place,
    snapshot: aSnapshot({ now, vary: (_, time) => time === last && { rh: 10 } }),
  });
  expect(days[1].hours).toHaveLength(length);
  expect(days.slice(0, 3).map((day) => day.fire.maxLevel)).toEqual(['Low', 'Moderate', 'Low']);
});

test("a chip is the maximum of its day's hours, in any zone and across clock changes", () => {
  const zones = [
    'America/Denver',
    'America/St_Johns',
    'Pacific/Guam',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Europe/Lisbon',
  ];
  const weeks = ['2026-03-05', '2026-03-26', '2026-04-02', '2026-10-01', '2026-10-22', '2026-10-29'].map(
    Date.parse,
  );
  const hour = fc.integer({ min: 0, max: 170 });
  const spike = fc.record({
    hour,
    rh: fc.option(fc.nat(60)),
    windMs: fc.option(fc.nat(14)),
    tempC: fc.nat(40),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.constantFrom(...weeks),
      fc.nat(2880),
      fc.array(spike, { minLength: 8 }),
      hour,
      (zone, week, minutes, spikes, onset) => {
        const now = week + minutes * 60_000;
        const snapshot = aSnapshot({
          now,
          vary: (hours) => spikes.find((candidate) => candidate.hour === hours),
        });
        const alerts = [anAlert({ effective: now + onset * HOUR, expires: now + (onset + 5) * HOUR })];
        const { days } = aWeather({ now, snapshot, alerts, place: aPlace({ zone }) });
        const dateOf = new Intl.DateTimeFormat('sv', { timeZone: zone }).format;
        for (const day of days) {
          const expected = snapshot.hourly
            .filter(({ time }) => dateOf(time) === day.date)
            .map(({ time }) => time);
          expect(day.hours.map(({ time }) => time)).toEqual(expected);
          expect(levelRank(day.fire.maxLevel)).toBe(
            Math.max(...day.hours.map(({ fire }) => levelRank(fire.level))),
          );
        }
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});
