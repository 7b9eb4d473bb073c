/**
 * FlashList props for a short list. A recycled row keeps its old place in the order of the keyboard and of
 * screen readers, so every row is drawn, and keyed by its position.
 */
export const WHOLE_LIST = {
  drawDistance: 10_000,
  keyExtractor: (_: unknown, index: number): string => String(index),
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
} as const;
