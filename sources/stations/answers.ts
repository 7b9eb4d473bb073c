// What the five providers' answers have in common.
import * as z from 'zod/mini';

import { blankObs, type Measure, MEASURES, type Obs, possible } from '@/domain/forecast';
import { type Coordinates, roundCoordinate } from '@/domain/geo';
import { dewPoint } from '@/domain/humidity';
import { highest, type Measurement } from '@/domain/numbers';
import {
  BLEND_WINDOW,
  isOutdoorReading,
  NO_REPORT,
  StationError,
  type StationPm25,
  type StationProblem,
  type StationReport,
} from '@/domain/station';
import { fromFahrenheit, HPA_PER_INHG, MM_PER_INCH, MS_PER } from '@/domain/units';

import { orNull, validItems } from '../lenient';
import type { ListedStation } from './types';

type Field = z.ZodMiniType<Measurement>;

const converted = (toSi: (value: number) => number): Field => orNull(z.pipe(z.number(), z.transform(toSi)));

export const fahrenheit = converted(fromFahrenheit);
export const mph = converted((speed) => speed * MS_PER.mph);
export const kmh = converted((speed) => speed * MS_PER.kmh);
export const inHg = converted((pressure) => pressure * HPA_PER_INHG);
export const inches = converted((depth) => depth * MM_PER_INCH);

// From 2001 to 2096. Anything else is an unset clock or another unit.
export const epochMs: Field = orNull(z.number().check(z.gte(1e12), z.lte(4e12)));
export const epochSeconds: Field = z.pipe(
  converted((seconds) => seconds * 1000),
  epochMs as z.ZodMiniType<Measurement, Measurement>,
);

export const identifier = z.pipe(
  z.union([z.int(), z.string().check(z.regex(/^[\w:-]{1,64}$/))]),
  z.transform(String),
);

export function parseAnswer<T>(schema: z.ZodMiniType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (!result.success) throw new StationError('malformed');
  return result.data;
}

/** One bad entry costs only itself, but a list of nothing else must not pass for an empty account. */
export function parseList<T>(item: z.ZodMiniType<T>, list: unknown): T[] {
  const items = parseAnswer(validItems(item), list);
  if (items.length === 0 && (list as unknown[]).length > 0) throw new StationError('malformed');
  return items;
}

export function problemOfStatus(status: number): StationProblem {
  if (status === 401 || status === 403) return 'refused';
  if (status === 404) return 'unlisted';
  if (status === 429) return 'throttled';
  return status >= 500 ? 'outage' : 'malformed';
}

/** 0, 0 is what a station has before its owner places it. */
export function positionOf(lat: Measurement = null, lon: Measurement = null): Coordinates | null {
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  return lat === 0 && lon === 0 ? null : { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

export type SensorValues = { time: Measurement } & Partial<Record<Measure, Measurement>>;

function toObs(sensor: SensorValues): Obs[] {
  if (sensor.time === null) return [];
  const obs = blankObs(sensor.time);
  for (const measure of MEASURES) obs[measure] = possible(measure, sensor[measure]);
  // No air is that dry: a failed hygrometer reads 0.
  if (obs.rh === 0) Object.assign(obs, { rh: null, dewC: null });
  return MEASURES.some((measure) => obs[measure] !== null) ? [obs] : [];
}

/**
 * One reading from a station's sensors, each value from the first that has it. Providers go on serving a
 * dead sensor's last values, so those that lag behind the rest are left out.
 */
export function readingOf(...sensors: SensorValues[]): Obs | null {
  const all = sensors.flatMap(toObs);
  const newest = highest(all.filter(isOutdoorReading).map(({ time }) => time)) ?? 0;
  const live = all.filter(({ time }) => newest - time <= BLEND_WINDOW);
  const lead = live.find(isOutdoorReading) ?? live[0];
  if (!lead) return null;
  const reading = blankObs(lead.time);
  for (const sensor of live) for (const measure of MEASURES) reading[measure] ??= sensor[measure];
  if (reading.tempC !== null && reading.rh !== null) reading.dewC ??= dewPoint(reading.tempC, reading.rh);
  return reading;
}

/** Past the range of any home sensor. */
const MAX_PM25 = 5000;

/** The first usable value. A 24-hour mean is never offered: it reads clean for hours after smoke arrives. */
export function pm25Of(
  time: Measurement,
  values: Partial<Record<StationPm25['basis'], Measurement>>,
): StationPm25 | null {
  for (const basis of ['nowcast', 'hourMean', 'latest'] as const) {
    const value = values[basis] ?? null;
    if (time !== null && value !== null && value >= 0 && value <= MAX_PM25)
      return { time, microgramsPerM3: value, basis, sample: false };
  }
  return null;
}

/** For providers whose list is also their latest readings. */
export function reportIn(stations: readonly ListedStation[], ref: string): StationReport {
  const station = stations.find((listed) => listed.ref === ref);
  if (!station) throw new StationError('unlisted');
  return station.report ?? NO_REPORT;
}
