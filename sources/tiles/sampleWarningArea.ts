import type { Alert } from '@/domain/alerts';
import type { Coordinates } from '@/domain/geo';
import { offsetKm } from '@/domain/mapView';

const CORNERS = [
  [-0.9, 0.7],
  [-0.2, 1],
  [0.7, 0.85],
  [1, 0],
  [0.6, -0.8],
  [-0.3, -1],
  [-1, -0.3],
  [-0.9, 0.7],
] as const;

/** A made-up outline around a sample place. Each lower `rank` gets a wider one, so that all can be seen. */
export function sampleWarningArea(place: Coordinates, rank: number): Alert['polygons'] {
  const reachKm = 38 + 24 * rank;
  return [[CORNERS.map(([x, y]) => offsetKm(place, x * reachKm, y * reachKm))]];
}
