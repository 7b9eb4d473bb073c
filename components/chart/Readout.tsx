import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The words above a chart. They never give height back, so that the chart stays still under a finger. */
export function Readout({ children }: { children: ReactNode }): ReactNode {
  const [tallest, setTallest] = useState({ width: 0, height: 0 });
  return (
    <View style={{ minHeight: tallest.height }} testID="readout">
      <View
        style={styles.lines}
        onLayout={({ nativeEvent: { layout } }) =>
          setTallest((held) => (layout.width !== held.width || layout.height > held.height ? layout : held))
        }
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
});
