import { Platform, useWindowDimensions } from 'react-native';

import type { Severity } from '@/domain/alerts';
import type { FireLevel } from '@/domain/fire/level';
import { useSettings } from '@/stores/settings';

export interface Palette {
  page: string;
  ink: string;
  muted: string;
  /** Rules and empty meter steps; never text. */
  faint: string;
  /** Colour means danger and nothing else. It always comes with a word. */
  level: Record<FireLevel, string>;
}

export const DARK: Palette = {
  page: '#000000',
  ink: '#FFFFFF',
  muted: '#A3A3A3',
  faint: '#3D3D3D',
  level: {
    Low: '#7BD88F',
    Moderate: '#F2D857',
    Elevated: '#FFA23E',
    Critical: '#FF6B5E',
    Extreme: '#E58CFF',
  },
};

export const LIGHT: Palette = {
  page: '#FFFFFF',
  ink: '#000000',
  muted: '#5C5C5C',
  faint: '#D0D0D0',
  level: {
    Low: '#17742F',
    Moderate: '#786400',
    Elevated: '#A85100',
    Critical: '#C4231A',
    Extreme: '#8E24AA',
  },
};

export const usePalette = (): Palette => (useSettings((settings) => settings.inverted) ? LIGHT : DARK);

export function severityColor(severity: Severity, { level, ink }: Palette): string {
  return {
    Extreme: level.Extreme,
    Severe: level.Critical,
    Moderate: level.Elevated,
    Minor: level.Moderate,
    Unknown: ink,
  }[severity];
}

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
