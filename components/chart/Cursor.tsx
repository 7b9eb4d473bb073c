import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '../kit/theme';
import { axisRange } from './axes';
import type { Plotted } from './Lines';

const DOT = 14;

interface CursorProps extends Plotted {
  index: SharedValue<number>;
  width: number;
  height: number;
}

export const Cursor = memo(function Cursor({ index, values, axis, width, height }: CursorProps): ReactNode {
  const { ink, page } = usePalette();
  const [bottom, top] = axisRange(axis);
  const slot = width / values.length;
  const dotTops = values.map((value) => (value === null ? null : ((top - value) / (top - bottom)) * height));

  const across = useAnimatedStyle(() => ({ transform: [{ translateX: (index.get() + 0.5) * slot }] }));
  const down = useAnimatedStyle(() => {
    const dotTop = dotTops[index.get()] ?? null;
    return { opacity: dotTop === null ? 0 : 1, transform: [{ translateY: dotTop ?? 0 }] };
  });

  return (
    <Animated.View style={[styles.line, { backgroundColor: ink }, across]}>
      <Animated.View
        testID="chart-dot"
        style={[styles.dot, { backgroundColor: ink, borderColor: page }, down]}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1, pointerEvents: 'none' },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: -DOT / 2,
    marginLeft: (1 - DOT) / 2,
    borderRadius: DOT / 2,
    borderWidth: 2,
  },
});
