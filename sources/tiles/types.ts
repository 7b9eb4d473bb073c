import type { Coordinates } from '@/domain/geo';
import type { Imagery } from '@/domain/mapImagery';
import type { ImageryLayer, SatelliteWindow } from '@/domain/mapLayers';

export interface ImageryRequest {
  layer: ImageryLayer;
  around: Coordinates;
  satWindowH: SatelliteWindow;
  now: number;
}

export interface TileSource {
  /** Rejects unless the pictures can be shown. */
  imagery(request: ImageryRequest): Promise<Imagery>;
}
