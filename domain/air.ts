import type { Alert } from './alerts';
import type { HourPoint } from './forecast';
import type { StationPm25 } from './station';
import { HOUR } from './time';

export const AIR_OUTLOOK_DAYS = 5;

export interface AirQuality {
  locationId: string;
  time: number;
  /** On the US EPA's scale. Its category is `aqiCategory(aqi)`. */
  aqi: number;
  dominant: 'pm25' | 'pm10' | 'o3' | 'no2' | 'so2' | 'co';
  outlook: { date: string; aqiMax: number }[];
  sample: boolean;
  /** Set when it comes from the user's station: which of its figures was used. */
  stationBasis?: StationPm25['basis'];
}

/** The EPA's bands of May 2024. PM2.5 is in tenths of a µg/m³, so that the edges are exact. */
const BANDS = [
  { category: 'good', aqi: [0, 50], tenths: [0, 90] },
  { category: 'moderate', aqi: [51, 100], tenths: [91, 354] },
  { category: 'sensitive', aqi: [101, 150], tenths: [355, 554] },
  { category: 'unhealthy', aqi: [151, 200], tenths: [555, 1254] },
  { category: 'veryUnhealthy', aqi: [201, 300], tenths: [1255, 2254] },
  { category: 'hazardous', aqi: [301, 500], tenths: [2255, 3254] },
] as const;
const WORST_BAND = BANDS[5];

export const AQI_BAND_STARTS = BANDS.map((band) => band.aqi[0]);

export type AqiCategory = (typeof BANDS)[number]['category'];

export const aqiCategory = (aqi: number): AqiCategory =>
  (BANDS.find((band) => aqi <= band.aqi[1]) ?? WORST_BAND).category;

/** The last band's slope continues past 500. */
export function pm25Aqi(microgramsPerM3: number): number {
  const measured = Math.floor(microgramsPerM3 * 10);
  const { aqi, tenths } = BANDS.find((band) => measured <= band.tenths[1]) ?? WORST_BAND;
  return Math.round(aqi[0] + ((aqi[1] - aqi[0]) * (measured - tenths[0])) / (tenths[1] - tenths[0]));
}

export const isAirAlert = ({ event }: Alert): boolean =>
  /air quality|air stagnation|smoke|smog|ashfall|\bdust\b/i.test(event);

/** The unbroken runs of hours for which the agency forecasts smoke or haze. */
export function smokeSpells(
  hours: readonly Pick<HourPoint, 'time' | 'smoke'>[],
): { from: number; to: number }[] {
  const spells: { from: number; to: number }[] = [];
  for (const { time } of hours.filter(({ smoke }) => smoke)) {
    const last = spells.at(-1);
    if (last?.to === time) last.to += HOUR;
    else spells.push({ from: time, to: time + HOUR });
  }
  return spells;
}
