import type { ViewProps } from 'react-native';

import { clamp } from '@/domain/numbers';

const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -6,
  PageUp: 6,
  Home: -Infinity,
  End: Infinity,
};

interface KeyPress {
  nativeEvent: { key: string; altKey?: boolean; metaKey?: boolean };
  preventDefault(): void;
}

/** Makes a view a slider over `count` hours, for a keyboard and a screen reader. */
export function sliderProps(
  count: number,
  selected: number,
  onSelect: (index: number) => void,
): ViewProps & { onKeyDown(event: KeyPress): void } {
  const move = (by: number): void => onSelect(clamp(selected + by, 0, count - 1));
  return {
    accessible: true,
    tabIndex: 0,
    accessibilityRole: 'adjustable',
    'aria-valuemin': 0,
    'aria-valuemax': count - 1,
    'aria-valuenow': selected,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event: KeyPress) {
      const { key, altKey, metaKey } = event.nativeEvent;
      const by = KEY_STEPS[key];
      // With a modifier, the arrows are the browser's Back and Forward.
      if (by === undefined || altKey || metaKey) return;
      event.preventDefault();
      move(by);
    },
  };
}
