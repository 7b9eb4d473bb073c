import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Txt } from './Txt';

interface SectionProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Section({ title, children, style, testID }: SectionProps): ReactNode {
  return (
    <View style={[styles.section, style]} testID={testID}>
      {title && (
        <Txt size="caption" role="heading" aria-level={2}>
          {title}
        </Txt>
      )}
      {children}
    </View>
  );
}

/** Children side by side, wrapping when the text is large. */
export function Line({
  children,
  spread,
  style,
}: Omit<SectionProps, 'title'> & { spread?: boolean }): ReactNode {
  return <View style={[styles.line, spread && styles.spread, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  spread: { justifyContent: 'space-between' },
});
