import * as z from 'zod/mini';

import type { Obs } from '@/domain/forecast';
import { NO_REPORT, StationError } from '@/domain/station';

import { listOrEmpty, number, orNull, text } from '../../lenient';
import { epochSeconds, identifier, kmh, parseAnswer, parseList, positionOf, readingOf } from '../answers';
import type { ListedStation } from '../types';

const unit = {
  type: text,
  reachable: orNull(z.boolean()),
  dashboard_data: orNull(
    z.object({
      time_utc: epochSeconds,
      Temperature: number,
      Humidity: number,
      Pressure: number,
      WindStrength: kmh,
      GustStrength: kmh,
      WindAngle: number,
    }),
  ),
};

const deviceSchema = z.object({
  ...unit,
  _id: identifier,
  station_name: text,
  home_name: text,
  module_name: text,
  read_only: orNull(z.boolean()),
  /** Longitude first. */
  place: orNull(z.object({ location: z.array(number) })),
  modules: listOrEmpty(z.object(unit)),
});

const BASE = 'NAMain';
const OUTDOOR_MODULE = 'NAModule1';
const WIND_GAUGE = 'NAModule2';

/** The base stands indoors: its temperature and humidity are the room's, and only its pressure counts. */
function readingOfDevice(device: z.infer<typeof deviceSchema>): Obs | null {
  const [outdoor, wind, base] = [OUTDOOR_MODULE, WIND_GAUGE, BASE].map(
    (type) =>
      [device, ...device.modules].find((part) => part.type === type && part.reachable !== false)
        ?.dashboard_data,
  );
  return readingOf(
    { time: outdoor?.time_utc ?? null, tempC: outdoor?.Temperature, rh: outdoor?.Humidity },
    {
      time: wind?.time_utc ?? null,
      windMs: wind?.WindStrength,
      gustMs: wind?.GustStrength,
      windDirDeg: wind?.WindAngle,
    },
    { time: base?.time_utc ?? null, pressureHpa: base?.Pressure },
  );
}

export function parseStations(answer: unknown): ListedStation[] {
  const { body } = parseAnswer(z.object({ body: z.object({ devices: z.unknown() }) }), answer);
  return parseList(deviceSchema, body.devices).map((device) => ({
    ref: device._id,
    name: device.station_name ?? device.home_name ?? device.module_name,
    position: positionOf(device.place?.location[1], device.place?.location[0]),
    shared: device.read_only === true,
    report: { ...NO_REPORT, reading: readingOfDevice(device) },
  }));
}

const token = z.string().check(z.regex(/^[!-~]+$/));

export function parseTokens(body: unknown): { accessToken: string; refreshToken: string } {
  const tokens = parseAnswer(z.object({ access_token: token, refresh_token: token }), body);
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

const errorSchema = z.object({ error: z.union([z.string(), z.object({ code: z.number() })]) });

/** Netatmo answers 403 to throttling as well as to a bad token, and 400 to a dead refresh token. */
export function complaint(body: unknown): StationError | null {
  const error = errorSchema.safeParse(body).data?.error;
  switch (typeof error === 'object' ? error.code : error) {
    case 2:
    case 3:
      return new StationError('refused');
    case 'invalid_grant':
      return new StationError('refused', 'refreshToken');
    case 'invalid_client':
      return new StationError('refused', 'clientSecret');
    case 13:
      return new StationError('scope', 'refreshToken');
    case 11:
    case 26:
    case 'too_many_connections':
      return new StationError('throttled');
    default:
      return null;
  }
}
