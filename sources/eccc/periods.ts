import * as z from 'zod/mini';

import { type DayPoint, possible } from '@/domain/forecast';
import { highest, type Measurement } from '@/domain/numbers';
import { addDays, localDate, timeAt, wallClock } from '@/domain/time';

import { orNull } from '../lenient';
import { amount, many, toNumber, UNKNOWN_WIND, type Wind, wind, words } from './fields';
import { isWet, mentionsSmoke, type Sky, skyOf } from './icons';

/** A day or a night as the agency words it, which is without a date. */
export interface HalfDay {
  /** 0 is Sunday; -1 when it is not named. */
  weekday: number;
  night: boolean;
  /** The day's high, or the night's low. */
  tempC: Measurement;
  /** Taken to go with `tempC`. */
  rh: Measurement;
  wind: Wind;
  sky: Sky;
  precipPct: Measurement;
  rainMm: Measurement;
}

export interface Period extends HalfDay {
  /** A night has the date of the day before it. */
  date: string;
  start: number;
  end: number;
}

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const DAY_STARTS = 6;
const NIGHT_STARTS = 18;
const LEAST_CERTAIN_PCT = 80;

export function strongestWind(winds: readonly Wind[]): Wind {
  const windMs = highest(winds.map((each) => each.windMs));
  return {
    ...(winds.find((each) => each.windMs === windMs) ?? UNKNOWN_WIND),
    gustMs: highest(winds.map((each) => each.gustMs)),
  };
}

/** The agency states only 30 to 70 %, and its JSON form only in words. Rain with no figure is 80 % or more. */
function unstatedChance(sky: Sky, summary: string | null): Measurement {
  if (!isWet(sky)) return null;
  if (!/chance|possibility|risk/i.test(sky.wording ?? '')) return LEAST_CERTAIN_PCT;
  return highest(summary?.match(/\d+(?= percent chance)/g)?.map(toNumber) ?? []);
}

export const halfDaySchema = z.pipe(
  z.object({
    period: words,
    textSummary: words,
    abbreviatedForecast: orNull(z.object({ iconCode: amount, pop: amount, textSummary: words })),
    temperatures: orNull(z.object({ temperature: many(z.object({ class: words, value: amount })) })),
    winds: orNull(z.object({ wind: many(wind) })),
    precipitation: orNull(z.object({ accumulation: many(z.object({ name: words, amount })) })),
    relativeHumidity: amount,
  }),
  z.transform(({ period, textSummary, abbreviatedForecast: brief, ...stated }): HalfDay => {
    const temperatures = stated.temperatures?.temperature ?? [];
    const night = period ? /night|nuit/i.test(period) : temperatures[0]?.class === 'low';
    const extreme = temperatures.find((each) => each.class === (night ? 'low' : 'high'));
    const rain = stated.precipitation?.accumulation.find(({ name }) => name === 'rain');
    const sky = skyOf(brief?.iconCode ?? null, brief?.textSummary ?? null);
    return {
      weekday: WEEKDAYS.findIndex((name) => period?.toLowerCase().includes(name)),
      night,
      tempC: possible('tempC', extreme?.value),
      rh: possible('rh', stated.relativeHumidity),
      wind: strongestWind(stated.winds?.wind ?? []),
      // "Local smoke" can be in the long text alone.
      sky: { ...sky, smoke: sky.smoke || mentionsSmoke(textSummary) },
      precipPct: possible('precipPct', brief?.pop ?? unstatedChance(sky, textSummary)),
      rainMm: possible('precipMm', rain?.amount),
    };
  }),
);

function countedDate({ night }: HalfDay, before: Period | undefined, issuedAt: number, zone: string): string {
  if (before) return addDays(before.date, night && !before.night ? 0 : 1);
  // After midnight, "Tonight" is still yesterday's.
  return addDays(localDate(issuedAt, zone), night && wallClock(issuedAt, zone).hour < DAY_STARTS ? -1 : 0);
}

/** Counts days from the issue time, and lets a named weekday correct the count. */
export function datePeriods(halfDays: readonly HalfDay[], issuedAt: number, zone: string): Period[] {
  const periods: Period[] = [];
  for (const half of halfDays) {
    const counted = countedDate(half, periods.at(-1), issuedAt, zone);
    const nearby = [0, 1, -1, 2].map((days) => addDays(counted, days));
    const date = nearby.find((day) => new Date(day).getUTCDay() === half.weekday) ?? counted;
    const from = half.night ? NIGHT_STARTS : DAY_STARTS;
    periods.push({ ...half, date, start: timeAt(date, from, zone), end: timeAt(date, from + 12, zone) });
  }
  return periods;
}

export function toDays(periods: readonly Period[]): DayPoint[] {
  return [...new Set(periods.map(({ date }) => date))].map((date) => {
    const halves = periods.filter((period) => period.date === date);
    return {
      date,
      hiC: halves.find(({ night }) => !night)?.tempC ?? null,
      loC: halves.find(({ night }) => night)?.tempC ?? null,
      precipPct: highest(halves.map(({ precipPct }) => precipPct)),
      condition: halves[0]?.sky.condition ?? null,
      wording: halves[0]?.sky.wording ?? null,
    };
  });
}
