import { area } from '@turf/area';

import { type Bounds, DENSITIES, type MapFeature, smokeWeight } from '../features';
import { type Coordinates, radians } from '../geo';
import { boundsOf, KM_PER_DEGREE, kmTo, wrapped } from './geometry';

/** Features with the box around each. A scan of the boxes takes a millisecond for 100,000, so there is no tree. */
export interface FeatureIndex {
  features: readonly MapFeature[];
  boxes: Float64Array;
  /** Around them all; null with no features. */
  bounds: Bounds | null;
}

export function indexFeatures(features: readonly MapFeature[]): FeatureIndex {
  const boxes = new Float64Array(features.length * 4);
  const all: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  features.forEach(({ geometry }, index) => {
    const box = boundsOf(geometry);
    boxes.set(box, index * 4);
    all[0] = Math.min(all[0], box[0]);
    all[1] = Math.min(all[1], box[1]);
    all[2] = Math.max(all[2], box[2]);
    all[3] = Math.max(all[3], box[3]);
  });
  return { features, boxes, bounds: features.length > 0 ? all : null };
}

/** A view may cross the 180th meridian, written either as 170 to 190 or as 170 to -170. */
function within({ features, boxes }: FeatureIndex, [west, south, east, north]: Bounds): MapFeature[] {
  const halfWidth = (east < west ? east + 360 - west : east - west) / 2;
  return features.filter((_, index) => {
    const at = index * 4;
    if ((boxes[at + 1] ?? 0) > north || (boxes[at + 3] ?? 0) < south) return false;
    const left = boxes[at] ?? 0;
    const half = ((boxes[at + 2] ?? 0) - left) / 2;
    return Math.abs(wrapped(left + half - west - halfWidth)) <= halfWidth + half;
  });
}

export interface Found {
  feature: MapFeature;
  km: number;
}

const measured = (indexes: readonly FeatureIndex[], bounds: Bounds, from: Coordinates): Found[] =>
  indexes
    .flatMap((index) => within(index, bounds))
    .map((feature) => ({ feature, km: kmTo(feature.geometry, from) }));

/** Nearest first. */
export const findInBounds = (indexes: readonly FeatureIndex[], bounds: Bounds, from: Coordinates): Found[] =>
  measured(indexes, bounds, from).sort(
    (a, b) => a.km - b.km || smokeWeight(b.feature) - smokeWeight(a.feature),
  );

/** Nearest first. */
export function findAround(indexes: readonly FeatureIndex[], point: Coordinates, radiusKm: number): Found[] {
  const northward = radiusKm / KM_PER_DEGREE;
  const eastward = Math.min(
    180,
    northward / Math.cos(radians(Math.min(90, Math.abs(point.lat) + northward))),
  );
  const box: Bounds = [
    point.lon - eastward,
    point.lat - northward,
    point.lon + eastward,
    point.lat + northward,
  ];
  return findInBounds(indexes, box, point).filter(({ km }) => km <= radiusKm);
}

/** What a tap touches, smallest first: points, then outlines, then smoke from the heaviest down. */
export function findTapped(
  indexes: readonly FeatureIndex[],
  tap: Coordinates,
  reachKm: number,
): MapFeature[] {
  const ranked = findAround(indexes, { lat: tap.lat, lon: wrapped(tap.lon) }, reachKm).map(
    ({ feature, km }) => {
      const { kind, geometry } = feature;
      // A marker is wider than a hotspot's dot, and must be reachable in a crowd of them.
      if (geometry.type === 'Point')
        return { feature, tier: 0, size: kind === 'hotspot' ? km : km - reachKm / 3 };
      return {
        feature,
        tier: kind === 'smoke' ? 1 + DENSITIES.length - smokeWeight(feature) : 1,
        size: area(geometry),
      };
    },
  );
  return ranked.sort((a, b) => a.tier - b.tier || a.size - b.size).map(({ feature }) => feature);
}
