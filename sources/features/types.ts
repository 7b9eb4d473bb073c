import type { FeatureKind, MapFeature } from '@/domain/features';
import type { Location } from '@/domain/location';

export interface FireFeatureSource {
  /** Rejects when it cannot tell, since an empty list means "none reported". Returning the same list again saves a redraw. */
  features(kind: FeatureKind, place: Location, now: number): Promise<readonly MapFeature[]>;
}
