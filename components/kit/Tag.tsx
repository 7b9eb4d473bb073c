import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from './theme';
import { Txt } from './Txt';

/** A boxed word. Solid is kept for "Official". */
export function Tag({ children, solid }: { children: string; solid?: boolean }): ReactNode {
  const { ink, page } = usePalette();
  return (
    <Txt
      size="fine"
      color={solid ? page : ink}
      style={[styles.tag, { borderColor: ink }, solid && { backgroundColor: ink }]}
    >
      {children}
    </Txt>
  );
}

const styles = StyleSheet.create({
  tag: { borderWidth: 1, paddingHorizontal: 7, paddingVertical: 1 },
});
