import type { Measurement } from '@/domain/numbers';
import type { Metric, SeriesPoint } from '@/domain/series';
import { shownDistance, shownPressure, shownTemp, shownWind, type Units } from '@/domain/units';
import { t } from '@/locales/i18n';
import {
  formatDistance,
  formatIndex,
  formatPercent,
  formatPressure,
  formatRain,
  formatSpeed,
  formatTemp,
  formatWind,
} from '@/locales/values';

import { roundAxis } from '../chart/axes';
import type { Plotted } from '../chart/Lines';

interface MetricDisplay {
  format(si: Measurement, units: Units): string;
  convert?(si: number, units: Units): number;
  /** SI values that the axis always reaches. */
  reaches?: number[];
  /** The least that the axis spans, in SI. */
  leastSpan: number;
  suffix?: 'percent' | 'degrees';
}

const PERCENT: MetricDisplay = { format: formatPercent, reaches: [0], leastSpan: 100, suffix: 'percent' };
const DEGREES: MetricDisplay = { format: formatTemp, convert: shownTemp, leastSpan: 5, suffix: 'degrees' };

export const DISPLAYS: Record<Metric, MetricDisplay> = {
  humidity: PERCENT,
  wind: { format: formatSpeed, convert: shownWind, reaches: [0], leastSpan: 8 },
  pressure: { format: formatPressure, convert: shownPressure, leastSpan: 6 },
  uv: { format: formatIndex, reaches: [0], leastSpan: 8 },
  visibility: { format: formatDistance, convert: shownDistance, reaches: [0], leastSpan: 10 },
  dewPoint: DEGREES,
  precipitation: PERCENT,
  temperature: DEGREES,
};

export function plotMetric(metric: Metric, points: readonly SeriesPoint[], units: Units): Plotted {
  const { convert = (si: number) => si, reaches = [], leastSpan, suffix } = DISPLAYS[metric];
  const shown = (si: Measurement = null): Measurement => (si === null ? null : convert(si, units));
  const values = points.map(({ value }) => shown(value));
  const gusts = metric === 'wind' ? points.map(({ from }) => shown(from.gustMs)) : [];
  const axis = roundAxis(
    [...values, ...gusts, ...reaches.map(shown)],
    convert(leastSpan, units) - convert(0, units),
    (value) => (suffix ? t(suffix, { value }) : value),
  );
  return { values, secondary: gusts, axis };
}

export const formatPoint = (metric: Metric, { value, from }: SeriesPoint, units: Units): string =>
  metric === 'wind'
    ? formatWind({ windMs: value, windDirDeg: from.windDirDeg ?? null }, units)
    : DISPLAYS[metric].format(value, units);

/** What goes with the value: the gusts, the amount of rain, or what the temperature feels like. */
export function formatCompanion(metric: Metric, { from }: SeriesPoint, units: Units): string | null {
  const { gustMs = null, precipMm = null, feelsC = null } = from;
  if (metric === 'wind' && gustMs !== null) return t('fire.gusts', { value: formatSpeed(gustMs, units) });
  if (metric === 'precipitation' && precipMm)
    return t('charts.amount', { value: formatRain(precipMm, units) });
  if (metric === 'temperature' && feelsC !== null)
    return t('home.feelsLike', { value: formatTemp(feelsC, units) });
  return null;
}
