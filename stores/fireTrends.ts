import { type FireTrends, nextTrends, trendsSchema } from '@/domain/fire/trend';
import { deriveWeather } from '@/domain/weather';

import { createPlaceCache } from './placeCache';
import { weatherInputs } from './weather';

/** Remembers today's and tomorrow's level, so that a change can be pointed out. Refresh it after the data. */
export const fireTrends = createPlaceCache<FireTrends>({
  prefix: 'trend/',
  schema: trendsSchema,
  isDue: () => true,
  async fetch(place, { now, held }) {
    if (place.sampleForecast) return [];
    // A station's gusts come and go by the minute, and are no change of forecast.
    const { days } = deriveWeather({ ...weatherInputs(place, now), reading: null });
    const risks = days.slice(0, 2).map((day) => day.fire);
    return nextTrends(held() ?? [], risks, now);
  },
});
