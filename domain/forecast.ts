import * as z from 'zod/mini';

import type { Measurement } from './numbers';

export const SKY_CONDITIONS = ['clear', 'mostlyClear', 'partlyCloudy', 'mostlyCloudy', 'cloudy'] as const;
export const WET_CONDITIONS = [
  'drizzle',
  'showers',
  'rain',
  'freezingRain',
  'sleet',
  'snow',
  'thunder',
] as const;
const CONDITIONS = [...SKY_CONDITIONS, ...WET_CONDITIONS, 'fog', 'dust', 'windy', 'hazy'] as const;
export type Condition = (typeof CONDITIONS)[number];

const measurement = z.nullable(z.number());

const measurements = {
  tempC: measurement,
  feelsC: measurement,
  dewC: measurement,
  rh: measurement,
  windMs: measurement,
  gustMs: measurement,
  /** Where the wind comes from. */
  windDirDeg: measurement,
  /** At sea level. */
  pressureHpa: measurement,
  uv: measurement,
  visKm: measurement,
};
export type Measure = keyof typeof measurements;
export const MEASURES = Object.keys(measurements) as Measure[];

const sky = {
  condition: z.nullable(z.enum(CONDITIONS)),
  /** The agency's own words for the condition. */
  wording: z.nullable(z.string()),
};

export const obsSchema = z.object({
  time: z.number(),
  ...measurements,
  ...sky,
  /** The agency itself reports smoke or haze. */
  smoke: z.boolean(),
  /** Who measured it, such as an airport. */
  stationName: z.nullable(z.string()),
});
export type Obs = z.infer<typeof obsSchema>;

const hourSchema = z.object({
  /** The start of the hour, on a UTC hour boundary. */
  time: z.number(),
  ...measurements,
  ...sky,
  smoke: z.boolean(),
  precipPct: measurement,
  precipMm: measurement,
  cloudPct: measurement,
  haines: measurement,
  dryThunder: z.boolean(),
  /** From a stand-in feed that carries no gusts, so a missing gust does not mean that there is none. */
  standIn: z.optional(z.literal(true)),
  /** Values that the app derived, as the agency does not publish them. */
  estimated: z.array(z.enum(MEASURES)),
});
export type HourPoint = z.infer<typeof hourSchema>;

const daySchema = z.object({
  date: z.string(),
  hiC: measurement,
  /** The low of the night that follows, as both agencies give it. */
  loC: measurement,
  precipPct: measurement,
  ...sky,
});
export type DayPoint = z.infer<typeof daySchema>;

const forecastFields = {
  provider: z.enum(['nws', 'eccc', 'sample']),
  source: z.enum(['official', 'model']),
  issuedAt: z.nullable(z.number()),
  /** Set where the forecast is for a named site and not for the point itself. */
  site: z.nullable(z.object({ name: z.string(), km: z.number() })),
  current: z.nullable(obsSchema),
  hourly: z.array(hourSchema),
  daily: z.array(daySchema),
};

export const snapshotSchema = z.object({
  ...forecastFields,
  locationId: z.string(),
  fetchedAt: z.number(),
  /** The observations seen in the past 24 hours, oldest first. */
  readings: z.array(obsSchema),
});
export type ForecastSnapshot = z.infer<typeof snapshotSchema>;

/** What a source returns. */
export type Forecast = Pick<ForecastSnapshot, keyof typeof forecastFields>;

export const blankObs = (time: number): Obs => ({
  time,
  tempC: null,
  feelsC: null,
  dewC: null,
  rh: null,
  windMs: null,
  gustMs: null,
  windDirDeg: null,
  pressureHpa: null,
  uv: null,
  visKm: null,
  condition: null,
  wording: null,
  smoke: false,
  stationName: null,
});

export const blankHour = (time: number): HourPoint => ({
  time,
  tempC: null,
  feelsC: null,
  dewC: null,
  rh: null,
  windMs: null,
  gustMs: null,
  windDirDeg: null,
  pressureHpa: null,
  uv: null,
  visKm: null,
  condition: null,
  wording: null,
  smoke: false,
  precipPct: null,
  precipMm: null,
  cloudPct: null,
  haines: null,
  dryThunder: false,
  estimated: [],
});

// Just past the world's records, so that sentinels and broken sensors fall outside.
const POSSIBLE = {
  tempC: [-90, 60],
  feelsC: [-110, 85],
  dewC: [-90, 40],
  rh: [0, 100],
  windMs: [0, 115],
  gustMs: [0, 115],
  windDirDeg: [0, 360],
  pressureHpa: [850, 1090],
  uv: [0, 45],
  visKm: [0, 500],
  precipPct: [0, 100],
  precipMm: [0, 2000],
  cloudPct: [0, 100],
  haines: [2, 6],
} as const;
export type Quantity = keyof typeof POSSIBLE;

/** The value if it is a physically possible number; otherwise unknown. */
export function possible(quantity: Quantity, value: unknown): Measurement {
  const range = POSSIBLE[quantity];
  return typeof value === 'number' && value >= range[0] && value <= range[1] ? value : null;
}

export function skyCondition(cloudPct: Measurement): Condition | null {
  if (cloudPct === null) return null;
  if (cloudPct <= 5) return 'clear';
  if (cloudPct <= 25) return 'mostlyClear';
  if (cloudPct <= 50) return 'partlyCloudy';
  return cloudPct <= 87 ? 'mostlyCloudy' : 'cloudy';
}
