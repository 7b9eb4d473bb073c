export const FIRE_LEVELS = ['Low', 'Moderate', 'Elevated', 'Critical', 'Extreme'] as const;
export type FireLevel = (typeof FIRE_LEVELS)[number];

/** Who set a level: an agency's alert, or the app's own score. */
export type FireSource = 'official' | 'model';

/** Each level spans two points: 0–1 is Low, and 8 or more Extreme. */
export const POINTS_PER_LEVEL = 2;

export const levelOfScore = (score: number): FireLevel =>
  FIRE_LEVELS[Math.floor(score / POINTS_PER_LEVEL)] ?? 'Extreme';

/** 0 for Low up to 4 for Extreme; unknown is -1. */
export const levelRank = (level: FireLevel | null | undefined): number =>
  level ? FIRE_LEVELS.indexOf(level) : -1;
