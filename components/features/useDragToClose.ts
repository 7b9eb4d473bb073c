import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, type GestureResponderHandlers, PanResponder } from 'react-native';

const STARTS_AFTER = 6;
const CLOSES_AFTER = 72;
/** Points a millisecond. */
const FLICK = 0.8;

interface Drag {
  /** How far down to draw the panel. */
  offset: Animated.Value;
  /** For the part that can be dragged. */
  handlers: GestureResponderHandlers;
}

export function useDragToClose(onClose: () => void): Drag {
  const [dismissals, setDismissals] = useState(0);
  const close = useEffectEvent(onClose);
  useEffect(() => void (dismissals > 0 && close()), [dismissals]);

  // Made once: a new responder would lose a drag that is under way.
  const [drag] = useState((): Drag => {
    const offset = new Animated.Value(0);
    const settle = (): void => offset.setValue(0);
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponder: (_, { dy }) => dy > STARTS_AFTER,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderRelease(_, { dy, vy }) {
        if (dy > CLOSES_AFTER || (dy > CLOSES_AFTER / 3 && vy > FLICK)) setDismissals((count) => count + 1);
        settle();
      },
      onPanResponderTerminate: settle,
    });
    return { offset, handlers: panHandlers };
  });
  return drag;
}
