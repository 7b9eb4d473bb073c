import type { ReactNode } from 'react';

import { deferred } from '@/components/kit/deferred';
import { WithPlace } from '@/components/shell/WithPlace';

const MetricScreen = deferred(async () => (await import('@/components/chart/screens')).MetricScreen);

export default function ChartRoute(): ReactNode {
  return <WithPlace screen={MetricScreen} />;
}
