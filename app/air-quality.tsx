import type { ReactNode } from 'react';

import { deferred } from '@/components/kit/deferred';
import { WithPlace } from '@/components/shell/WithPlace';

const AirScreen = deferred(async () => (await import('@/components/air/AirScreen')).AirScreen);

export default function AirQualityRoute(): ReactNode {
  return <WithPlace screen={AirScreen} />;
}
