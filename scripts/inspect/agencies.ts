import type { Alert } from '@/domain/alerts';
import type { Forecast } from '@/domain/forecast';
import type { Location } from '@/domain/location';
import { cityAlerts, parseAlerts } from '@/sources/eccc/alerts';
import type { City } from '@/sources/eccc/city';
import { parseCityJson, parseCityList } from '@/sources/eccc/cityJson';
import { parseCityXml } from '@/sources/eccc/cityXml';
import { toForecast } from '@/sources/eccc/forecast';
import { alertsInForce, parseAlertMessages } from '@/sources/nws/alerts';
import { assembleForecast } from '@/sources/nws/forecast';
import { parseGrid } from '@/sources/nws/grid';

import { readJson, readText } from './input';

interface AgencyReader {
  forecast(file: string | undefined, place: Location, now: number): Forecast;
  alerts(file: string | undefined, now: number): Alert[];
}

/** People also save a single alert, or the bare list of features. */
function asAlertList(body: unknown): unknown {
  if (Array.isArray(body)) return { features: body };
  return typeof body === 'object' && body !== null && 'properties' in body ? { features: [body] } : body;
}

const isXml = (file: string | undefined): boolean => readText(file).trimStart().startsWith('<');

/** A city XML, its JSON form, or the first site of a JSON search. */
function readCityFile(file: string | undefined): City {
  if (isXml(file)) return parseCityXml(readText(file));
  const body = readJson(file);
  const isSearch = typeof body === 'object' && body !== null && 'features' in body;
  return (isSearch && parseCityList(body)[0]) || parseCityJson(body);
}

function readCanadianAlerts(file: string | undefined, now: number): Alert[] {
  const isCityFile = isXml(file) || readText(file).includes('"forecastGroup"');
  return isCityFile
    ? cityAlerts(readCityFile(file).warnings, now)
    : parseAlerts(asAlertList(readJson(file)), now);
}

export const AGENCIES: Record<string, AgencyReader> = {
  nws: {
    forecast: (file, place) =>
      assembleForecast(
        { grid: parseGrid(readJson(file)), hourly: null, halfDays: null, observed: null },
        place,
      ),
    alerts: (file, now) => alertsInForce(parseAlertMessages(asAlertList(readJson(file))), now),
  },
  eccc: {
    forecast: (file, place, now) => toForecast(readCityFile(file), place, now),
    alerts: readCanadianAlerts,
  },
};
