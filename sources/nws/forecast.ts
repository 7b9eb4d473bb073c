import type { DayPoint, Forecast, HourPoint, Obs } from '@/domain/forecast';
import type { Location } from '@/domain/location';
import { highest } from '@/domain/numbers';
import { estimateUv } from '@/domain/sun';
import { HOUR, localDate } from '@/domain/time';

import type { Grid, Span } from './grid';
import type { Period, Periods } from './periods';

/** Each part is null when its request failed. */
export interface ForecastParts {
  grid: Grid | null;
  hourly: Periods | null;
  halfDays: Periods | null;
  observed: Obs | null;
}

type Where = Pick<Location, 'lat' | 'lon' | 'zone'>;

/** Numbers come from the grid and words from the hourly forecast, which also stands in for a failed grid. */
function mergeHours({ grid, hourly }: ForecastParts, place: Where): HourPoint[] {
  const worded = new Map(hourly?.periods.map(({ start, end, isDaytime, ...hour }) => [hour.time, hour]));
  if (!grid)
    return [...worded.values()]
      .map((hour) => ({ ...hour, standIn: true as const }))
      .sort((a, b) => a.time - b.time);
  return grid.hours.map((hour) => {
    const words = worded.get(hour.time);
    const uv = hour.cloudPct === null ? null : estimateUv(hour.time, hour.cloudPct, place);
    return {
      ...hour,
      uv,
      estimated: uv === null ? [] : ['uv'],
      condition: words?.condition ?? hour.condition,
      wording: words?.wording ?? null,
      smoke: hour.smoke || (words?.smoke ?? false),
    };
  });
}

function mergeDays({ grid, halfDays }: ForecastParts, zone: string): DayPoint[] {
  const days = new Map<string, DayPoint>();
  // A window's start can be cut short, so its end dates it. A night belongs to the day before.
  const dayOf = ({ end }: Span, isDaytime: boolean): DayPoint => {
    const date = localDate(end - (isDaytime ? 6 : 18) * HOUR, zone);
    const day = days.get(date) ?? {
      date,
      hiC: null,
      loC: null,
      precipPct: null,
      condition: null,
      wording: null,
    };
    days.set(date, day);
    return day;
  };
  const addPeriod = (period: Period, isDaytime: boolean): void => {
    const day = dayOf(period, isDaytime);
    day[isDaytime ? 'hiC' : 'loC'] = period.tempC;
    day.precipPct = highest([day.precipPct, period.precipPct]);
    day.condition ??= period.condition;
    day.wording ??= period.wording;
  };
  for (const period of halfDays?.periods ?? [])
    if (period.isDaytime !== null) addPeriod(period, period.isDaytime);
  for (const high of grid?.highs ?? []) dayOf(high, true).hiC = high.tempC;
  for (const low of grid?.lows ?? []) dayOf(low, false).loC = low.tempC;
  return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

export function assembleForecast(parts: ForecastParts, place: Where): Forecast {
  const hourly = mergeHours(parts, place);
  if (hourly.length === 0) throw new Error('The forecast has no hours');
  return {
    provider: 'nws',
    source: 'official',
    issuedAt: (parts.grid ?? parts.hourly)?.issuedAt ?? null,
    site: null,
    current: parts.observed,
    hourly,
    daily: mergeDays(parts, place.zone),
  };
}
