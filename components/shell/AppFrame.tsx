import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIGHT, useLayout, usePalette } from '../kit/theme';
import { SectionNav } from './SectionNav';
import { StorageNotice } from './StorageNotice';

/** Everything around the screens: system bars, safe area and sidebar. */
export function AppFrame({ pathname, children }: { pathname: string; children: ReactNode }): ReactNode {
  const palette = usePalette();
  const { wide } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const barStyle = palette === LIGHT ? 'dark' : 'light';

  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: palette.page, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {wide && <SectionNav pathname={pathname} sidebar />}
      <View role="main" style={styles.screens}>
        <StorageNotice />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
