import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { FONT, labelPaint, type MapLook } from './baseStyle';
import type { Slot } from './scene';

// The few kinds of mark that every slot is drawn with. A slot uses each kind at most once.

const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
const IS_AREA: ExpressionSpecification = ['!=', ['geometry-type'], 'Point'];

export const fill = (source: Slot, paint: FillLayerSpecification['paint']): LayerSpecification => ({
  id: `${source}-fill`,
  type: 'fill',
  source,
  filter: IS_AREA,
  paint,
});

export const outline = (source: Slot, paint: LineLayerSpecification['paint']): LayerSpecification => ({
  id: `${source}-outline`,
  type: 'line',
  source,
  filter: IS_AREA,
  layout: { 'line-join': 'round' },
  paint,
});

export const dot = (source: Slot, paint: CircleLayerSpecification['paint']): LayerSpecification => ({
  id: `${source}-dot`,
  type: 'circle',
  source,
  filter: IS_POINT,
  paint,
});

export const symbol = (
  source: Slot,
  look: MapLook,
  layout: SymbolLayerSpecification['layout'],
  paint = labelPaint(look.palette),
): LayerSpecification => ({
  id: `${source}-symbol`,
  type: 'symbol',
  source,
  layout: { 'text-font': FONT, 'text-size': 14 * look.textScale, ...layout },
  paint,
});
