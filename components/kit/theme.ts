import { Platform, useWindowDimensions } from 'react-native';

import { DARK, LIGHT, type Palette } from '@/domain/palette';
import { useSettings } from '@/stores/settings';

export * from '@/domain/palette';

export const usePalette = (): Palette => (useSettings((settings) => settings.inverted) ? LIGHT : DARK);

export const TEXT_SIZE = {
  hero: 88,
  level: 38,
  row: 26,
  value: 22,
  header: 20,
  body: 18,
  caption: 16,
  fine: 14,
} as const;
export type TextSize = keyof typeof TEXT_SIZE;

/**
 * A length that grows with the user's text size. Browsers do that for rem; phones do it for fonts alone,
 * so pass their `fontScale` for any other length.
 */
export const ems = (points: number, fontScale = 1): number =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points * fontScale;

/** The least width and height of anything that can be pressed. */
export const TARGET = 44;
export const SECTION_GAP = 32;
export const COLUMN_WIDTH = 620;

export interface Layout {
  /** There is a sidebar, and room for two columns. */
  wide: boolean;
  /** Little room for text: a small phone, or large type. */
  tight: boolean;
  gutter: number;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const tight = width / fontScale < 350;
  return { wide: width >= 900, tight, gutter: tight ? 18 : 28, fontScale };
}
