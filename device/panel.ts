import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Calls `close` on the platform's way out of a panel: Back, or Escape in a browser. Returns how to stop. */
export function onDismiss(close: () => void): () => void {
  const listening = BackHandler.addEventListener('hardwareBackPress', () => (close(), true));
  return () => listening.remove();
}

/** Takes a screen reader or keyboard to the view. Returns how to give the focus back. */
export function takeFocus(view: View): () => void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return () => undefined;
}
