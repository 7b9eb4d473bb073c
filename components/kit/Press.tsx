import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { tick } from '@/device/haptics';

import { TARGET } from './theme';

export interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says in place of the contents. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Press({ label, onPress, role = 'button', style, ...pressable }: PressProps): ReactNode {
  return (
    <Pressable
      {...pressable}
      role={role}
      aria-label={label}
      onPress={() => {
        tick();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, (pressed || pressable.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
