import type { AirQuality } from '@/domain/air';
import type { Location } from '@/domain/location';
import { addDays, floorHour, localDate } from '@/domain/time';

import type { AirQualitySource } from '../air/types';

type Week = Pick<AirQuality, 'aqi' | 'dominant'> & { peaks: number[] };

const SAMPLE_PLACES: Record<Location['country'], Week> = {
  US: { aqi: 150, dominant: 'pm25', peaks: [168, 124, 88, 57, 41] },
  CA: { aqi: 34, dominant: 'pm25', peaks: [38, 46, 62, 49, 30] },
  OTHER: { aqi: 58, dominant: 'o3', peaks: [66, 74, 52, 44, 36] },
};

// Never "Good": a glance at it must not pass for an all-clear.
const REAL_PLACE: Week = { aqi: 112, dominant: 'pm25', peaks: [121, 104, 86, 72, 61] };

export const sampleAirSource: AirQualitySource = {
  airQuality(place, now) {
    if (!place.sample && !place.sampleAir) return null;
    const { aqi, dominant, peaks } = place.sample ? SAMPLE_PLACES[place.country] : REAL_PLACE;
    const today = localDate(now, place.zone);
    const outlook = peaks.map((aqiMax, days) => ({ date: addDays(today, days), aqiMax }));
    return { locationId: place.id, time: floorHour(now), aqi, dominant, outlook, sample: true };
  },
};
