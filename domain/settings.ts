import * as z from 'zod/mini';

import { PRESSURE_UNITS, TEMP_UNITS, WIND_UNITS } from './units';

export const BASE_LAYERS = ['fire', 'radar', 'satellite', 'wind', 'temperature'] as const;
export type BaseLayer = (typeof BASE_LAYERS)[number];

export const CLOCKS = ['h12', 'h24'] as const;

export const settingsSchema = z.object({
  tempUnit: z.enum(TEMP_UNITS),
  windUnit: z.enum(WIND_UNITS),
  pressureUnit: z.enum(PRESSURE_UNITS),
  clock: z.enum(CLOCKS),
  inverted: z.boolean(),
  defaultLayer: z.enum(BASE_LAYERS),
  /** The place on Home. Like `glanceId`, it falls back to the first place. */
  selectedId: z.nullable(z.string()),
  /** The place on widgets and the watch. */
  glanceId: z.nullable(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface Region {
  code: string | null;
  uses24HourClock: boolean;
}

const US_REGIONS = ['US', 'PR', 'GU', 'VI', 'AS', 'MP'];

export function defaultSettings(region: Region): Settings {
  const american = US_REGIONS.includes(region.code ?? '');
  return {
    tempUnit: american ? 'F' : 'C',
    windUnit: american || region.code === 'GB' ? 'mph' : 'kmh',
    pressureUnit: american ? 'inHg' : 'hPa',
    clock: region.uses24HourClock ? 'h24' : 'h12',
    inverted: false,
    defaultLayer: 'fire',
    selectedId: null,
    glanceId: null,
  };
}
