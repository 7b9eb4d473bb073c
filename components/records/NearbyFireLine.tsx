import type { ReactNode } from 'react';

import type { Location } from '@/domain/location';
import { DAY, isOlderThan } from '@/domain/time';
import { useNow } from '@/stores/clock';
import { useFireFeatures } from '@/stores/fireFeatures';

import { deferred } from '../kit/deferred';

const NearestFire = deferred(async () => (await import('./NearestFire')).NearestFire);

/** Loads nothing more unless the user has records of fires from the past day. */
export function NearbyFireLine({ place }: { place: Location }): ReactNode {
  const now = useNow();
  const fresh = useFireFeatures(({ files: { incident, perimeter } }) =>
    [incident, perimeter].some((file) => !isOlderThan(file?.asOf, DAY, now)),
  );
  return fresh && <NearestFire place={place} />;
}
