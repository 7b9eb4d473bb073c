import { roundTo } from './numbers';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const EARTH_RADIUS_KM = 6371.0088;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Four decimals, about 11 m: the most that is ever stored or sent. */
export const roundCoordinate = (degrees: number): number => roundTo(degrees, 4);

export function distanceKm(from: Coordinates, to: Coordinates): number {
  const northward = Math.sin(radians(to.lat - from.lat) / 2);
  const eastward = Math.sin(radians(to.lon - from.lon) / 2);
  const haversine = northward ** 2 + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The smaller angle between two directions, 0 to 180. */
export const angleBetween = (a: number, b: number): number => Math.abs(((((a - b) % 360) + 540) % 360) - 180);

export const compassPoint = (degrees: number): CompassPoint =>
  COMPASS_POINTS[((Math.round(degrees / 45) % 8) + 8) % 8] ?? 'N';
