import { type AlertCheck, alertCheckSchema, completeCheck, partialCheck } from '@/domain/alertCheck';
import { isOlderThan, MINUTE } from '@/domain/time';
import { alertSourceFor } from '@/sources/choice';
import { NoCoverageError } from '@/sources/types';

import { createPlaceCache } from './placeCache';

// The timer ticks each minute, so this makes it every fifth tick.
const RECHECK_AFTER = 4.5 * MINUTE;

export const alertChecks = createPlaceCache<AlertCheck>({
  prefix: 'alerts/',
  schema: alertCheckSchema,
  // A launch always checks, which also shows at once whether the network is there.
  isDue: ({ data, attemptedAt }, trigger, now) =>
    trigger !== 'timer' || attemptedAt === null || isOlderThan(data?.checkedAt, RECHECK_AFTER, now),
  async fetch(place, { now, learn, held, keep }) {
    const source = await alertSourceFor(place)?.();
    if (!source) throw new NoCoverageError();
    const listed = await source.alerts(place, {
      now,
      learn,
      found(alerts, replaced = []) {
        if (alerts.length + replaced.length > 0) keep(partialCheck(held(), { alerts, replaced }, place, now));
      },
    });
    return completeCheck(held(), listed, place, now);
  },
});
