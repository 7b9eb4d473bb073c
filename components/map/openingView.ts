import type { Bounds, MapFeature } from '@/domain/features';
import { boundsOf } from '@/domain/features/geometry';
import type { Coordinates } from '@/domain/geo';
import type { Overlay } from '@/domain/mapLayers';
import { fitBounds, PLACE_ZOOM, REGION_ZOOM, type Size, type Viewpoint, withPoint } from '@/domain/mapView';

import type { MapLayers } from './useMapLayers';

/** What led to the map this time. */
export interface Opening {
  /** Where it was when the user left for the picker. */
  left?: Viewpoint;
  /** The layer that was last switched on. */
  picked?: Overlay | 'imagery';
  /** Its sheet starts open. */
  feature?: MapFeature;
}

export function openingView(
  { left, picked, feature }: Opening,
  layers: MapLayers,
  place: Coordinates,
  size: Size,
): Viewpoint {
  const at = (zoom: number): Viewpoint => ({ lat: place.lat, lon: place.lon, zoom });
  const withPlace = (bounds: Bounds): Viewpoint => fitBounds(withPoint(bounds, place), size);
  if (feature) return withPlace(boundsOf(feature.geometry));
  const kind = layers.kinds.find((name) => name === picked);
  // Samples lie near the place and are brought into view; the user's own records can span a continent.
  const samples = kind && layers.features[kind].sample && layers.features[kind].bounds;
  if (samples) return withPlace(samples);
  if (left && picked !== 'imagery') return left;
  return at(layers.base === 'fire' ? PLACE_ZOOM : REGION_ZOOM);
}
