import { canReadAnyHost } from '@/device/reach';
import type { Alert } from '@/domain/alerts';
import type { Location } from '@/domain/location';

import type { AlertContext, AlertSource, ForecastSource, SourceContext } from '../types';
import { cityAlerts, parseAlerts } from './alerts';
import { getCollection } from './api';
import type { City } from './city';
import { fetchCityJson } from './fetchJson';
import { fetchCityXml } from './fetchXml';
import { toForecast } from './forecast';

/** The XML host sends no CORS header, so a browser reads the same forecast as JSON. */
const fetchCity = (place: Location, context: SourceContext): Promise<City> =>
  canReadAnyHost ? fetchCityXml(place, context) : fetchCityJson(place, context);

async function fetchAlerts(place: Location, context: AlertContext): Promise<Alert[]> {
  const point = `${place.lon},${place.lat}`;
  try {
    const query = `f=json&skipGeometry=true&limit=50&bbox=${point},${point}`;
    return parseAlerts(await getCollection(`weather-alerts/items?${query}`), context.now);
  } catch (error) {
    // The site can lie in another zone, so its list can add alerts but cannot show that there are none.
    const city = await fetchCity(place, context).catch(() => null);
    if (city) context.found(cityAlerts(city.warnings, context.now));
    throw error;
  }
}

export const ecccSource: ForecastSource & AlertSource = {
  forecast: async (place, context) => toForecast(await fetchCity(place, context), place, context.now),
  alerts: fetchAlerts,
};
