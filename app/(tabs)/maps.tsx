import type { ReactNode } from 'react';

import { deferred } from '@/components/kit/deferred';
import { WithPlace } from '@/components/shell/WithPlace';

const MapsScreen = deferred(async () => (await import('@/components/map/MapsScreen')).loadMapsScreen());

export default function MapsRoute(): ReactNode {
  return <WithPlace screen={MapsScreen} />;
}
