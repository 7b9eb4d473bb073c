import type { AirQuality } from '@/domain/air';
import type { Location } from '@/domain/location';
import { stationAirSource } from '@/sources/air/station';
import { sampleAirSource } from '@/sources/sample/air';

import { updatePlace } from './places';
import { onStationChange, stationPm25For } from './station';

/** The first that has a reading is used, so a live one beats the sample. */
const SOURCES = [stationAirSource((place, now) => stationPm25For(place, now)), sampleAirSource];

const lastRead = new WeakMap<Location, AirQuality | null>();

/** Returns the same object for as long as nothing has changed. */
export function airQualityFor(place: Location, now: number): AirQuality | null {
  const air = SOURCES.reduce<AirQuality | null>(
    (found, source) => found ?? source.airQuality(place, now),
    null,
  );
  if (JSON.stringify(air) !== JSON.stringify(lastRead.get(place))) lastRead.set(place, air);
  return lastRead.get(place) ?? null;
}

export const onAirChange = (listener: () => void): (() => void) => onStationChange(listener);

/** "Show sample" and "Hide sample" for a real place that has no live AQI. */
export const showSampleAir = (id: string, shown: boolean): void => updatePlace(id, { sampleAir: shown });
