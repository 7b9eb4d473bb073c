import type { View } from 'react-native';

export function onDismiss(close: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('keydown', (event) => event.key === 'Escape' && close(), { signal });
  // Older browsers have no Navigation API, and there Back leaves the screen.
  (window.navigation as Navigation | undefined)?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      close();
    },
    { signal },
  );
  return () => listening.abort();
}

export function takeFocus(view: View): () => void {
  const opener = document.activeElement as HTMLElement | null;
  (view as unknown as HTMLElement).focus({ preventScroll: true });
  return () => opener?.focus({ preventScroll: true });
}
