import type { View } from 'react-native';

export function onDismiss(close: () => void): () => void {
  const onKey = (event: KeyboardEvent): void => void (event.key === 'Escape' && close());
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}

export function takeFocus(view: View): () => void {
  const opener = document.activeElement as HTMLElement | null;
  (view as unknown as HTMLElement).focus({ preventScroll: true });
  return () => opener?.focus({ preventScroll: true });
}
