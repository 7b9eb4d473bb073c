import { NavigationBar } from 'expo-navigation-bar';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '@/locales/i18n';
import { startScheduler } from '@/stores/scheduler';
import { useStartup } from '@/stores/startup';

import { noteFirstFrame, useIsPainted } from '../kit/firstFrame';
import { LIGHT, useLayout, usePalette } from '../kit/theme';
import { SectionNav } from './SectionNav';
import { StorageNotice } from './StorageNotice';

/** Everything around the screens: system bars, safe area, sidebar, and the refresh scheduler. */
export function AppFrame(): ReactNode {
  const { ready } = useStartup();
  const painted = useIsPainted();
  const palette = usePalette();
  const { wide } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const barStyle = palette === LIGHT ? 'dark' : 'light';

  useEffect(() => (ready ? noteFirstFrame() : undefined), [ready]);
  useEffect(() => (painted ? startScheduler() : undefined), [painted]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  if (!ready) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <View
        style={[
          styles.frame,
          { backgroundColor: palette.page, paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {wide && <SectionNav sidebar />}
        <View role="main" style={styles.screens}>
          <StorageNotice />
          <Stack
            screenOptions={{
              headerShown: false,
              animation: 'none',
              contentStyle: { backgroundColor: palette.page },
            }}
          />
        </View>
      </View>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
