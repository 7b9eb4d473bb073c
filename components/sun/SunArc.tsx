import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { tick } from '@/device/haptics';
import type { Daylight } from '@/domain/daylight';
import { clamp } from '@/domain/numbers';
import { MINUTE } from '@/domain/time';

import { usePalette } from '../kit/theme';

interface SunArcProps extends Daylight {
  height: number;
  now: number;
  chosen: number | null;
  onChoose(time: number | null): void;
}

const RADIUS = 12;
const DRAG_STEP = 5 * MINUTE;

function MeasuredArc({
  sunrise,
  sunset,
  width,
  height,
  now,
  chosen,
  onChoose,
}: SunArcProps & { width: number }): ReactNode {
  const { ink, page, faint } = usePalette();
  const run = Math.max(1, width - 2 * RADIUS);
  const rise = height - 2 * RADIUS;
  const horizon = height - RADIUS;
  const shown = chosen ?? now;
  const shareShown = clamp((shown - sunrise) / (sunset - sunrise || 1), 0, 1);

  const share = useSharedValue(shareShown);
  const dragged = useSharedValue<number | null>(null);

  useEffect(() => {
    if (dragged.get() === null) share.set(withTiming(shareShown, { duration: 200 }));
  }, [shareShown, chosen, share, dragged]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        // A mostly vertical move is left to the page's scroll.
        .activeOffsetX([-6, 6])
        .failOffsetY([-14, 14])
        .onUpdate(({ x }) => {
          const along = Math.min(1, Math.max(0, (x - RADIUS) / run));
          const stepped = Math.round((sunrise + along * (sunset - sunrise)) / DRAG_STEP) * DRAG_STEP;
          const time = along === 0 ? sunrise : along === 1 ? sunset : stepped;
          share.set(along);
          if (time !== dragged.get()) scheduleOnRN(onChoose, time);
          dragged.set(time);
        })
        .onEnd(() => {
          dragged.set(null);
          scheduleOnRN(onChoose, null);
          scheduleOnRN(tick);
        }),
    [run, sunrise, sunset, onChoose, share, dragged],
  );

  // The same parabola as the path's quadratic curve.
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: share.get() * run }, { translateY: rise * (2 * share.get() - 1) ** 2 }],
  }));
  const isUp = chosen !== null || (now >= sunrise && now <= sunset);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View style={styles.fill} collapsable={false}>
        <Svg width={width} height={height} aria-hidden>
          <Path d={`M0 ${horizon}h${width}`} stroke={faint} />
          <Path
            d={`M${RADIUS} ${horizon}q${run / 2} ${-2 * rise} ${run} 0`}
            stroke={ink}
            strokeWidth={1.5}
            fill="none"
          />
        </Svg>
        <Animated.View
          testID="sun-marker"
          style={[styles.sun, { borderColor: ink, backgroundColor: isUp ? ink : page }, position]}
        />
      </View>
    </GestureDetector>
  );
}

/** Waits for its width, because an animated style is first drawn with the values that it was mounted with. */
export function SunArc(props: SunArcProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <GestureHandlerRootView>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <MeasuredArc {...props} width={width} />}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sun: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
});
