import type { ReactNode } from 'react';

import { AlertScreen } from '@/components/alerts/AlertScreen';
import { WithPlace } from '@/components/shell/WithPlace';

export default function AlertsRoute(): ReactNode {
  return <WithPlace screen={AlertScreen} />;
}
