import * as z from 'zod/mini';

import type { Measurement } from '@/domain/numbers';
import { NO_REPORT, StationError } from '@/domain/station';

import { number, orNull, text } from '../../lenient';
import {
  epochSeconds,
  fahrenheit,
  identifier,
  inHg,
  kmh,
  mph,
  parseAnswer,
  parseList,
  positionOf,
  readingOf,
} from '../answers';
import type { ListedStation } from '../types';

type Field = z.ZodMiniType<Measurement>;
type Block = Record<'temp' | 'dewpt' | 'windSpeed' | 'windGust' | 'pressure', Measurement>;

const block = (degrees: Field, speed: Field, pressure: Field): z.ZodMiniType<Block | null> =>
  orNull(z.object({ temp: degrees, dewpt: degrees, windSpeed: speed, windGust: speed, pressure }));

// The block's name gives its units.
const observationSchema = z.object({
  stationID: identifier,
  neighborhood: text,
  epoch: epochSeconds,
  lat: number,
  lon: number,
  humidity: number,
  winddir: number,
  uv: number,
  metric: block(number, kmh, number),
  metric_si: block(number, number, number),
  imperial: block(fahrenheit, mph, inHg),
});

export function parseStation(body: unknown): ListedStation {
  const { observations } = parseAnswer(z.object({ observations: z.unknown() }), body);
  const [latest] = parseList(observationSchema, observations);
  if (!latest) throw new StationError('silent');
  const values = latest.metric ?? latest.metric_si ?? latest.imperial;
  const reading = readingOf({
    time: latest.epoch,
    tempC: values?.temp,
    dewC: values?.dewpt,
    rh: latest.humidity,
    windMs: values?.windSpeed,
    gustMs: values?.windGust,
    windDirDeg: latest.winddir,
    pressureHpa: values?.pressure,
    uv: latest.uv,
  });
  return {
    ref: latest.stationID,
    name: latest.neighborhood,
    position: positionOf(latest.lat, latest.lon),
    shared: false,
    report: { ...NO_REPORT, reading },
  };
}

const badKeySchema = z.object({
  errors: z.tuple([z.object({ error: z.object({ code: z.literal('CDN-0001') }) })]),
});

export const complaint = (body: unknown): StationError | null =>
  badKeySchema.safeParse(body).success ? new StationError('refused', 'apiKey') : null;
