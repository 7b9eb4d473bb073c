import type { AlertCheck } from './alertCheck';
import { isRecentObservation } from './current';
import { highest } from './numbers';
import { isStale, STALE_AFTER } from './snapshot';
import { addDays, DAY, floorHour, HOUR, isOlderThan, localDate, timeAt } from './time';
import type { WeatherInputs } from './weather';

/** Keeps the snapshot within the 64 KB that a watch is sure to accept. */
const MAX_MOMENTS = 36;

export const isCheckOld = (check: AlertCheck | null, now: number): boolean =>
  isOlderThan(check?.checkedAt, STALE_AFTER, now);

/** Each of these turns once as data ages. Asking the rules themselves saves repeating their limits. */
const AGEING: ((inputs: WeatherInputs) => boolean)[] = [
  ({ snapshot, now }) => snapshot !== null && isStale(snapshot, now),
  ({ snapshot, now }) => !snapshot?.current || !isRecentObservation(snapshot.current, now),
  ({ alertCheck, now }) => isCheckOld(alertCheck, now),
  ({ reading }) => reading === null,
  ({ air }) => air === null,
];

/** The first millisecond at which `test` no longer gives what it gives at `from`; `to` if there is none. */
function turningPoint(test: (time: number) => boolean, from: number, to: number): number {
  const initial = test(from);
  if (test(to) === initial) return to;
  let [before, after] = [from, to];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (test(middle) === initial) before = middle;
    else after = middle;
  }
  return after;
}

export interface GlanceMoments {
  /** Now, then each time at which what is shown can change. */
  times: number[];
  /** When the timeline runs out; null when there is no data to grow old. */
  end: number | null;
}

export function glanceMoments(inputsAt: (time: number) => WeatherInputs, now: number): GlanceMoments {
  const { place, snapshot, alertCheck } = inputsAt(now);
  if (!snapshot && !alertCheck) return { times: [now], end: null };

  // Counted from the data, so that time passing never calls for a new snapshot.
  const newest = highest([snapshot?.fetchedAt ?? null, alertCheck?.checkedAt ?? null]) ?? now;
  const end = floorHour(Math.min(newest, now)) + DAY;
  const moments = new Set([
    now,
    ...Array.from({ length: DAY / HOUR }, (_, hour) => end - hour * HOUR),
    timeAt(addDays(localDate(now, place.zone), 1), 0, place.zone),
    ...(alertCheck?.alerts ?? []).flatMap(({ effective, expires }) => [effective, expires ?? end]),
    ...AGEING.map((hasAged) => turningPoint((time) => hasAged(inputsAt(time)), now, end)),
  ]);
  const times = [...moments].filter((time) => time >= now && time < end).sort((a, b) => a - b);
  return { times: times.slice(0, MAX_MOMENTS), end: times[MAX_MOMENTS] ?? Math.max(end, now) };
}
