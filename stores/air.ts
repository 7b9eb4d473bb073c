import type { AirQuality } from '@/domain/air';
import type { Location } from '@/domain/location';

/** Returns the same object for as long as nothing has changed. */
export const airQualityFor = (place: Location, now: number): AirQuality | null => null;

export const onAirChange =
  (listener: () => void): (() => void) =>
  () =>
    undefined;
