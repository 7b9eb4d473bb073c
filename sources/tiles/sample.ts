import { mapImageUrl } from '@/device/mapAssets';
import type { Frame, Reading } from '@/domain/mapImagery';
import type { ImageryLayer } from '@/domain/mapLayers';
import { offsetKm } from '@/domain/mapView';
import { HOUR, MINUTE } from '@/domain/time';

import { sampleTempC, sampleWindFromDeg, sampleWindMs } from './sampleFields';
import type { ImageryRequest, TileSource } from './types';

interface Loop {
  hours: [first: number, last: number];
  step: number;
  /** From the middle of the picture to its edge. */
  reachKm: number;
  driftKmh: number;
  read?(x: number, y: number): Omit<Reading, 'at'>;
}

const FIELD: Loop = { hours: [0, 12], step: HOUR, reachKm: 1100, driftKmh: 18 };

const loopOf = (layer: ImageryLayer, satWindowH: number): Loop =>
  (
    ({
      radar: { hours: [-2, 1], step: 10 * MINUTE, reachKm: 650, driftKmh: 45 },
      satellite: { hours: [-satWindowH, 0], step: 30 * MINUTE, reachKm: 1600, driftKmh: 25 },
      wind: { ...FIELD, read: (x, y) => ({ value: sampleWindMs(x, y), fromDeg: sampleWindFromDeg(x, y) }) },
      temperature: { ...FIELD, read: (x, y) => ({ value: sampleTempC(x, y), fromDeg: null }) },
    }) satisfies Record<ImageryLayer, Loop>
  )[layer];

const READING_OFFSETS = Array.from({ length: 14 }, (_, index) => (index - 6.5) * 0.1);

function framesOf({ layer, around, satWindowH, now }: ImageryRequest, url: string): Frame[] {
  const { hours, step, reachKm, driftKmh, read } = loopOf(layer, satWindowH);
  const latest = Math.floor(now / step) * step;
  return Array.from({ length: ((hours[1] - hours[0]) * HOUR) / step + 1 }, (_, index) => {
    const ahead = hours[0] * HOUR + index * step;
    const east = (driftKmh * ahead) / HOUR / reachKm;
    const north = east / 3;
    const at = (x: number, y: number): Reading['at'] => offsetKm(around, x * reachKm, y * reachKm);
    const corner = (x: number, y: number): Reading['at'] => at(x + east, y + north);
    return {
      time: latest + ahead,
      url,
      corners: [corner(-1, 1), corner(1, 1), corner(1, -1), corner(-1, -1)],
      readings: read
        ? READING_OFFSETS.flatMap((x) =>
            READING_OFFSETS.map((y) => ({ at: at(x, y), ...read(x - east, y - north) })),
          )
        : [],
    };
  });
}

/** One bundled picture a layer, which drifts over the place as a weather system does. */
export const sampleTileSource: TileSource = {
  async imagery(request) {
    const url = await mapImageUrl(request.layer);
    return { sample: true, fetchedAt: request.now, frames: framesOf(request, url) };
  },
};
