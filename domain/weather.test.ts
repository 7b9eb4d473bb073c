import { aPlace, aSnapshot, aWeather, NOW } from '@/testing/builders';

import { blankObs } from './forecast';
import { nextSnapshot } from './snapshot';
import { DAY, floorHour, HOUR, MINUTE } from './time';

const observed = (minutesAgo, values) => ({ ...blankObs(NOW - minutesAgo * MINUTE), tempC: 31, ...values });
const currentWith = (current, vary) => aWeather({ snapshot: aSnapshot({ current, vary }) }).current;

describe('current conditions', () => {
  test('come from a recent observation, with its gaps filled from the forecast and marked', () => {
    expect(currentWith(observed(89))).toMatchObject({
      tempC: 31,
      rh: 50,
      origins: { tempC: 'observed', rh: 'forecast' },
    });
  });

  test('come from the forecast hour once the observation is old', () => {
    expect(currentWith(observed(90))).toMatchObject({ tempC: 20, origins: { tempC: 'forecast' } });
  });

  test('read Hazy when the agency forecasts smoke for this hour, unless rain is seen', () => {
    const smoky = () => ({ condition: 'hazy', cloudPct: null });
    expect(
      ['clear', 'rain'].map((condition) => currentWith(observed(5, { condition }), smoky).condition),
    ).toEqual(['hazy', 'rain']);
  });

  test('have no gust when the observed wind has none', () => {
    expect(currentWith(observed(5, { windMs: 3 }), () => ({ gustMs: 11.1 })).gustMs).toBeNull();
  });
});

test('stale after 3 hours, or when the issue is old', () => {
  const isStale = (snapshot) => aWeather({ snapshot: aSnapshot(snapshot) }).stale;
  expect(isStale({ fetchedAt: NOW - 3 * HOUR + 1 })).toBe(false);
  expect(isStale({ fetchedAt: NOW - 3 * HOUR })).toBe(true);
  expect(isStale({ issuedAt: NOW - 2 * DAY })).toBe(true);
});

test('hours are picked by the clock, and past the forecast nothing is invented', () => {
  const snapshot = aSnapshot({ vary: (hours) => ({ tempC: hours / 10 }) });
  expect(aWeather({ snapshot, now: NOW + 2 * DAY }).hours[0]).toMatchObject({
    time: floorHour(NOW) + 2 * DAY,
    tempC: 4.8,
  });
  const late = aWeather({ snapshot, now: NOW + 10 * DAY });
  expect(late).toMatchObject({
    stale: true,
    current: { tempC: null },
    today: { hiC: null, fire: { maxLevel: null } },
  });
});

describe('a new snapshot', () => {
  const day = (hiC) => [{ date: '2026-08-12', hiC, loC: 12, precipPct: 0, condition: null, wording: null }];
  const earlier = aSnapshot({
    vary: (hours) => ({ '-5': { rh: 5, windMs: 12 }, '-20': { precipMm: 1 } })[hours],
    daily: day(33),
    readings: [observed(25 * 60), observed(60)],
  });
  const forecast = {
    ...aSnapshot({ daily: day(null), current: observed(5) }),
    hourly: aSnapshot().hourly.slice(48),
  };

  test("keeps today's elapsed hours, earlier rain, today's high and a day of readings", () => {
    const snapshot = nextSnapshot(earlier, forecast, aPlace(), NOW);
    const { today, hours } = aWeather({ snapshot });
    expect(today).toMatchObject({ hiC: 33, fire: { maxLevel: 'Critical', partial: null } });
    expect(hours[0].fire).toMatchObject({ inputs: { rainMm: 1 }, rainHoursKnown: 24 });
    expect(snapshot.readings.map(({ time }) => (NOW - time) / MINUTE)).toEqual([60, 5]);
    expect(snapshot.hourly[0].time).toBe(Date.parse('2026-08-11T07:00Z'));
  });

  test('keeps the wind stated earlier for the hour under way', () => {
    const borrowed = aSnapshot({ vary: () => ({ estimated: ['windMs'] }) });
    const { hours } = aWeather({
      snapshot: nextSnapshot(aSnapshot({ vary: () => ({ gustMs: 14 }) }), borrowed, aPlace(), NOW),
    });
    expect(hours.slice(0, 2).map((hour) => hour.gustMs)).toEqual([14, null]);
  });

  test('keeps nothing of a sample', () => {
    expect(nextSnapshot({ ...earlier, provider: 'sample' }, forecast, aPlace(), NOW).hourly).toEqual(
      forecast.hourly,
    );
  });
});
