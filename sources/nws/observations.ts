import * as z from 'zod/mini';

import { blankObs, type Obs } from '@/domain/forecast';

import { instant, parseAs, text, validItems } from '../lenient';
import { conditionOf, mentionsSmoke } from './conditions';
import { reading } from './units';

const observationSchema = z.pipe(
  z.object({
    properties: z.object({
      timestamp: instant,
      stationName: text,
      textDescription: text,
      temperature: reading('tempC'),
      dewpoint: reading('dewC'),
      heatIndex: reading('feelsC'),
      windChill: reading('feelsC'),
      relativeHumidity: reading('rh'),
      windSpeed: reading('windMs'),
      windGust: reading('gustMs'),
      windDirection: reading('windDirDeg'),
      seaLevelPressure: reading('pressureHpa'),
      barometricPressure: reading('pressureHpa'),
      visibility: reading('visKm'),
    }),
  }),
  z.transform(({ properties: report }): Obs => ({
    ...blankObs(report.timestamp),
    tempC: report.temperature,
    // Both are null in mild weather, when it feels like what it is.
    feelsC: report.heatIndex ?? report.windChill ?? report.temperature,
    dewC: report.dewpoint,
    rh: report.relativeHumidity,
    windMs: report.windSpeed,
    gustMs: report.windGust,
    windDirDeg: report.windDirection,
    // Despite its name, the second is already reduced to sea level.
    pressureHpa: report.seaLevelPressure ?? report.barometricPressure,
    visKm: report.visibility,
    condition: conditionOf(report.textDescription) ?? (mentionsSmoke(report.textDescription) ? 'hazy' : null),
    wording: report.textDescription,
    smoke: mentionsSmoke(report.textDescription),
    stationName: report.stationName,
  })),
);

const listSchema = z.object({ features: validItems(observationSchema) });

const stationsSchema = z.object({
  features: validItems(
    z.object({ properties: z.object({ stationIdentifier: z.string().check(z.regex(/^\w+$/)) }) }),
  ),
});

export const parseObservation = (body: unknown): Obs => parseAs('an observation', observationSchema, body);

/** Oldest first. */
export const parseObservations = (body: unknown): Obs[] =>
  parseAs('a list of observations', listSchema, body).features.sort((a, b) => a.time - b.time);

/** Nearest first. */
export const parseStationIds = (body: unknown): string[] =>
  parseAs('a list of stations', stationsSchema, body).features.map(
    (station) => station.properties.stationIdentifier,
  );
