import type { Bounds } from './features';
import { type Coordinates, radians } from './geo';
import { clamp } from './numbers';

// Web Mercator as MapLibre counts it: the world is 512 points wide at zoom 0. The map never turns or tilts.

export interface Viewpoint extends Coordinates {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 13;
/** The bundled tiles stop here, and are stretched beyond it. */
export const DEEPEST_TILES = 5;
/** Shows the towns around a place. */
export const PLACE_ZOOM = 8;
/** Shows the weather on its way to a place. */
export const REGION_ZOOM = 5.5;

const CLOSEST_FIT = 10;
const EQUATOR_KM = 40_075;
const EDGE_LAT = 85;
/** The share of the map that a fitted box may fill, which keeps it clear of the floating controls. */
const FITTED_SHARE = 0.62;

const worldWidth = (zoom: number): number => 512 * 2 ** zoom;
const northing = (lat: number): number =>
  Math.asinh(Math.tan(radians(clamp(lat, -EDGE_LAT, EDGE_LAT)))) / (2 * Math.PI);
const latitude = (y: number): number => (Math.atan(Math.sinh(y * 2 * Math.PI)) * 180) / Math.PI;

export const kmPerPoint = ({ lat, zoom }: Viewpoint): number =>
  (EQUATOR_KM * Math.cos(radians(lat))) / worldWidth(zoom);

/** What a map of this size shows. West and east run past ±180 where it straddles that line. */
export function visibleBounds({ lat, lon, zoom }: Viewpoint, { width, height }: Size): Bounds {
  const across = (180 * width) / worldWidth(zoom);
  const up = height / 2 / worldWidth(zoom);
  return [lon - across, latitude(northing(lat) - up), lon + across, latitude(northing(lat) + up)];
}

export function fitBounds([west, south, east, north]: Bounds, size: Size, closest = CLOSEST_FIT): Viewpoint {
  const worldPoints = Math.min(
    size.width / ((east - west) / 360),
    size.height / (northing(north) - northing(south)),
  );
  return {
    lon: (west + east) / 2,
    lat: latitude((northing(north) + northing(south)) / 2),
    zoom: clamp(Math.log2((worldPoints * FITTED_SHARE) / 512), MIN_ZOOM, closest),
  };
}

/** Where to move to see all of the box, never zooming in; null when it is already well in view. */
export function revealBounds(box: Bounds, from: Viewpoint, { width, height }: Size): Viewpoint | null {
  const [west, south, east, north] = visibleBounds(from, { width: width * 0.7, height: height * 0.7 });
  const inView = box[0] >= west && box[1] >= south && box[2] <= east && box[3] <= north;
  return inView ? null : fitBounds(box, { width, height }, from.zoom);
}

export const withPoint = ([west, south, east, north]: Bounds, { lat, lon }: Coordinates): Bounds => [
  Math.min(west, lon),
  Math.min(south, lat),
  Math.max(east, lon),
  Math.max(north, lat),
];

/** The point so many km east and north, on a map that keeps the origin's scale. */
export function offsetKm(origin: Coordinates, east: number, north: number): [lon: number, lat: number] {
  const parallelKm = EQUATOR_KM * Math.cos(radians(clamp(origin.lat, -EDGE_LAT, EDGE_LAT)));
  const lat = latitude(northing(origin.lat) + north / parallelKm);
  return [origin.lon + (360 * east) / parallelKm, clamp(lat, -EDGE_LAT, EDGE_LAT)];
}

/** The largest 1, 2 or 5 times a power of ten that is no more than `limit`, for the scale bar. */
export function roundLength(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((step) => step * power <= limit) ?? 1);
}
