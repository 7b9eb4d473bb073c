import * as z from 'zod/mini';

import { possible } from '@/domain/forecast';
import { NO_REPORT, StationError, type StationReport } from '@/domain/station';

import { number, orNull, text } from '../../lenient';
import {
  epochMs,
  fahrenheit,
  identifier,
  inches,
  inHg,
  mph,
  parseAnswer,
  parseList,
  pm25Of,
  positionOf,
  readingOf,
} from '../answers';
import type { ListedStation } from '../types';

// Indoor sensors have names of their own (`tempinf`, `pm25_in`), and `hourlyrainin` is a rate.
const recordSchema = z.object({
  dateutc: epochMs,
  tempf: fahrenheit,
  feelsLike: fahrenheit,
  dewPoint: fahrenheit,
  humidity: number,
  windspeedmph: mph,
  windgustmph: mph,
  winddir: number,
  baromrelin: inHg,
  uv: number,
  '24hourrainin': inches,
  pm25: number,
});

const deviceSchema = z.object({
  macAddress: identifier,
  lastData: orNull(z.looseObject({})),
  info: orNull(
    z.object({
      name: text,
      coords: orNull(
        z.object({
          coords: orNull(z.object({ lat: number, lon: number })),
          geo: orNull(z.object({ coordinates: z.array(number) })),
        }),
      ),
    }),
  ),
});

export function parseRecord(body: unknown): StationReport {
  const record = parseAnswer(recordSchema, body);
  return {
    reading: readingOf({
      time: record.dateutc,
      tempC: record.tempf,
      feelsC: record.feelsLike,
      dewC: record.dewPoint,
      rh: record.humidity,
      windMs: record.windspeedmph,
      gustMs: record.windgustmph,
      windDirDeg: record.winddir,
      pressureHpa: record.baromrelin,
      uv: record.uv,
    }),
    rain24hMm: possible('precipMm', record['24hourrainin']),
    pm25: pm25Of(record.dateutc, { latest: record.pm25 }),
  };
}

export const parseStations = (body: unknown): ListedStation[] =>
  parseList(deviceSchema, body).map(({ macAddress, info, lastData }) => {
    const { coords, geo } = info?.coords ?? {};
    return {
      ref: macAddress,
      name: info?.name ?? null,
      position: positionOf(coords?.lat, coords?.lon) ?? positionOf(geo?.coordinates[1], geo?.coordinates[0]),
      shared: false,
      report: lastData ? parseRecord(lastData) : NO_REPORT,
    };
  });

export function complaint(body: unknown): StationError | null {
  switch (z.object({ error: z.string() }).safeParse(body).data?.error) {
    case 'apiKey-invalid':
      return new StationError('refused', 'apiKey');
    case 'applicationKey-invalid':
      return new StationError('refused', 'applicationKey');
    case 'above-user-rate-limit':
      return new StationError('throttled');
    default:
      return null;
  }
}
