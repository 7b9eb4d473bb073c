import type { Position } from 'geojson';

import type { FeatureGeometry } from '@/domain/features';

import { parseNumber } from './numbers';

/** From the file's coordinates to longitude and latitude. */
export type Projection = (position: Position) => Position;

/** Outlines that cross the 180th meridian are sometimes written past it. */
const WIDEST = { point: 180, outline: 360 };

function degrees(value: unknown, widest: number, project?: Projection): Position | null {
  if (!Array.isArray(value)) return null;
  const [x, y] = [parseNumber(value[0], '.'), parseNumber(value[1], '.')];
  // 0, 0 is how some systems write "no position".
  if (!Number.isFinite(x + y) || (x === 0 && y === 0)) return null;
  const [lon = NaN, lat = NaN] = project ? project([x, y]) : [x, y];
  return Math.abs(lon) <= widest && Math.abs(lat) <= 90 ? [lon, lat] : null;
}

/** Null unless every item can be read: an outline with a part missing would mislead. */
function allOf<T>(items: unknown, read: (item: unknown) => T | null): T[] | null {
  const results = Array.isArray(items) ? items.map(read) : [];
  return results.length === 0 || results.includes(null) ? null : (results as T[]);
}

function ring(value: unknown, project?: Projection): Position[] | null {
  const corners = allOf(value, (corner) => degrees(corner, WIDEST.outline, project));
  const first = corners?.[0];
  if (!corners || !first) return null;
  if (String(first) !== String(corners.at(-1))) corners.push(first);
  // Simplified outlines hold slivers of one or two corners, which the geometry libraries reject.
  while (corners.length < 4) corners.push(first);
  return corners;
}

export function pointAt(position: unknown, project?: Projection): FeatureGeometry | null {
  const coordinates = degrees(position, WIDEST.point, project);
  return coordinates && { type: 'Point', coordinates };
}

export function readGeometry(geometry: unknown, project?: Projection): FeatureGeometry | null {
  const { type, coordinates } = geometry as { type?: unknown; coordinates?: unknown };
  const polygon = (rings: unknown): Position[][] | null => allOf(rings, (corners) => ring(corners, project));
  if (type === 'Point') return pointAt(coordinates, project);
  if (type === 'Polygon') {
    const rings = polygon(coordinates);
    return rings && { type, coordinates: rings };
  }
  const polygons = type === 'MultiPolygon' ? allOf(coordinates, polygon) : null;
  return polygons && { type: 'MultiPolygon', coordinates: polygons };
}
