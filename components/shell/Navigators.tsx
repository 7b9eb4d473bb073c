import { Stack, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useLayoutEffect } from 'react';

import { noteRouted } from '@/stores/startup';

import { useLayout, usePalette } from '../kit/theme';
import { AppFrame } from './AppFrame';
import { SectionNav } from './SectionNav';

const PLAIN = { headerShown: false, animation: 'none' } as const;

// Apart from the navigators, so that a change of path does not draw them again.
const RoutedFrame = ({ children }: { children: ReactNode }): ReactNode => (
  <AppFrame pathname={usePathname()}>{children}</AppFrame>
);
const TabBar = (): ReactNode => <SectionNav pathname={usePathname()} />;

export function ScreenStack(): ReactNode {
  const { page } = usePalette();
  useLayoutEffect(noteRouted, []);
  return (
    <RoutedFrame>
      {/* A swipe from anywhere but the edge belongs to the charts. */}
      <Stack
        screenOptions={{ ...PLAIN, fullScreenGestureEnabled: false, contentStyle: { backgroundColor: page } }}
      />
    </RoutedFrame>
  );
}

export function SectionTabs(): ReactNode {
  const { wide } = useLayout();
  const { page } = usePalette();
  return (
    <Tabs
      tabBar={() => !wide && <TabBar />}
      screenOptions={{ ...PLAIN, sceneStyle: { backgroundColor: page } }}
    />
  );
}
