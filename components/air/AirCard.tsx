import type { ReactNode } from 'react';

import type { Weather } from '@/domain/weather';

export function AirCard(_: { weather: Weather }): ReactNode {
  return null;
}
