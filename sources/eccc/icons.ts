import { type Condition, type HourPoint, WET_CONDITIONS } from '@/domain/forecast';
import type { Measurement } from '@/domain/numbers';

export type Sky = Pick<HourPoint, 'condition' | 'wording' | 'smoke' | 'cloudPct'>;

/** The agency's icon codes. 30 to 39 are the night forms of 0 to 9. */
const ICONS: Record<Condition, number[]> = {
  clear: [0, 30],
  mostlyClear: [1, 31],
  partlyCloudy: [2, 4, 5, 22, 32, 34, 35],
  mostlyCloudy: [3, 33],
  cloudy: [10],
  drizzle: [28],
  showers: [6, 11, 12, 36],
  rain: [13],
  freezingRain: [14],
  sleet: [7, 15, 27, 37],
  snow: [8, 16, 17, 18, 26, 38, 40],
  thunder: [9, 19, 39, 46, 47],
  fog: [24],
  dust: [45],
  windy: [25, 41, 42, 43, 48],
  hazy: [23, 44],
};

/** No cloud cover is published. These stand for it, so that a clear sky can be found to be hazy. */
const CLOUD_PCT: Partial<Record<Condition, number>> = { clear: 5, mostlyClear: 20 };

export const mentionsSmoke = (text: string | null): boolean => /\b(smok[ey]|haz[ey])\b/i.test(text ?? '');

export const isWet = ({ condition }: Pick<Sky, 'condition'>): boolean =>
  WET_CONDITIONS.some((wet) => wet === condition);

export function skyOf(icon: Measurement, wording: string | null): Sky {
  const conditions = Object.keys(ICONS) as Condition[];
  const condition = conditions.find((name) => icon !== null && ICONS[name].includes(icon)) ?? null;
  return {
    condition,
    wording: /^not (observed|available)$/i.test(wording ?? '') ? null : wording,
    smoke: condition === 'hazy' || mentionsSmoke(wording),
    cloudPct: (condition && CLOUD_PCT[condition]) ?? null,
  };
}
