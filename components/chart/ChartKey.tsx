import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Note } from '../kit/Note';
import { usePalette } from '../kit/theme';
import { DASHES } from './Lines';

export function LineSwatch({ dashed }: { dashed?: boolean }): ReactNode {
  const { ink, muted } = usePalette();
  return (
    <Svg width={18} height={4} aria-hidden style={styles.swatch}>
      <Line
        x1={1}
        x2={17}
        y1={2}
        y2={2}
        stroke={dashed ? muted : ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={dashed ? DASHES : undefined}
      />
    </Svg>
  );
}

/** Says what one mark on a chart means. */
export const KeyEntry = ({ swatch, children }: { swatch: ReactNode; children: string }): ReactNode => (
  <View style={styles.entry}>
    {swatch}
    <Note style={styles.words}>{children}</Note>
  </View>
);

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1, marginRight: 6 },
  swatch: { flexShrink: 0 },
  words: { flexShrink: 1 },
});
