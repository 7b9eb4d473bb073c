import { type ForecastSnapshot, snapshotSchema } from '@/domain/forecast';
import { nextSnapshot } from '@/domain/snapshot';
import { isOlderThan, MINUTE } from '@/domain/time';
import { forecastSourceFor } from '@/sources/choice';
import { NoCoverageError } from '@/sources/types';

import { createPlaceCache, type Trigger } from './placeCache';
import { findPlace, updatePlace } from './places';

// The OS already spaces background runs 30 minutes apart; skipping one would double the wait.
const REFRESH_AFTER: Record<Trigger, number> = {
  user: 10 * MINUTE,
  timer: 30 * MINUTE,
  background: 10 * MINUTE,
};

export const forecasts = createPlaceCache<ForecastSnapshot>({
  prefix: 'forecast/',
  schema: snapshotSchema,
  isDue: ({ data }, trigger, now) => isOlderThan(data?.fetchedAt, REFRESH_AFTER[trigger], now),
  async fetch(place, context) {
    const source = await forecastSourceFor(place)?.();
    if (!source) throw new NoCoverageError();
    const forecast = await source.forecast(place, context);
    return nextSnapshot(context.held(), forecast, findPlace(place.id) ?? place, context.now);
  },
});

/** "Show sample" and "Hide sample" for a real place that has no live forecast. */
export function showSampleForecast(id: string, shown: boolean): void {
  forecasts.forget(id);
  updatePlace(id, { sampleForecast: shown });
}
