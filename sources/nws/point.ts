import * as z from 'zod/mini';

import { isKnownZone } from '@/domain/time';

import { orNull, parseAs } from '../lenient';

export interface Point {
  /** Such as "PUB/33,107"; null where there are alerts but no forecast. */
  gridRef: string | null;
  fireZone: string | null;
  zone: string | null;
}

const endOfUrl = (pattern: RegExp): z.ZodMiniType<string | null> =>
  orNull(
    z.pipe(
      z.string(),
      z.transform((url) => pattern.exec(url)?.[1] ?? null),
    ),
  );

// The cell is read from the agency's own link, since the office in it is not always `cwa`.
const pointSchema = z.object({
  properties: z.object({
    forecastGridData: endOfUrl(/\/gridpoints\/(\w+\/\d+,\d+)$/),
    fireWeatherZone: endOfUrl(/\/zones\/fire\/(\w+)$/),
    timeZone: orNull(z.string().check(z.refine(isKnownZone))),
  }),
});

export function parsePoint(body: unknown): Point {
  const { forecastGridData, fireWeatherZone, timeZone } = parseAs('a point', pointSchema, body).properties;
  if (!forecastGridData && !fireWeatherZone && !timeZone) throw new Error('The point is empty');
  return { gridRef: forecastGridData, fireZone: fireWeatherZone, zone: timeZone };
}
