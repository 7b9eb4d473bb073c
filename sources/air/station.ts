import { pm25Aqi } from '@/domain/air';
import type { Location } from '@/domain/location';
import type { StationPm25 } from '@/domain/station';

import type { AirQualitySource } from './types';

/** Providers' own AQI fields may use an older scale, so the index is worked out from the concentration. */
export const stationAirSource = (
  pm25For: (place: Location, now: number) => StationPm25 | null,
): AirQualitySource => ({
  airQuality(place, now) {
    const reading = pm25For(place, now);
    return (
      reading && {
        locationId: place.id,
        time: reading.time,
        aqi: pm25Aqi(reading.microgramsPerM3),
        dominant: 'pm25',
        outlook: [],
        sample: reading.sample,
        stationBasis: reading.basis,
      }
    );
  },
});
