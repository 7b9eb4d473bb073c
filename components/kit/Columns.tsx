import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTION_GAP, useLayout } from './theme';

/** Two parts, side by side on a wide screen and one under the other elsewhere. */
export function Columns({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { wide } = useLayout();
  const column = [styles.stack, wide && styles.column];
  return (
    <View style={wide ? styles.columns : styles.stack}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SECTION_GAP },
  columns: { flexDirection: 'row', gap: 56 },
  column: { flex: 1, minWidth: 0 },
});
