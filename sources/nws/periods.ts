import * as z from 'zod/mini';

import { blankHour, type HourPoint, possible } from '@/domain/forecast';
import { highest, type Measurement } from '@/domain/numbers';
import { floorHour } from '@/domain/time';
import { MS_PER } from '@/domain/units';

import { instant, number, orNull, parseAs, text, validItems } from '../lenient';
import { conditionOf, mentionsSmoke } from './conditions';
import { readerFor, reading } from './units';

/** An entry of either worded forecast: an hour, or half a day. */
export interface Period extends HourPoint {
  start: number;
  end: number;
  isDaytime: boolean | null;
}

export interface Periods {
  issuedAt: number | null;
  periods: Period[];
}

const periodsSchema = z.object({
  properties: z.object({
    updateTime: orNull(instant),
    periods: validItems(
      z.object({
        startTime: instant,
        endTime: instant,
        isDaytime: orNull(z.boolean()),
        temperature: number,
        temperatureUnit: text,
        probabilityOfPrecipitation: reading('precipPct'),
        dewpoint: reading('dewC'),
        relativeHumidity: reading('rh'),
        windSpeed: text,
        windDirection: text,
        shortForecast: text,
      }),
    ),
  }),
});

const SIXTEEN_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** The top of a range such as "5 to 10 mph". */
function topSpeed(words: string | null): Measurement {
  const top = highest(words?.match(/\d+/g)?.map(Number) ?? []);
  const unit = words?.endsWith('mph') ? MS_PER.mph : words?.endsWith('km/h') ? MS_PER.kmh : null;
  return top === null || unit === null ? null : possible('windMs', top * unit);
}

export function parsePeriods(body: unknown): Periods {
  const { updateTime, periods } = parseAs('a forecast', periodsSchema, body).properties;
  return {
    issuedAt: updateTime,
    periods: periods.map((period) => ({
      ...blankHour(floorHour(period.startTime)),
      start: period.startTime,
      end: period.endTime,
      isDaytime: period.isDaytime,
      tempC: readerFor('tempC', `deg${period.temperatureUnit}`)(period.temperature),
      dewC: period.dewpoint,
      rh: period.relativeHumidity,
      precipPct: period.probabilityOfPrecipitation,
      windMs: topSpeed(period.windSpeed),
      windDirDeg: possible('windDirDeg', SIXTEEN_POINTS.indexOf(period.windDirection ?? '') * 22.5),
      condition: conditionOf(period.shortForecast),
      wording: period.shortForecast,
      smoke: mentionsSmoke(period.shortForecast),
    })),
  };
}
