import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spoken } from '@/locales/values';

import { Press } from './Press';
import { usePalette } from './theme';
import { Txt } from './Txt';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  muted?: boolean;
  /** Shown at the far end of the row, such as a tag. Say the same in `hint`. */
  trailing?: ReactNode;
  hint?: string;
}

export function Toggle({ label, on, onChange, muted, trailing, hint }: ToggleProps): ReactNode {
  const palette = usePalette();
  const color = muted ? palette.muted : palette.ink;
  return (
    <Press
      role="switch"
      aria-checked={on}
      label={spoken(label, hint)}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={[styles.switch, on && styles.switchOn]}>
        <View style={[styles.dot, { borderColor: color }, on && { backgroundColor: color }]} />
        <View style={[styles.stem, { backgroundColor: color }]} />
      </View>
      <Txt size="row" color={color} style={styles.words}>
        {label}
      </Txt>
      {trailing}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  switch: { flexDirection: 'row', alignItems: 'center' },
  switchOn: { flexDirection: 'row-reverse' },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  stem: { width: 15, height: 2 },
  words: { flex: 1 },
});
