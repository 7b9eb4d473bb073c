import { type FireRisk, peakHour } from './days';
import type { FireHour } from './hours';
import { levelRank } from './level';

export interface AfterPeak {
  now: FireHour;
  /** The worst hour still to come, when it is worse than the present one. */
  next: FireHour | null;
}

/** Null until the worst of today is over. `upcoming` starts with the present hour. */
export function afterPeak(today: FireRisk, upcoming: readonly FireHour[]): AfterPeak | null {
  const [now, ...later] = upcoming;
  if (!now || !today.worst || today.worst.to > now.time) return null;
  const next = peakHour(later);
  const rise =
    levelRank(next?.level) - levelRank(now.level) || (next?.model?.score ?? 0) - (now.model?.score ?? 0);
  return { now, next: rise > 0 ? next : null };
}
