import type { FeatureKind } from '@/domain/features';
import type { Location } from '@/domain/location';

import { sampleFeatureSource } from '../sample/features';
import { majorFireSource } from './majorFires';
import type { FireFeatureSource } from './types';

/** What a layer is made of, its main source first. The user's own records replace the samples. */
export function featureSourcesFor(
  kind: FeatureKind,
  place: Location,
  own: FireFeatureSource | undefined,
): FireFeatureSource[] {
  if (kind !== 'burnScar') return [own ?? sampleFeatureSource];
  // At a real place this layer holds only real fires.
  const main = own ?? (place.sample ? sampleFeatureSource : undefined);
  return main ? [main, majorFireSource] : [majorFireSource];
}
