import * as z from 'zod/mini';

import { type Alert, alertSchema, hazardEnd, uniqueAlerts } from './alerts';
import { officialLevel } from './fire/official';
import type { Location } from './location';
import { ceilHour, floorHour, startOfDay } from './time';

export const alertCheckSchema = z.object({
  locationId: z.string(),
  /** The last complete check; null when only part of one has answered. */
  checkedAt: z.nullable(z.number()),
  alerts: z.array(alertSchema),
  /** Fire alerts no longer listed, which still set today's elapsed hours. */
  elapsed: z.array(alertSchema),
});
export type AlertCheck = z.infer<typeof alertCheckSchema>;

function elapsedPart(gone: Alert, lastCheck: number | null, listed: readonly Alert[], now: number): Alert[] {
  if (hazardEnd(gone) <= now) return [gone];
  // Withdrawn early. Unless a reissue carries it on, it is known to have run only until the last check.
  const carriedOn = listed.some((alert) => alert.event === gone.event && alert.effective <= now);
  const expires = Math.min(floorHour(now), carriedOn ? now : ceilHour(lastCheck ?? 0));
  return gone.effective < expires ? [{ ...gone, expires }] : [];
}

function elapsedAfter(
  previous: AlertCheck | null,
  listed: readonly Alert[],
  place: Location,
  now: number,
): Alert[] {
  const isGone = (alert: Alert): boolean => !listed.some(({ id }) => id === alert.id);
  return [...(previous?.elapsed ?? []), ...(previous?.alerts ?? [])]
    .filter((alert) => officialLevel(alert) !== null && isGone(alert))
    .flatMap((alert) => elapsedPart(alert, previous?.checkedAt ?? null, listed, now))
    .filter((alert) => hazardEnd(alert) > startOfDay(now, place.zone));
}

export const completeCheck = (
  previous: AlertCheck | null,
  listed: Alert[],
  place: Location,
  now: number,
): AlertCheck => ({
  locationId: place.id,
  checkedAt: now,
  alerts: listed,
  elapsed: elapsedAfter(previous, listed, place, now),
});

export interface PartialAnswer {
  alerts: Alert[];
  /** The ids of messages that the answer updates or cancels. */
  replaced: string[];
}

/** Part of an answer can add or replace alerts, but cannot show that any other has ended. */
export function partialCheck(
  previous: AlertCheck | null,
  answer: PartialAnswer,
  place: Location,
  now: number,
): AlertCheck {
  const held = previous?.alerts.filter(({ id }) => !answer.replaced.includes(id)) ?? [];
  // A fallback feed may know only the title of an alert that is already here, and an earlier end.
  const merged = answer.alerts.map((alert) => {
    const same = held.find(({ id }) => id === alert.id);
    return same
      ? {
          ...same,
          severity: alert.severity,
          expires: (hazardEnd(alert) > hazardEnd(same) ? alert : same).expires,
        }
      : alert;
  });
  const alerts = uniqueAlerts([...held, ...merged]);
  return {
    locationId: place.id,
    checkedAt: previous?.checkedAt ?? null,
    alerts,
    elapsed: elapsedAfter(previous, alerts, place, now),
  };
}
