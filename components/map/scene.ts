import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';

import type { Coordinates } from '@/domain/geo';
import type { Frame } from '@/domain/mapImagery';
import type { Viewpoint } from '@/domain/mapView';

/** What is drawn over the base map, lowest first. Town names go between the areas and the points. */
export const AREA_SLOTS = ['imagery', 'smoke', 'warnings', 'burnScar', 'perimeter'] as const;
export const POINT_SLOTS = [
  'readings',
  'hotspot',
  'lightning',
  'aqi',
  'incident',
  'places',
  'highlight',
] as const;
export type Slot = (typeof AREA_SLOTS | typeof POINT_SLOTS)[number];

/** The hidden layer of the base style that a slot's layers go under, whenever they are added. */
export const anchorOf = (slot: Slot): string => `anchor-${slot}`;

export type DrawnSource =
  { type: 'geojson'; data: GeoJSON | string } | { type: 'image'; url: string; coordinates: Frame['corners'] };

export interface Drawn {
  /** Also the id of its source. */
  slot: Slot;
  source: DrawnSource;
  /** Read when the slot is first drawn; only the source may change after that. */
  layers: LayerSpecification[];
}

/** What the phone's view and the browser's both take. */
export interface MapViewProps {
  /** Read once: give the view a new key to change it. */
  baseStyle: StyleSpecification;
  drawn: readonly Drawn[];
  /** The view starts here, and moves whenever it gets a new object. */
  goal: Viewpoint;
  label: string;
  onMove(viewpoint: Viewpoint): void;
  onTap(point: Coordinates): void;
  onFail(): void;
}

export const MOVE_MS = 300;
