import { blendObstacle } from '@/domain/blend';
import type { Obs } from '@/domain/forecast';
import type { Location } from '@/domain/location';
import { pm25For, type StationPm25 } from '@/domain/station';

import type { Trigger } from './placeCache';
import { changeStation, connectedStation, sweepLeftovers, useStation } from './stationRecord';

export { loadStation } from './stationRecord';

/** The reading to blend into the place now, if any. Returns the same object until a new one arrives. */
export function readingToBlend(place: Location, now: number): Obs | null {
  const station = connectedStation();
  return station && !blendObstacle(station, place, now) ? station.report.reading : null;
}

/** Outdoor PM2.5 that counts for the place now, if any. Returns the same object until a new one arrives. */
export function stationPm25For(place: Location, now: number): StationPm25 | null {
  const station = connectedStation();
  return station && pm25For(station, place, now);
}

export const onStationChange = (listener: () => void): (() => void) => useStation.subscribe(listener);

export const setBlend = (blend: boolean): void => void changeStation((station) => ({ ...station, blend }));

export async function refreshStation(trigger: Trigger): Promise<void> {
  // Not every minute: a locked desktop keyring asks for its password each time.
  if (trigger !== 'timer') void sweepLeftovers();
  if (connectedStation()) await (await import('./stationPolling')).pollStation(trigger);
}
