import type { Alert } from '@/domain/alerts';
import type { Forecast } from '@/domain/forecast';
import type { Location } from '@/domain/location';
import { alertsInForce, parseAlertMessages } from '@/sources/nws/alerts';
import { assembleForecast } from '@/sources/nws/forecast';
import { parseGrid } from '@/sources/nws/grid';

import { readJson } from './input';

interface AgencyReader {
  forecast(file: string | undefined, place: Location, now: number): Forecast;
  alerts(file: string | undefined, now: number): Alert[];
}

/** People also save a single alert, or the bare list of features. */
function asAlertList(body: unknown): unknown {
  if (Array.isArray(body)) return { features: body };
  return typeof body === 'object' && body !== null && 'properties' in body ? { features: [body] } : body;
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
};
