import type { ReactNode } from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { WithPlace } from '@/components/shell/WithPlace';

export default function HomeRoute(): ReactNode {
  return <WithPlace screen={HomeScreen} />;
}
