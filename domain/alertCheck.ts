import * as z from 'zod/mini';

import { type Alert, alertSchema, hazardEnd, uniqueAlerts } from './alerts';
import { officialLevel } from './fire/official';
import type { Location } from './location';
import { floorHour, startOfDay } from './time';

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
  // Withdrawn early. Unless it was seen in force or was reissued, it may never have started.
  const ran = gone.effective <= (lastCheck ?? 0) || listed.some((alert) => alert.event === gone.event);
  return ran && gone.effective < floorHour(now) ? [{ ...gone, expires: floorHour(now) }] : [];
}

export function completeCheck(
  previous: AlertCheck | null,
  listed: Alert[],
  place: Location,
  now: number,
): AlertCheck {
  const isGone = (alert: Alert): boolean => !listed.some(({ id }) => id === alert.id);
  const elapsed = [...(previous?.elapsed ?? []), ...(previous?.alerts ?? [])]
    .filter((alert) => officialLevel(alert) !== null && isGone(alert))
    .flatMap((alert) => elapsedPart(alert, previous?.checkedAt ?? null, listed, now))
    .filter((alert) => hazardEnd(alert) > startOfDay(now, place.zone));
  return { locationId: place.id, checkedAt: now, alerts: listed, elapsed };
}

/** Part of an answer can add alerts, but cannot show that any has ended. */
export function partialCheck(previous: AlertCheck | null, found: Alert[], place: Location): AlertCheck {
  const held = previous?.alerts ?? [];
  // A fallback feed may give only the title of an alert whose text is already here.
  const withText = (alert: Alert): Alert => ({
    ...alert,
    description: alert.description ?? held.find(({ id }) => id === alert.id)?.description ?? null,
  });
  return {
    locationId: place.id,
    checkedAt: previous?.checkedAt ?? null,
    alerts: uniqueAlerts([...held, ...found.map(withText)]),
    elapsed: previous?.elapsed ?? [],
  };
}
