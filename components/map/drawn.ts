import type { Feature, Geometry, GeoJsonProperties } from 'geojson';

import type { FeatureKind, MapFeature } from '@/domain/features';
import type { Location } from '@/domain/location';
import type { Frame } from '@/domain/mapImagery';
import type { BaseLayer } from '@/domain/settings';
import type { Units } from '@/domain/units';
import { formatSpeed, formatTemp } from '@/locales/values';
import type { FeatureLayer } from '@/stores/featureLayers';
import type { WarningArea } from '@/stores/warningAreas';

import { severityColor } from '../kit/theme';
import type { MapLook } from './baseStyle';
import { featureMarks } from './featureMarks';
import { dot, fill, outline, symbol } from './marks';
import type { Drawn, DrawnSource } from './scene';

// Each thing on the map as plain MapLibre data, which both views draw.

const shape = (geometry: Geometry, properties: GeoJsonProperties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

const sourceOf = (features: Feature[]): DrawnSource => ({
  type: 'geojson',
  data: { type: 'FeatureCollection', features },
});

export const drawnFeatures = (kind: FeatureKind, data: FeatureLayer['data'], look: MapLook): Drawn => ({
  slot: kind,
  source: { type: 'geojson', data },
  layers: featureMarks(kind, look),
});

export const drawnWarnings = (areas: readonly WarningArea[], { palette }: MapLook): Drawn => ({
  slot: 'warnings',
  source: sourceOf(
    areas
      .filter(({ geometry }) => geometry.coordinates.length > 0)
      .map(({ alert, geometry }) => shape(geometry, { color: severityColor(alert.severity, palette) }))
      .reverse(),
  ),
  layers: [
    fill('warnings', { 'fill-color': ['get', 'color'], 'fill-opacity': 0.06 }),
    outline('warnings', { 'line-color': ['get', 'color'], 'line-width': 1.5, 'line-dasharray': [1, 2] }),
  ],
});

export const drawnPlaces = (places: readonly Location[], look: MapLook): Drawn => ({
  slot: 'places',
  source: sourceOf(
    places.map(({ name, lat, lon }) => shape({ type: 'Point', coordinates: [lon, lat] }, { name })),
  ),
  layers: [
    dot('places', {
      'circle-color': look.palette.ink,
      'circle-radius': 5,
      'circle-stroke-color': look.palette.page,
      'circle-stroke-width': 2,
    }),
    symbol('places', look, { 'text-field': ['get', 'name'], 'text-anchor': 'top', 'text-offset': [0, 0.6] }),
  ],
});

export const drawnHighlight = (feature: MapFeature | undefined, { palette }: MapLook): Drawn => ({
  slot: 'highlight',
  source: sourceOf(feature ? [shape(feature.geometry)] : []),
  layers: [
    outline('highlight', { 'line-color': palette.ink, 'line-width': 3 }),
    dot('highlight', {
      'circle-opacity': 0,
      'circle-radius': 18,
      'circle-stroke-color': palette.ink,
      'circle-stroke-width': 3,
    }),
  ],
});

export function drawnFrame(layer: BaseLayer, frame: Frame, units: Units, look: MapLook): Drawn[] {
  const opacity = layer === 'satellite' ? 0.95 : layer === 'radar' ? 0.75 : 0.55;
  const picture: Drawn = {
    slot: 'imagery',
    source: { type: 'image', url: frame.url, coordinates: frame.corners },
    layers: [
      {
        id: 'imagery',
        type: 'raster',
        source: 'imagery',
        paint: { 'raster-opacity': opacity, 'raster-fade-duration': 0 },
      },
    ],
  };
  if (frame.readings.length === 0) return [picture];
  const format = layer === 'wind' ? formatSpeed : formatTemp;
  const readings = frame.readings.map(({ at, value, fromDeg }) =>
    shape({ type: 'Point', coordinates: at }, { text: format(value, units), toward: (fromDeg ?? 0) + 180 }),
  );
  const marks = symbol('readings', look, {
    'text-field': ['get', 'text'],
    ...(layer === 'wind' && {
      'icon-image': 'arrow',
      'icon-size': 1.3,
      'icon-rotate': ['get', 'toward'],
      'text-anchor': 'top',
      'text-offset': [0, 0.9],
    }),
  });
  return [picture, { slot: 'readings', source: sourceOf(readings), layers: [marks] }];
}
