import type { Origin } from './current';
import type { HourPoint, Obs } from './forecast';
import type { Measurement } from './numbers';
import { floorHour, HOUR } from './time';
import type { Weather } from './weather';

export const SERIES_HOURS = 24;

/** Each chart, in the order of its tabs, and the field that it draws. */
export const METRIC_FIELD = {
  humidity: 'rh',
  wind: 'windMs',
  pressure: 'pressureHpa',
  uv: 'uv',
  visibility: 'visKm',
  dewPoint: 'dewC',
  precipitation: 'precipPct',
  temperature: 'tempC',
} as const;
export type Metric = keyof typeof METRIC_FIELD;
export const METRICS = Object.keys(METRIC_FIELD) as Metric[];

export interface SeriesPoint {
  /** The start of the hour. */
  time: number;
  value: Measurement;
  origin: Origin;
  /** The forecast hour or the report that the value is from. */
  from: Partial<HourPoint & Obs>;
}

/** The next 24 hours, starting with the present one. */
export function forecastSeries(metric: Metric, { hours, snapshot }: Weather): SeriesPoint[] {
  const field = METRIC_FIELD[metric];
  return hours.slice(0, SERIES_HOURS).map((hour) => {
    const unblended = snapshot?.hourly.find(({ time }) => time === hour.time)?.[field] ?? null;
    const estimated = hour.estimated.some((measure) => measure === field);
    const origin = hour[field] !== unblended ? 'station' : estimated ? 'estimated' : 'forecast';
    return { time: hour.time, value: hour[field], origin, from: hour };
  });
}

export const hasValues = (points: readonly SeriesPoint[]): boolean =>
  points.some(({ value }) => value !== null);

/** Agencies observe these two, but may not forecast them. */
export const isObservedOnly = (metric: Metric, weather: Weather): boolean =>
  (metric === 'pressure' || metric === 'visibility') && !hasValues(forecastSeries(metric, weather));

/** The past 24 hours, each with its last report of the metric. `reports` are oldest first. */
export function observedSeries(metric: Metric, reports: readonly Obs[], now: number): SeriesPoint[] {
  const valueOf = (report: SeriesPoint['from']): Measurement => report[METRIC_FIELD[metric]] ?? null;
  const byHour = new Map(
    reports.filter((report) => valueOf(report) !== null).map((report) => [floorHour(report.time), report]),
  );
  return Array.from({ length: SERIES_HOURS }, (_, index) => {
    const time = floorHour(now) - (SERIES_HOURS - 1 - index) * HOUR;
    const from = byHour.get(time) ?? {};
    return { time, value: valueOf(from), origin: 'observed', from };
  });
}
