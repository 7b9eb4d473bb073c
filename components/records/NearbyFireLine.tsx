import type { ReactNode } from 'react';

import type { Location } from '@/domain/location';

export function NearbyFireLine(_: { place: Location }): ReactNode {
  return null;
}
