import * as z from 'zod/mini';

import { possible, type Quantity } from '@/domain/forecast';
import type { Measurement } from '@/domain/numbers';
import { fromFahrenheit, MS_PER } from '@/domain/units';

import { number, orNull, text } from '../lenient';

type Conversions = Partial<Record<string, (value: number) => number>>;

const same = (value: number): number => value;

const TEMPERATURE: Conversions = { degC: same, degF: fromFahrenheit };
const PERCENT: Conversions = { percent: same };
const SPEED: Conversions = { 'km_h-1': (kmh) => kmh / 3.6, 'm_s-1': same, kn: (knots) => knots * MS_PER.kt };
const UNITLESS: Conversions = { '': same };

const CONVERSIONS: Record<Quantity, Conversions> = {
  tempC: TEMPERATURE,
  feelsC: TEMPERATURE,
  dewC: TEMPERATURE,
  rh: PERCENT,
  cloudPct: PERCENT,
  precipPct: PERCENT,
  windMs: SPEED,
  gustMs: SPEED,
  windDirDeg: { 'degree_(angle)': same },
  pressureHpa: { Pa: (pascals) => pascals / 100, hPa: same },
  visKm: { m: (metres) => metres / 1000, km: same },
  precipMm: { mm: same },
  haines: UNITLESS,
  uv: UNITLESS,
};

/** Reads values given in `unitCode`, whose prefix changed from `unit:` to `wmoUnit:` in 2021. */
export function readerFor(quantity: Quantity, unitCode: string | null): (value: unknown) => Measurement {
  const conversions = CONVERSIONS[quantity];
  const unit = (unitCode ?? '').replace(/^\w+:/, '');
  const convert = Object.hasOwn(conversions, unit) ? conversions[unit] : undefined;
  return (value) => (convert && typeof value === 'number' ? possible(quantity, convert(value)) : null);
}

/** The quality flag for a reading that the agency itself rejected. */
const REJECTED = 'X';

export const reading = (quantity: Quantity): z.ZodMiniType<Measurement> =>
  orNull(
    z.pipe(
      z.object({ unitCode: text, value: number, qualityControl: text }),
      z.transform(({ unitCode, value, qualityControl }) =>
        qualityControl === REJECTED ? null : readerFor(quantity, unitCode)(value),
      ),
    ),
  );
