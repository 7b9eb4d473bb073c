import * as z from 'zod/mini';

import { NO_REPORT, StationError, type StationReport } from '@/domain/station';

import { number, text } from '../../lenient';
import {
  epochSeconds,
  identifier,
  parseAnswer,
  parseList,
  positionOf,
  problemOfStatus,
  readingOf,
} from '../answers';
import type { ListedStation } from '../types';

const stationSchema = z.object({ station_id: identifier, name: text, latitude: number, longitude: number });

export function parseStations(body: unknown): ListedStation[] {
  const { stations } = parseAnswer(z.object({ stations: z.unknown() }), body);
  return parseList(stationSchema, stations).map(({ station_id, name, latitude, longitude }) => ({
    ref: station_id,
    name,
    position: positionOf(latitude, longitude),
    shared: false,
  }));
}

// Always metric: `station_units` is only how the owner likes them shown.
const observationSchema = z.object({
  timestamp: epochSeconds,
  air_temperature: number,
  feels_like: number,
  dew_point: number,
  relative_humidity: number,
  wind_avg: number,
  wind_gust: number,
  wind_direction: number,
  sea_level_pressure: number,
  uv: number,
});

export function parseReport(body: unknown): StationReport {
  const [latest] = parseList(observationSchema, parseAnswer(z.object({ obs: z.unknown() }), body).obs);
  if (!latest) return NO_REPORT;
  const reading = readingOf({
    time: latest.timestamp,
    tempC: latest.air_temperature,
    feelsC: latest.feels_like,
    dewC: latest.dew_point,
    rh: latest.relative_humidity,
    windMs: latest.wind_avg,
    gustMs: latest.wind_gust,
    windDirDeg: latest.wind_direction,
    pressureHpa: latest.sea_level_pressure,
    uv: latest.uv,
  });
  return { ...NO_REPORT, reading };
}

const INTERNAL_ERROR = 1;

/** The body has a status of its own: 0 for success, else an HTTP status or a small number. */
export function complaint(body: unknown): StationError | null {
  const code =
    z.object({ status: z.object({ status_code: z.number() }) }).safeParse(body).data?.status.status_code ?? 0;
  if (code === INTERNAL_ERROR) return new StationError('outage');
  return code >= 400 ? new StationError(problemOfStatus(code)) : null;
}
