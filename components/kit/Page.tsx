import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SampleBand } from './Band';
import { Header, type HeaderProps } from './Header';
import { COLUMN_WIDTH, DARK, SECTION_GAP, useLayout, usePalette } from './theme';

interface PageProps extends HeaderProps {
  /** Shows the band that says the data is made up. */
  sample?: boolean;
  /** Full-width content above the column. */
  lead?: ReactNode;
  /** False where the content scrolls by itself; it then gets the whole area, with no margins. */
  scroll?: boolean;
  maxWidth?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** The shell of every screen. */
export function Page({
  sample,
  lead,
  scroll = true,
  maxWidth = COLUMN_WIDTH,
  refreshControl,
  children,
  ...header
}: PageProps): ReactNode {
  const palette = usePalette();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar keeps the content clear of the home bar.
  const paddingBottom = SECTION_GAP + (header.back ? insets.bottom : 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <Header {...header} />
      {sample && <SampleBand />}
      {scroll ? (
        <ScrollView
          refreshControl={refreshControl}
          // So that a page of plain text can be scrolled by keyboard.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          indicatorStyle={palette === DARK ? 'white' : 'black'}
        >
          {lead}
          <View style={[styles.column, { maxWidth, paddingHorizontal: gutter, paddingBottom }]}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingTop: 16, gap: SECTION_GAP },
});
