// Screens, widgets and the watch all take their colours from here.
import type { Severity } from './alerts';
import type { FireLevel } from './fire/level';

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

export function severityColor(severity: Severity, { level, ink }: Palette): string {
  return {
    Extreme: level.Extreme,
    Severe: level.Critical,
    Moderate: level.Elevated,
    Minor: level.Moderate,
    Unknown: ink,
  }[severity];
}

/** A level that may be too low is grey, never green. */
export const ratingColor = (
  rating: { level: FireLevel | null; lowerBound?: boolean },
  palette: Palette,
): string => (rating.level && !rating.lowerBound ? palette.level[rating.level] : palette.muted);
