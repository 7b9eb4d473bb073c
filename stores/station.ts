import type { Obs } from '@/domain/forecast';
import type { Location } from '@/domain/location';

import type { Trigger } from './placeCache';

/** The reading to blend into the place now, if any. Returns the same object until a new one arrives. */
export const readingToBlend = (place: Location, now: number): Obs | null => null;

/** Outdoor PM2.5 that counts for the place now, if any. Returns the same object until a new one arrives. */
export const stationPm25For = (
  place: Location,
  now: number,
): {
  time: number;
  microgramsPerM3: number;
  basis: 'nowcast' | 'hourMean' | 'latest';
  sample: boolean;
} | null => null;

export const onStationChange =
  (listener: () => void): (() => void) =>
  () =>
    undefined;

export async function loadStation(): Promise<void> {}

export async function refreshStation(trigger: Trigger): Promise<void> {}
