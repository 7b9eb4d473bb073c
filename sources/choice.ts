import type { Country, Location } from '@/domain/location';

import { nwsSource } from './nws';
import type { AlertSource, ForecastSource } from './types';

type Agency = ForecastSource & AlertSource;

const sampleSource = async (): Promise<Agency> => (await import('./sample')).sampleSource;

// Sources that few places need are loaded on first use, to keep start-up short.
const AGENCIES: Partial<Record<Country, () => Promise<Agency>>> = {
  US: async () => nwsSource,
  CA: async () => (await import('./eccc')).ecccSource,
};

/** How to load the place's source, or nothing where it has none. */
export const forecastSourceFor = (place: Location): (() => Promise<ForecastSource>) | undefined =>
  place.sample || place.sampleForecast ? sampleSource : AGENCIES[place.country];

export function alertSourceFor(place: Location): (() => Promise<AlertSource>) | undefined {
  return place.sample && place.country !== 'OTHER' ? sampleSource : AGENCIES[place.country];
}
