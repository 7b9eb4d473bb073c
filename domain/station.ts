import * as z from 'zod/mini';

import { type Obs, obsSchema } from './forecast';
import { distanceKm } from './geo';
import type { Location } from './location';
import { isOlderThan, MINUTE } from './time';

export const STATION_PROVIDERS = ['ambient', 'tempest', 'davis', 'netatmo', 'pws', 'sample'] as const;
export type StationProvider = (typeof STATION_PROVIDERS)[number];

/** A keystore cannot list its keys, so there are only these two: the one in use, and its replacement. */
export const CREDENTIAL_REFS = ['station.a', 'station.b'] as const;
export type CredentialRef = (typeof CREDENTIAL_REFS)[number];

export const BLEND_WINDOW = 15 * MINUTE;
export const BLEND_RANGE_KM = 10;
const STALE_AFTER = 30 * MINUTE;

export type StationStatus = 'ok' | 'stale' | 'authError' | 'offline';

/** Each way that a check can fail, with the status it sets. Null leaves that to the last report's age. */
const STATUS_AFTER = {
  refused: 'authError',
  scope: 'authError',
  missing: 'authError',
  network: 'offline',
  timeout: 'offline',
  throttled: 'offline',
  outage: 'offline',
  malformed: 'offline',
  unlisted: 'offline',
  noStations: 'offline',
  silent: null,
  locked: null,
  unsaved: null,
} as const;
export type StationProblem = keyof typeof STATUS_AFTER;

/** Holds only names of the app's own, since a provider's message or URL can quote a key. */
export class StationError extends Error {
  constructor(
    readonly problem: StationProblem,
    /** The credential that the provider objects to, where it says. */
    readonly field?: 'apiKey' | 'applicationKey' | 'clientSecret' | 'refreshToken',
  ) {
    super(`Station check failed: ${problem}`);
  }
}

export const asStationError = (error: unknown): StationError =>
  error instanceof StationError ? error : new StationError('malformed');

export type CredentialField =
  | 'apiKey'
  | 'applicationKey'
  | 'apiSecret'
  | 'token'
  | 'clientId'
  | 'clientSecret'
  | 'refreshToken'
  | 'stationId';

const reportSchema = z.object({
  reading: z.nullable(obsSchema),
  /** Only where the provider keeps a rolling total. */
  rain24hMm: z.nullable(z.number()),
  pm25: z.nullable(
    z.object({
      time: z.number(),
      microgramsPerM3: z.number(),
      basis: z.enum(['nowcast', 'hourMean', 'latest']),
      sample: z.boolean(),
    }),
  ),
});
export type StationReport = z.infer<typeof reportSchema>;
export type StationPm25 = NonNullable<StationReport['pm25']>;

export const NO_REPORT: StationReport = { reading: null, rain24hMm: null, pm25: null };

export const stationSchema = z.object({
  id: z.string(),
  provider: z.enum(STATION_PROVIDERS),
  label: z.string(),
  stationRef: z.string(),
  /** A key in the keystore, never the secret itself. The sample station has none. */
  credentialRef: z.nullable(z.enum(CREDENTIAL_REFS)),
  lat: z.number(),
  lon: z.number(),
  blend: z.boolean(),
  report: reportSchema,
  lastReportAt: z.nullable(z.number()),
  checkedAt: z.nullable(z.number()),
  /** How the last check failed, and how many have failed in a row. */
  problem: z.nullable(z.enum(Object.keys(STATUS_AFTER) as StationProblem[])),
  failures: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

export const isStaleReport = (time: number | null | undefined, now: number): boolean =>
  isOlderThan(time, STALE_AFTER, now);

export const statusAfter = (problem: StationProblem | null): StationStatus | null =>
  problem && STATUS_AFTER[problem];

export const needsCredentials = (station: Station): boolean => statusAfter(station.problem) === 'authError';

export const stationStatus = (station: Station, now: number): StationStatus =>
  statusAfter(station.problem) ?? (isStaleReport(station.lastReportAt, now) ? 'stale' : 'ok');

/** The barometer is indoors, and goes on reporting when everything outside is dead. */
export const isOutdoorReading = ({ tempC, rh, windMs }: Obs): boolean =>
  tempC !== null || rh !== null || windMs !== null;

export const reportTime = ({ reading, pm25 }: StationReport): number | null =>
  reading && isOutdoorReading(reading) ? reading.time : (pm25?.time ?? null);

/** The station after a successful check. An answer with nothing in it leaves the last report to age. */
export function withReport(station: Station, report: StationReport): Station {
  const isNews = (report.reading || report.pm25) && JSON.stringify(report) !== JSON.stringify(station.report);
  return {
    ...station,
    report: isNews ? report : station.report,
    lastReportAt: reportTime(report) ?? station.lastReportAt,
    problem: null,
    failures: 0,
  };
}

export const isSampleStation = (station: Station): boolean => station.provider === 'sample';

export type PlaceObstacle = 'sampleStation' | 'samplePlace' | 'far';

/** Why the station does not speak for the place. Made-up and real values never mix. */
export function placeObstacle(station: Station, place: Location): PlaceObstacle | null {
  if (isSampleStation(station) !== place.sample) return place.sample ? 'samplePlace' : 'sampleStation';
  return distanceKm(station, place) > BLEND_RANGE_KM ? 'far' : null;
}

export function pm25For(station: Station, place: Location, now: number): StationPm25 | null {
  const { pm25 } = station.report;
  return placeObstacle(station, place) || isStaleReport(pm25?.time, now) ? null : pm25;
}
