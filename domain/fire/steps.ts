import { clamp, type Measurement, roundTo } from '../numbers';
import { DRIVER_STEPS, type FirePoints } from './score';

export type SteppedDriver = Exclude<keyof FirePoints, 'haines'>;

export interface ShownStep {
  value: number;
  /** The value is at least `from` and less than `under`. */
  from: Measurement;
  under: Measurement;
}

export interface Display {
  convert(si: number): number;
  /** The usual number of decimals, and the number used for limits and for values close to one. */
  decimals: number;
  fineDecimals: number;
}

/** A driver's value in the user's unit, rounded so that it stays inside the step that earned its points. */
export function shownStep(driver: SteppedDriver, si: number, earned: number, display: Display): ShownStep {
  const { convert, decimals, fineDecimals } = display;
  const { limits, points } = DRIVER_STEPS[driver];
  const shownLimits = limits.map((limit) => roundTo(convert(limit), fineDecimals));
  const step = points.indexOf(earned);
  const [from = null, under = null] = [shownLimits[step - 1], shownLimits[step]];
  const least = from ?? -Infinity;
  const most = roundTo((under ?? Infinity) - 10 ** -fineDecimals, fineDecimals);
  const usual = roundTo(convert(si), decimals);
  const fits = usual >= least && usual <= most;
  return { value: fits ? usual : clamp(roundTo(convert(si), fineDecimals), least, most), from, under };
}
