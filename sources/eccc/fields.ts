import * as z from 'zod/mini';

import { possible } from '@/domain/forecast';
import type { Measurement } from '@/domain/numbers';
import { MS_PER } from '@/domain/units';

import { instant, orNull, validItems } from '../lenient';

// Schema parts for the elements of a city forecast. Any of them can be empty or absent.

const scalar = z.pipe(
  z.union([z.string(), z.number()]),
  z.transform((value) => String(value).trim() || null),
);

const content = z.pipe(
  z.object({ value: scalar }),
  z.transform(({ value }) => value),
);

/** The text of an element, whether or not it has attributes. */
export const words = orNull(z.union([scalar, content]));

export const toNumber = (text: string | null): Measurement =>
  text !== null && /^[+-]?\d{1,6}(\.\d+)?$/.test(text) ? Number(text) : null;

export const amount = z.pipe(words, z.transform(toNumber));

/** One element, or several of the same name. */
export const many = <T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[]> =>
  z.catch(
    z.pipe(
      z.transform((value): unknown => (value ? [value].flat() : [])),
      validItems(item),
    ),
    [],
  );

/** ISO, or UTC digits such as 202608122000 with optional seconds. */
const stamp = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) =>
      text.replace(
        /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)?$/,
        (_, year, month, day, hour, minute, second = '00') =>
          `${year}-${month}-${day}T${hour}:${minute}:${second}Z`,
      ),
    ),
  ),
  instant,
);

// The XML gives each time twice, in UTC and in the site's zone.
const utcOfPair = z.pipe(
  many(z.object({ zone: z.literal('UTC'), timeStamp: stamp })),
  z.transform(([utc]) => utc?.timeStamp ?? null),
);

export const moment = orNull(z.union([stamp, utcOfPair]));

/** "54.72N" or "113.28W". French files write O for west. */
export function toDegrees(text: string | null | undefined): Measurement {
  const [, size, side = ''] = /^(\d{1,3}(?:\.\d+)?)([NSEWO])$/.exec(text?.trim() ?? '') ?? [];
  return size ? Number(size) * ('NE'.includes(side) ? 1 : -1) : null;
}

export interface Wind {
  windMs: Measurement;
  gustMs: Measurement;
  windDirDeg: Measurement;
}

export const UNKNOWN_WIND: Wind = { windMs: null, gustMs: null, windDirDeg: null };

const SIXTEEN_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

function toSpeed(text: string | null): Measurement {
  const kmh = /^calme?$/i.test(text ?? '') ? 0 : toNumber(text);
  return kmh === null ? null : possible('windMs', kmh * MS_PER.kmh);
}

// `bearing` is not used, as it is in degrees in one place and in tens of degrees in another.
export const wind = z.catch(
  z.pipe(
    z.object({ speed: words, gust: words, direction: words }),
    z.transform(({ speed, gust, direction }): Wind => {
      const windMs = toSpeed(speed);
      const point = SIXTEEN_POINTS.indexOf(direction?.replace(/O/g, 'W') ?? '');
      return {
        windMs,
        // A gust of "00" means none.
        gustMs: toSpeed(gust) || null,
        windDirDeg: windMs === 0 ? null : possible('windDirDeg', point * 22.5),
      };
    }),
  ),
  UNKNOWN_WIND,
);
