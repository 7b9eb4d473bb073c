import { hasStatus } from '@/device/httpTypes';
import { type Coordinates, distanceKm, radians, roundCoordinate } from '@/domain/geo';
import type { Location } from '@/domain/location';
import { clamp } from '@/domain/numbers';

import { NoCoverageError, type SourceContext } from '../types';
import { getCollection } from './api';
import type { City } from './city';
import { type JsonCity, parseCityJson, parseCityList } from './cityJson';
import { nearest } from './sites';

const ITEMS = 'citypageweather-realtime/items';
const KM_PER_DEGREE = 111;

/** Each site in an answer comes with its whole forecast, so the search starts small. */
const SEARCH_KM = [20, 60, 180, 540];

const isSiteId = (id: string | null): id is string => /^[a-z]{2}-\w+$/.test(id ?? '');

async function nearestInBox(place: Coordinates, km: number): Promise<{ city: JsonCity; km: number } | null> {
  const north = km / KM_PER_DEGREE;
  const east = north / Math.cos(radians(place.lat));
  const box = [-1, 1]
    .flatMap((side) => [clamp(place.lon + side * east, -180, 180), clamp(place.lat + side * north, -90, 90)])
    .map(roundCoordinate);
  const cities = parseCityList(await getCollection(`${ITEMS}?f=json&limit=500&bbox=${box.join(',')}`));
  const sites = cities.flatMap((city) =>
    city.site && city.hours.length > 0 ? [{ ...city.site, city }] : [],
  );
  const site = nearest(sites, place);
  return site ? { city: site.city, km: distanceKm(place, site) } : null;
}

async function findCity(place: Coordinates): Promise<JsonCity> {
  for (const km of SEARCH_KM) {
    const found = await nearestInBox(place, km);
    // A site in a corner of the box can be further away than one just outside its edge.
    if (found) return found.km <= km ? found.city : ((await nearestInBox(place, found.km)) ?? found).city;
  }
  throw new NoCoverageError();
}

export async function fetchCityJson(place: Location, { learn }: SourceContext): Promise<City> {
  try {
    if (isSiteId(place.gridRef))
      return parseCityJson(await getCollection(`${ITEMS}/${place.gridRef}?f=json`));
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
  }
  const city = await findCity(place);
  learn({ gridRef: city.id });
  return city;
}
