import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How far a finger moves before it counts as a scrub sideways, or as the page's scroll. */
const SCRUB_AFTER = 6;
const SCROLL_AFTER = 12;

interface Scrub {
  gesture: ComposedGesture;
  /** The hour under the finger. It moves on the UI thread, ahead of `selected`. */
  cursor: SharedValue<number>;
}

export function useScrub(
  count: number,
  width: number,
  selected: number,
  onSelect: (index: number) => void,
): Scrub {
  const cursor = useSharedValue(selected);
  const dragging = useSharedValue(false);

  useEffect(() => {
    if (!dragging.get()) cursor.set(selected);
  }, [cursor, dragging, selected]);

  const gesture = useMemo(() => {
    const moveTo = ({ x }: { x: number }): void => {
      'worklet';
      const index = Math.max(0, Math.min(count - 1, Math.floor((x / width) * count)));
      if (index === cursor.get()) return;
      cursor.set(index);
      scheduleOnRN(onSelect, index);
    };
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('scrub')
        .activeOffsetX([-SCRUB_AFTER, SCRUB_AFTER])
        .failOffsetY([-SCROLL_AFTER, SCROLL_AFTER])
        .onStart((touch) => {
          'worklet';
          dragging.set(true);
          moveTo(touch);
        })
        .onUpdate(moveTo)
        .onFinalize(() => {
          'worklet';
          dragging.set(false);
        }),
      Gesture.Tap().maxDistance(SCROLL_AFTER).maxDuration(5000).onStart(moveTo),
    );
  }, [count, width, cursor, dragging, onSelect]);

  return { gesture, cursor };
}
