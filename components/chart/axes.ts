import { known, type Measurement, roundTo } from '@/domain/numbers';
import { floorHour, localDate, wallClock } from '@/domain/time';
import { t } from '@/locales/i18n';
import { formatHour, formatWeekday, type TimeContext } from '@/locales/times';

/** Equal rows from the bottom up, each with its label at the middle. */
export interface ValueAxis {
  /** The value at the middle of the bottom row, and the height of a row. */
  first: number;
  step: number;
  rows: { label: string; color?: string }[];
  /** Each row is a range, ruled at its edges, and not one value ruled through its middle. */
  banded?: boolean;
}

export const axisRange = ({ first, step, rows }: ValueAxis): [number, number] => [
  first - step / 2,
  first + (rows.length - 0.5) * step,
];

const MOST_STEPS = 5;

/** Round numbers that enclose the values. `leastSpan` keeps a small change from looking like a large one. */
export function roundAxis(
  values: readonly Measurement[],
  leastSpan: number,
  label: (value: string) => string,
): ValueAxis {
  const [low, high] = [Math.min(...known(values)), Math.max(...known(values))];
  const rough = Math.max(high - low, leastSpan) / MOST_STEPS;
  const power = Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((factor) => factor * 10 ** power >= rough) ?? 10) * 10 ** power;
  const decimals = step < 1 ? -Math.floor(Math.log10(step) + 0.01) : 0;
  const first = Math.floor(low / step) * step;
  const steps = Math.ceil(roundTo(Math.max(high - first, leastSpan) / step, 6));
  const rows = Array.from({ length: steps + 1 }, (_, row) => ({
    label: label(roundTo(first + row * step, decimals).toFixed(decimals)),
  }));
  return { first, step, rows };
}

export interface TimeMark {
  index: number;
  label: string;
}

/** "Now", then midnights, noons and quarter days, for as long as they stay `leastGap` hours apart. */
export function timeMarks(hours: readonly number[], leastGap: number, times: TimeContext): TimeMark[] {
  const marks: TimeMark[] = [];
  const offer = (index: number, label: string): void => {
    if (marks.every((mark) => Math.abs(mark.index - index) >= leastGap)) marks.push({ index, label });
  };
  const present = hours.indexOf(floorHour(times.now));
  if (present >= 0) offer(present, t('time.now'));
  for (const every of [24, 12, 6, 3].filter((interval) => interval === 24 || interval >= leastGap)) {
    hours.forEach((time, index) => {
      const { hour } = wallClock(time, times.zone);
      if (hour % every === 0)
        offer(index, hour === 0 ? formatWeekday(localDate(time, times.zone)) : formatHour(time, times));
    });
  }
  return marks.sort((a, b) => a.index - b.index);
}
