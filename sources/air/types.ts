import type { AirQuality } from '@/domain/air';
import type { Location } from '@/domain/location';

export interface AirQualitySource {
  /** What the source holds for the place now. A remote one fetches on its own schedule, and answers from that. */
  airQuality(place: Location, now: number): AirQuality | null;
}
