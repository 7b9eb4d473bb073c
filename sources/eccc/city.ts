import * as z from 'zod/mini';

import { blankHour, type HourPoint, type Obs, possible } from '@/domain/forecast';
import type { Coordinates } from '@/domain/geo';
import { floorHour } from '@/domain/time';

import { orNull, parseAs } from '../lenient';
import { type CityWarning, cityWarningSchema } from './alerts';
import { amount, many, moment, toDegrees, wind, words } from './fields';
import { skyOf } from './icons';
import { type HalfDay, halfDaySchema } from './periods';

/** What the agency states for one forecast site, in SI. */
export interface City {
  site: (Coordinates & { name: string }) | null;
  issuedAt: number | null;
  current: Obs | null;
  /** 24 hours that start with the next one, with no humidity. */
  hours: HourPoint[];
  halfDays: HalfDay[];
  warnings: CityWarning[];
}

const HPA_PER_KPA = 10;

const conditions = {
  dateTime: moment,
  condition: words,
  iconCode: amount,
  temperature: amount,
  windChill: amount,
  humidex: amount,
  wind,
};

const observationSchema = z.pipe(
  z.object({
    ...conditions,
    station: words,
    dewpoint: amount,
    pressure: amount,
    visibility: amount,
    relativeHumidity: amount,
  }),
  z.transform((seen): Obs | null => {
    if (seen.dateTime === null) return null;
    const { cloudPct, ...sky } = skyOf(seen.iconCode, seen.condition);
    return {
      time: seen.dateTime,
      ...sky,
      ...seen.wind,
      tempC: possible('tempC', seen.temperature),
      feelsC: possible('feelsC', seen.windChill ?? seen.humidex),
      dewC: possible('dewC', seen.dewpoint),
      rh: possible('rh', seen.relativeHumidity),
      pressureHpa: possible('pressureHpa', seen.pressure && seen.pressure * HPA_PER_KPA),
      visKm: possible('visKm', seen.visibility),
      uv: null,
      stationName: seen.station,
    };
  }),
);

const hourSchema = z.pipe(
  z.object({ ...conditions, dateTimeUTC: moment, lop: amount, uv: orNull(z.object({ index: amount })) }),
  z.transform((hour): HourPoint | null => {
    const time = hour.dateTimeUTC ?? hour.dateTime;
    if (time === null) return null;
    return {
      ...blankHour(floorHour(time)),
      ...skyOf(hour.iconCode, hour.condition),
      ...hour.wind,
      tempC: possible('tempC', hour.temperature),
      feelsC: possible('feelsC', hour.windChill ?? hour.humidex),
      precipPct: possible('precipPct', hour.lop),
      uv: possible('uv', hour.uv?.index),
    };
  }),
);

const citySchema = z.object({
  location: orNull(z.object({ name: z.object({ value: words, lat: words, lon: words }) })),
  warnings: orNull(z.object({ event: many(cityWarningSchema) })),
  currentConditions: orNull(observationSchema),
  forecastGroup: orNull(z.object({ dateTime: moment, forecast: many(halfDaySchema) })),
  hourlyForecastGroup: orNull(z.object({ hourlyForecast: many(hourSchema) })),
});

/** Reads a tree that has the element names of the city XML. */
export function readCity(tree: unknown): City {
  const city = parseAs('a city forecast', citySchema, tree);
  const named = city.location?.name;
  const [lat, lon] = [toDegrees(named?.lat), toDegrees(named?.lon)];
  const hours = city.hourlyForecastGroup?.hourlyForecast.filter((hour) => hour !== null) ?? [];
  return {
    site: named?.value && lat !== null && lon !== null ? { name: named.value, lat, lon } : null,
    issuedAt: city.forecastGroup?.dateTime ?? null,
    current: city.currentConditions,
    hours: hours.sort((a, b) => a.time - b.time),
    halfDays: city.forecastGroup?.forecast ?? [],
    warnings: city.warnings?.event ?? [],
  };
}
