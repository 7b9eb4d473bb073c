import type { ReactNode } from 'react';

import type { Location } from '@/domain/location';

export function SunSection(_: { place: Location }): ReactNode {
  return null;
}
