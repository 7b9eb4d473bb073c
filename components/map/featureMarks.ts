import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Density, FeatureKind } from '@/domain/features';

import type { Palette } from '../kit/theme';
import type { MapLook } from './baseStyle';
import { aqiSteps, fireColors, scarColor, SMOKE_OPACITY } from './colors';
import { dot, fill, outline, symbol } from './marks';

function fireColor(palette: Palette): ExpressionSpecification {
  const { active, prescribed, out } = fireColors(palette);
  return [
    'case',
    ['==', ['get', 'active'], false],
    out,
    ['==', ['get', 'prescribed'], true],
    prescribed,
    active,
  ];
}

/** Marks shrink as the map zooms out, where thousands can be in view. */
const radius = (far: number, near: number): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  3,
  far,
  9,
  near,
];

const ifDensity = (density: Density): [Density, number] => [density, SMOKE_OPACITY[density]];

export function featureMarks(kind: FeatureKind, look: MapLook): LayerSpecification[] {
  const { palette } = look;
  const { ink, page, muted, level } = palette;
  const edged = { 'circle-stroke-color': page, 'circle-stroke-width': 1 };
  const fire = fireColor(palette);
  const scar = scarColor(palette);
  switch (kind) {
    case 'incident':
    case 'perimeter':
      return [
        fill(kind, { 'fill-color': fire, 'fill-opacity': 0.25 }),
        outline(kind, { 'line-color': fire, 'line-width': 2 }),
        dot(kind, {
          'circle-color': fire,
          'circle-radius': radius(4, 9),
          'circle-stroke-color': ink,
          'circle-stroke-width': 2,
        }),
      ];
    case 'hotspot':
      return [dot(kind, { ...edged, 'circle-color': level.Elevated, 'circle-radius': radius(2, 5) })];
    case 'smoke':
      return [
        fill(kind, {
          'fill-color': muted,
          'fill-opacity': [
            'match',
            ['get', 'density'],
            ...ifDensity('Heavy'),
            ...ifDensity('Medium'),
            SMOKE_OPACITY.Light,
          ],
        }),
        outline(kind, { 'line-color': muted, 'line-width': 0.5 }),
      ];
    case 'burnScar':
      return [
        fill(kind, { 'fill-color': scar, 'fill-opacity': 0.2 }),
        outline(kind, { 'line-color': scar, 'line-width': 1.5, 'line-dasharray': [3, 2] }),
        dot(kind, {
          'circle-opacity': 0,
          'circle-radius': radius(2, 6),
          'circle-stroke-color': scar,
          'circle-stroke-width': 2,
        }),
      ];
    case 'lightning':
      return [symbol(kind, look, { 'icon-image': 'bolt', 'icon-size': 1.4, 'icon-allow-overlap': true })];
    case 'aqi': {
      const steps = aqiSteps(palette).flatMap(({ from, color }) => [from, color]);
      const color = ['step', ['coalesce', ['get', 'aqi'], -1], muted, ...steps] as ExpressionSpecification;
      return [
        dot(kind, { ...edged, 'circle-color': color, 'circle-radius': 14 * look.textScale }),
        symbol(
          kind,
          look,
          {
            'text-field': ['to-string', ['get', 'aqi']],
            'text-size': 12 * look.textScale,
            'text-allow-overlap': true,
          },
          { 'text-color': page },
        ),
      ];
    }
  }
}
