import type { ReactNode } from 'react';

import { deferred } from '@/components/kit/deferred';
import { WithPlace } from '@/components/shell/WithPlace';

const FireDetailScreen = deferred(async () => (await import('@/components/chart/screens')).FireDetailScreen);

export default function FireRiskRoute(): ReactNode {
  return <WithPlace screen={FireDetailScreen} />;
}
