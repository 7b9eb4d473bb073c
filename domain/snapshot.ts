import type { Forecast, ForecastSnapshot } from './forecast';
import type { Location } from './location';
import { DAY, HOUR, isOlderThan, localDate, startOfDay } from './time';

export const STALE_AFTER = 3 * HOUR;

/** Both agencies issue at least twice a day, but can go on serving an old forecast. */
const ISSUE_STALE_AFTER = DAY;

export const isOldIssue = ({ issuedAt }: ForecastSnapshot, now: number): boolean =>
  issuedAt !== null && now - issuedAt > ISSUE_STALE_AFTER;

export const isStale = (snapshot: ForecastSnapshot, now: number): boolean =>
  isOlderThan(snapshot.fetchedAt, STALE_AFTER, now) || isOldIssue(snapshot, now);

/**
 * A new forecast, plus what agencies drop but the app still needs: today's elapsed hours, the 24 hours
 * of rain before them, today's high, and a day of observations.
 */
export function nextSnapshot(
  previous: ForecastSnapshot | null,
  forecast: Forecast,
  place: Location,
  now: number,
): ForecastSnapshot {
  const earlier =
    previous?.provider === forecast.provider && previous.provider !== 'sample' ? previous : null;
  const keepFrom = startOfDay(now, place.zone) - DAY;
  const firstNew = Math.min(forecast.hourly[0]?.time ?? now, now);
  const elapsed = earlier?.hourly.filter((hour) => hour.time < firstNew) ?? [];

  const today = localDate(now, place.zone);
  const earlierHigh = earlier?.daily.find((day) => day.date === today)?.hiC ?? null;

  const { current } = forecast;
  const readings = (earlier?.readings ?? []).filter(
    ({ time }) => time > now - DAY && (!current || time < current.time),
  );

  return {
    ...forecast,
    locationId: place.id,
    fetchedAt: now,
    hourly: [...elapsed, ...forecast.hourly].filter((hour) => hour.time >= keepFrom),
    daily: forecast.daily.map((day) => (day.date === today ? { ...day, hiC: day.hiC ?? earlierHigh } : day)),
    readings: current ? [...readings, current] : readings,
  };
}
