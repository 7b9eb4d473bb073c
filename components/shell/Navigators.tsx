import { Stack, useIsFocused, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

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

/** A browser only stacks the other tabs behind this one, where the keyboard would still reach them. */
function TabPane({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.pane, !useIsFocused() && styles.hidden]}>{children}</View>;
}
const inPane = ({ children }: { children: ReactNode }): ReactElement => <TabPane>{children}</TabPane>;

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
      screenLayout={inPane}
      tabBar={() => !wide && <TabBar />}
      screenOptions={{ ...PLAIN, sceneStyle: { backgroundColor: page } }}
    />
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  hidden: Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : {},
});
