import { useEffect, useState } from 'react';

import type { Coordinates } from '@/domain/geo';
import type { Imagery } from '@/domain/mapImagery';
import type { SatelliteWindow } from '@/domain/mapLayers';
import type { BaseLayer } from '@/domain/settings';
import { MINUTE } from '@/domain/time';
import { sampleTileSource } from '@/sources/tiles/sample';

import { useClock } from './clock';

export interface ImageryState {
  status: 'loading' | 'ready' | 'failed';
  /** Null for the Fire base, which has no pictures. */
  data: Imagery | null;
  retry(): void;
}

const REFRESH_EVERY = 10 * MINUTE;

export function useImagery(
  layer: BaseLayer,
  { lat, lon }: Coordinates,
  satWindowH: SatelliteWindow,
): ImageryState {
  const period = useClock(({ now }) => Math.floor(now / REFRESH_EVERY));
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ subject: string; data: Imagery | null }>();
  const subject = [layer, lat, lon, attempt].join();

  useEffect(() => {
    if (layer === 'fire') return;
    let wanted = true;
    void sampleTileSource
      .imagery({ layer, around: { lat, lon }, satWindowH, now: Date.now() })
      .catch(() => null)
      .then((data) => wanted && setAnswer({ subject, data }));
    return () => void (wanted = false);
  }, [layer, lat, lon, satWindowH, period, subject]);

  const retry = (): void => setAttempt(attempt + 1);
  if (answer?.subject !== subject)
    return { status: layer === 'fire' ? 'ready' : 'loading', data: null, retry };
  return { status: answer.data ? 'ready' : 'failed', data: answer.data, retry };
}
