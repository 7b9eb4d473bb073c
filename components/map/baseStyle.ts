import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { MAP_ROOT } from '@/device/mapAssets';
import { DEEPEST_TILES } from '@/domain/mapView';

import { DARK, type Palette } from '../kit/theme';
import { anchorOf, AREA_SLOTS, POINT_SLOTS, type Slot } from './scene';

// Android's bridge reads any list that starts with a string as an expression.
export const FONT: ExpressionSpecification = ['literal', ['PublicSans']];

/** How the map is coloured. `earth` is the true-colour ground under satellite pictures. */
export interface MapLook {
  palette: Palette;
  earth: boolean;
  textScale: number;
}

function groundColors({ palette, earth }: MapLook): Record<'land' | 'water' | 'line' | 'county', string> {
  if (earth) return { land: '#4F5A33', water: '#0B2140', line: '#E0E0E0', county: 'rgba(255,255,255,0.2)' };
  return palette === DARK
    ? { land: '#1A1A1A', water: '#03080F', line: '#7A7A7A', county: 'rgba(255,255,255,0.15)' }
    : { land: '#F4F4F4', water: '#CFDAE3', line: '#808080', county: 'rgba(0,0,0,0.15)' };
}

export const labelPaint = ({ ink, page }: Palette): SymbolLayerSpecification['paint'] => ({
  'text-color': ink,
  'text-halo-color': page,
  'text-halo-width': 1.4,
});

const anchor = (slot: Slot): LayerSpecification => ({
  id: anchorOf(slot),
  type: 'background',
  layout: { visibility: 'none' },
});

export function baseStyle(look: MapLook): StyleSpecification {
  const { land, water, line, county } = groundColors(look);
  const from = (name: string) => ({ id: name, source: 'base', 'source-layer': name });
  const stroke = (name: string, color: string, width: number): LayerSpecification => ({
    ...from(name),
    type: 'line',
    paint: { 'line-color': color, 'line-width': width },
  });
  const isDue: ExpressionSpecification = ['<=', ['get', 'zoom'], ['zoom']];
  const [imagery, ...areas] = AREA_SLOTS;
  return {
    version: 8,
    glyphs: `${MAP_ROOT}glyphs/{fontstack}/{range}.pbf`,
    sprite: `${MAP_ROOT}sprite`,
    sources: {
      base: { type: 'vector', tiles: [`${MAP_ROOT}tiles/{z}/{x}/{y}.pbf`], maxzoom: DEEPEST_TILES },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': water } },
      {
        ...from('land'),
        type: 'fill',
        paint: look.earth ? { 'fill-pattern': 'ground' } : { 'fill-color': land },
      },
      { ...from('lakes'), type: 'fill', paint: { 'fill-color': water } },
      stroke('rivers', water, 1.5),
      anchor(imagery),
      stroke('counties', county, 1),
      { ...stroke('land', line, 0.7), id: 'coast' },
      stroke('states', line, 1),
      stroke('borders', line, 1.5),
      ...areas.map(anchor),
      {
        ...from('towns'),
        type: 'symbol',
        filter: isDue,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': FONT,
          'text-size': 12 * look.textScale,
          'text-padding': 10,
          'symbol-sort-key': ['get', 'zoom'],
        },
        paint: { ...labelPaint(look.palette), 'text-opacity': 0.8 },
      },
      ...POINT_SLOTS.map(anchor),
    ],
  };
}
