import * as z from 'zod/mini';

import type { FireRisk } from './days';
import { FIRE_LEVELS } from './level';

const seen = z.object({ level: z.enum(FIRE_LEVELS), at: z.number() });

/** For today and tomorrow: the level last seen, and the different one seen before it. */
export const trendsSchema = z.array(z.object({ date: z.string(), latest: seen, before: z.nullable(seen) }));
export type FireTrends = z.infer<typeof trendsSchema>;

export function nextTrends(trends: FireTrends, days: readonly FireRisk[], now: number): FireTrends {
  return days.flatMap(({ date, maxLevel }) => {
    const trend = trends.find((entry) => entry.date === date);
    if (!maxLevel) return trend ?? [];
    const before = trend?.latest.level === maxLevel ? trend.before : trend?.latest;
    return { date, latest: { level: maxLevel, at: now }, before: before ?? null };
  });
}

/** What the day's level was before a refresh changed it to what is shown now. */
export function levelBefore(trends: FireTrends, { date, maxLevel }: FireRisk): z.infer<typeof seen> | null {
  const trend = trends.find((entry) => entry.date === date);
  return trend?.latest.level === maxLevel ? trend.before : null;
}
