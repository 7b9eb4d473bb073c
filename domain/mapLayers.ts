import * as z from 'zod/mini';

import { BASE_LAYERS, type BaseLayer } from './settings';

/** In the picker's order. */
export const OVERLAYS = [
  'warnings',
  'incident',
  'perimeter',
  'hotspot',
  'smoke',
  'burnScar',
  'lightning',
  'aqi',
] as const;
export type Overlay = (typeof OVERLAYS)[number];

/** The Fire base is the plain map, with no picture over it. */
export type ImageryLayer = Exclude<BaseLayer, 'fire'>;

export const SATELLITE_WINDOWS = [6, 24] as const;
export type SatelliteWindow = (typeof SATELLITE_WINDOWS)[number];

const switches = z.partialRecord(z.enum(OVERLAYS), z.boolean());

export const mapPrefsSchema = z.object({
  /** The last choice, and the default layer that it was chosen over. */
  baseLayer: z.nullable(z.object({ chosen: z.enum(BASE_LAYERS), over: z.enum(BASE_LAYERS) })),
  /** Only the switches that the user has set. Sample places keep their own, so a trial never spills over. */
  overlays: z.object({ real: switches, sample: switches }),
  satWindowH: z.literal(SATELLITE_WINDOWS),
});
export type MapPrefs = z.infer<typeof mapPrefsSchema>;

export const DEFAULT_MAP_PREFS: MapPrefs = {
  baseLayer: null,
  overlays: { real: {}, sample: {} },
  satWindowH: 6,
};

/** A choice lasts until the default layer is changed in Settings. */
export const baseLayerOf = ({ baseLayer }: MapPrefs, defaultLayer: BaseLayer): BaseLayer =>
  baseLayer?.over === defaultLayer ? baseLayer.chosen : defaultLayer;

/** Made-up records stay off a real place's map until they are asked for. */
export function isOverlayOn(
  { overlays }: MapPrefs,
  overlay: Overlay,
  sample: { place: boolean; layer: boolean },
): boolean {
  return overlays[sample.place ? 'sample' : 'real'][overlay] ?? (sample.place || !sample.layer);
}
