import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useLayout, usePalette } from '../kit/theme';
import { SectionNav } from './SectionNav';

export function SectionTabs(): ReactNode {
  const { wide } = useLayout();
  const { page } = usePalette();
  return (
    <Tabs
      tabBar={() => !wide && <SectionNav />}
      screenOptions={{ headerShown: false, animation: 'none', sceneStyle: { backgroundColor: page } }}
    />
  );
}
