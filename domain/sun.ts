import { getPosition, getTimes } from 'suncalc';

import { type Coordinates, radians } from './geo';
import { HOUR, timeAt } from './time';

export interface SunTimes {
  /** Both are null in polar day and polar night. */
  sunrise: number | null;
  sunset: number | null;
  alwaysUp: boolean;
}

export function sunTimes(date: string, place: Coordinates & { zone: string }): SunTimes {
  const times = getTimes(new Date(timeAt(date, 12, place.zone)), place.lat, place.lon);
  return {
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
    alwaysUp: times.alwaysUp === true,
  };
}

const sunElevation = (time: number, { lat, lon }: Coordinates): number =>
  getPosition(new Date(time), lat, lon).altitude;

export const isDaylight = (time: number, place: Coordinates): boolean => sunElevation(time, place) > -0.5;

/** The UV index at mid-hour, from sun and cloud alone: it ignores altitude, ozone and smoke. */
export function estimateUv(hourStart: number, cloudPct: number, place: Coordinates): number {
  const height = Math.max(0, Math.sin(radians(sunElevation(hourStart + HOUR / 2, place))));
  return 12.5 * height ** 2.42 * (1 - (0.56 * cloudPct) / 100);
}
