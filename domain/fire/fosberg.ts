// The Fosberg Fire Weather Index (Fosberg, 1978). Its equations take °F and mph.
import type { Obs } from '../forecast';
import { clamp, type Measurement } from '../numbers';
import { MS_PER, toFahrenheit } from '../units';

/** The Storm Prediction Center treats this and above as significant. */
export const FOSBERG_SIGNIFICANT = 50;

/** The moisture, in percent, that fine dead fuel settles at in this air. */
function equilibriumMoisture(tempF: number, rh: number): number {
  if (rh < 10) return 0.03229 + 0.281073 * rh - 0.000578 * rh * tempF;
  if (rh <= 50) return 2.22749 + 0.160107 * rh - 0.01478 * tempF;
  return 21.0606 + 0.005565 * rh ** 2 - 0.00035 * rh * tempF - 0.483199 * rh;
}

/** 0 to 100, from the sustained wind. */
export function fosbergIndex({ tempC, rh, windMs }: Pick<Obs, 'tempC' | 'rh' | 'windMs'>): Measurement {
  if (tempC === null || rh === null || windMs === null) return null;
  const wetness = equilibriumMoisture(toFahrenheit(tempC), rh) / 30;
  const damping = 1 - 2 * wetness + 1.5 * wetness ** 2 - 0.5 * wetness ** 3;
  return clamp((damping * Math.hypot(1, windMs / MS_PER.mph)) / 0.3002, 0, 100);
}
