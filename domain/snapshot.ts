import type { Forecast, ForecastSnapshot, HourPoint } from './forecast';
import type { Location } from './location';
import { highest } from './numbers';
import { DAY, HOUR, isOlderThan, localDate, startOfDay } from './time';

export const STALE_AFTER = 3 * HOUR;

/** Both agencies issue at least twice a day, but can go on serving an old forecast. */
const ISSUE_STALE_AFTER = DAY;

export const isOldIssue = ({ issuedAt }: ForecastSnapshot, now: number): boolean =>
  issuedAt !== null && now - issuedAt > ISSUE_STALE_AFTER;

export const isStale = (snapshot: ForecastSnapshot, now: number): boolean =>
  isOlderThan(snapshot.fetchedAt, STALE_AFTER, now) || isOldIssue(snapshot, now);

const LOST_WITH_THE_GRID = ['gustMs', 'rh', 'precipMm', 'haines', 'cloudPct'] as const;

/** A poorer answer for an hour must not lower its fire level. */
function keepingWhatWasKnown(hour: HourPoint, before: HourPoint | undefined, now: number): HourPoint {
  if (!before) return hour;
  if (hour.standIn) {
    const kept = { ...hour };
    for (const field of LOST_WITH_THE_GRID) kept[field] ??= before[field];
    return kept;
  }
  // Canada's feed drops the hour under way, whose wind is then only borrowed from the next.
  if (hour.time > now || !hour.estimated.includes('windMs')) return hour;
  return {
    ...hour,
    windMs: highest([hour.windMs, before.windMs]),
    gustMs: highest([hour.gustMs, before.gustMs]),
  };
}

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
  const earlierHours = new Map(earlier?.hourly.map((hour) => [hour.time, hour]));
  const renewed = forecast.hourly.map((hour) => keepingWhatWasKnown(hour, earlierHours.get(hour.time), now));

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
    hourly: [...elapsed, ...renewed].filter((hour) => hour.time >= keepFrom),
    daily: forecast.daily.map((day) => (day.date === today ? { ...day, hiC: day.hiC ?? earlierHigh } : day)),
    readings: current ? [...readings, current] : readings,
  };
}
