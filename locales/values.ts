import type { Obs } from '@/domain/forecast';
import { compassPoint } from '@/domain/geo';
import { type Measurement, roundTo } from '@/domain/numbers';
import {
  shownDistance,
  shownPressure,
  shownRain,
  shownTemp,
  shownWind,
  type Units,
  usesImperial,
} from '@/domain/units';

import type { en } from './en';
import { t } from './i18n';

type Part = string | false | null | undefined;

/** Joins the parts that are there: "a • b". */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(t('separator'));

/** The same for a screen reader. */
export const spoken = (...parts: Part[]): string => parts.filter(Boolean).join(t('spokenSeparator'));

export const formatNumber = (value: number, decimals = 0): string =>
  roundTo(value, decimals)
    .toFixed(decimals)
    .replace(/^-?\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

const amount = (value: string, unit: keyof typeof en.unit): string =>
  t('amount', { value, unit: t(`unit.${unit}`) });

export const formatTemp = (celsius: Measurement, units: Units): string =>
  celsius === null ? t('unknown') : t('degrees', { value: formatNumber(shownTemp(celsius, units)) });

export const formatPercent = (percent: Measurement): string =>
  percent === null ? t('unknown') : t('percent', { value: formatNumber(percent) });

export const formatIndex = (index: Measurement): string =>
  index === null ? t('unknown') : formatNumber(index);

export const formatSpeed = (ms: Measurement, units: Units): string =>
  ms === null ? t('unknown') : amount(formatNumber(shownWind(ms, units)), units.windUnit);

export function formatWind({ windMs, windDirDeg }: Pick<Obs, 'windMs' | 'windDirDeg'>, units: Units): string {
  if (windMs === 0) return t('calm');
  const speed = formatSpeed(windMs, units);
  if (windMs === null || windDirDeg === null) return speed;
  return t('windFrom', { direction: t(`compass.${compassPoint(windDirDeg)}`), speed });
}

export const formatPressure = (hPa: Measurement, units: Units): string =>
  hPa === null
    ? t('unknown')
    : amount(shownPressure(hPa, units).toFixed(units.pressureUnit === 'inHg' ? 2 : 0), units.pressureUnit);

export function formatDistance(km: Measurement, units: Units): string {
  if (km === null) return t('unknown');
  const distance = shownDistance(km, units);
  return amount(
    distance < 9.95 ? String(roundTo(distance, 1)) : formatNumber(distance),
    usesImperial(units) ? 'mi' : 'km',
  );
}

export function formatRain(mm: Measurement, units: Units): string {
  if (mm === null) return t('unknown');
  const imperial = usesImperial(units);
  return amount(String(roundTo(shownRain(mm, units), imperial ? 2 : 1)), imperial ? 'in' : 'mm');
}

/** The agency's own words where there are some. */
export function formatCondition({ condition, wording }: Pick<Obs, 'condition' | 'wording'>): string | null {
  return wording ?? (condition && t(`condition.${condition}`));
}
