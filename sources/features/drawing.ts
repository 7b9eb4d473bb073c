import type { Feature, FeatureCollection } from 'geojson';

import { publishForMap } from '@/device/blobs';
import {
  type DrawnProps,
  drawnProps,
  type FeatureGeometry,
  type FeatureKind,
  type MapFeature,
  smokeWeight,
} from '@/domain/features';

import { createPacer } from './pacer';

/** GeoJSON, or the address of a file that holds it. */
export type Drawing = FeatureCollection<FeatureGeometry, DrawnProps> | string;

/** Corners and points. Past this, passing an object to the map would hold up the screen. */
const INLINE_LIMIT = 2000;

const drawn = (feature: MapFeature): Feature<FeatureGeometry, DrawnProps> => ({
  type: 'Feature',
  geometry: feature.geometry,
  properties: drawnProps(feature),
});

function cornerCount({ geometry }: MapFeature): number {
  if (geometry.type === 'Point') return 1;
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return rings.reduce((sum, ring) => sum + ring.length, 0);
}

async function* asText(features: readonly MapFeature[]): AsyncGenerator<string> {
  const pace = createPacer();
  yield '{"type":"FeatureCollection","features":[';
  let batch: MapFeature[] = [];
  let corners = 0;
  for (const [index, feature] of features.entries()) {
    batch.push(feature);
    corners += cornerCount(feature);
    const last = index === features.length - 1;
    if (corners < INLINE_LIMIT && !last) continue;
    yield JSON.stringify(batch.map(drawn)).slice(1, -1) + (last ? '' : ',');
    [batch, corners] = [[], 0];
    await pace();
  }
  yield ']}';
}

export async function drawingOf(kind: FeatureKind, features: readonly MapFeature[]): Promise<Drawing> {
  // The map draws in order, and the heaviest smoke belongs on top.
  const ordered = kind === 'smoke' ? [...features].sort((a, b) => smokeWeight(a) - smokeWeight(b)) : features;
  const corners = ordered.reduce((sum, feature) => sum + cornerCount(feature), 0);
  return corners <= INLINE_LIMIT
    ? { type: 'FeatureCollection', features: ordered.map(drawn) }
    : publishForMap(kind, asText(ordered));
}
