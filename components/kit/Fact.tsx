import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spoken } from '@/locales/values';

import { Press } from './Press';
import type { TextSize } from './theme';
import { Txt } from './Txt';

interface FactProps {
  name: string;
  value: string;
  note?: string | null;
  size?: TextSize;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A small name over a large value: a tile, a setting, a field of a sheet. */
export function Fact({ name, value, note, size = 'row', onPress, style }: FactProps): ReactNode {
  const lines = (
    <>
      <Txt size="caption">{name}</Txt>
      <Txt size={size}>{value}</Txt>
      {note && (
        <Txt size="fine" muted>
          {note}
        </Txt>
      )}
    </>
  );
  return onPress ? (
    <Press label={spoken(name, value, note)} onPress={onPress} style={[styles.fact, style]}>
      {lines}
    </Press>
  ) : (
    <View accessible style={[styles.fact, style]}>
      {lines}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
});
