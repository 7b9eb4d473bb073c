import { bbox } from '@turf/bbox';
import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';

import type { Bounds, FeatureGeometry } from '../features';
import { type Coordinates, distanceKm, radians } from '../geo';
import { clamp } from '../numbers';

export const KM_PER_DEGREE = 111.195;

/** Where a feature lies, seen from a place. */
export interface Whereabouts {
  inside: boolean;
  /** To the nearest edge; 0 inside. */
  km: number;
  bearingDeg: number;
}

export const coordinatesOf = ([lon = 0, lat = 0]: Position): Coordinates => ({ lat, lon });

export function boundsOf(geometry: FeatureGeometry): Bounds {
  if (geometry.type !== 'Point') return bbox(geometry, { recompute: true }) as Bounds;
  const { lat, lon } = coordinatesOf(geometry.coordinates);
  return [lon, lat, lon, lat];
}

export function centreOf(geometry: FeatureGeometry): Coordinates {
  const [west, south, east, north] = boundsOf(geometry);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Degrees of longitude as -180 to 180. */
export const wrapped = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

// Searched on a flat map centred on `from`, since an outline can have many thousands of corners.
function nearestOnRings(rings: Position[][], from: Coordinates): Coordinates {
  const squeeze = Math.cos(radians(from.lat));
  let nearest = { x: 0, y: 0, squared: Infinity };
  for (const ring of rings) {
    // One turn for the whole ring, or an edge on the far side of the globe would seem to cross it.
    const firstLon = ring[0]?.[0] ?? 0;
    const originLon = firstLon - wrapped(firstLon - from.lon);
    let [lastX, lastY] = [NaN, NaN];
    for (const position of ring) {
      const endX = ((position[0] ?? 0) - originLon) * squeeze;
      const endY = (position[1] ?? 0) - from.lat;
      const dx = lastX - endX;
      const dy = lastY - endY;
      const along = clamp(-(endX * dx + endY * dy) / (dx * dx + dy * dy), 0, 1);
      const x = along ? endX + along * dx : endX;
      const y = along ? endY + along * dy : endY;
      if (x * x + y * y < nearest.squared) nearest = { x, y, squared: x * x + y * y };
      lastX = endX;
      lastY = endY;
    }
  }
  return { lat: from.lat + nearest.y, lon: from.lon + nearest.x / squeeze };
}

/** `from` itself where it is inside. */
function nearestPoint(geometry: FeatureGeometry, from: Coordinates): Coordinates {
  if (geometry.type === 'Point') return coordinatesOf(geometry.coordinates);
  if (booleanPointInPolygon([from.lon, from.lat], geometry)) return from;
  return nearestOnRings(
    geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
    from,
  );
}

export const kmTo = (geometry: FeatureGeometry, from: Coordinates): number =>
  distanceKm(from, nearestPoint(geometry, from));

export function whereabouts(geometry: FeatureGeometry, from: Coordinates): Whereabouts {
  const nearest = nearestPoint(geometry, from);
  return {
    inside: nearest === from,
    km: distanceKm(from, nearest),
    bearingDeg: (bearing([from.lon, from.lat], [nearest.lon, nearest.lat]) + 360) % 360,
  };
}
