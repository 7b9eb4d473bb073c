import type { Forecast } from '@/domain/forecast';
import { distanceKm } from '@/domain/geo';
import type { Location } from '@/domain/location';

import type { City } from './city';
import { deriveHours } from './hours';
import { datePeriods, toDays } from './periods';

export function toForecast(city: City, place: Pick<Location, 'lat' | 'lon' | 'zone'>, now: number): Forecast {
  const { site, issuedAt, current } = city;
  // Half-days cannot be dated without the issue time.
  const periods = issuedAt === null ? [] : datePeriods(city.halfDays, issuedAt, place.zone);
  const hourly = deriveHours(city, periods, place, now);
  if (issuedAt === null || hourly.every(({ tempC }) => tempC === null))
    throw new Error('The city file holds no forecast');
  return {
    provider: 'eccc',
    source: 'official',
    issuedAt,
    site: site && { name: site.name, km: distanceKm(place, site) },
    current,
    hourly,
    daily: toDays(periods),
  };
}
