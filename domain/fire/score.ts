import type { Measurement } from '../numbers';
import { type FireLevel, levelOfScore } from './level';

export interface FireInputs {
  tempC: Measurement;
  rh: Measurement;
  /** The larger of wind and gust. */
  windMs: Measurement;
  haines: Measurement;
  /** The sum of the known hours among the previous 24; null when none is known. */
  rainMm: Measurement;
}

export interface FirePoints {
  humidity: number;
  wind: number;
  temperature: number;
  haines: number;
  rain: number;
}

export interface FireScore {
  points: FirePoints;
  /** The sum of the points, but never below 0. */
  score: number;
  level: FireLevel;
}

/** Where each driver's points change, in SI, and the points below, between and above those limits. */
export const DRIVER_STEPS: Record<keyof FirePoints, { limits: number[]; points: number[] }> = {
  humidity: { limits: [15, 25, 35], points: [3, 2, 1, 0] },
  wind: { limits: [5, 8, 11], points: [0, 1, 2, 3] },
  temperature: { limits: [27, 32], points: [0, 1, 2] },
  haines: { limits: [5, 6], points: [0, 1, 2] },
  rain: { limits: [2], points: [0, -2] },
};

// Unit conversion and shared-out rain totals can land a hair under a threshold that they really meet.
const FLOAT_SLACK = 1e-9;

function pointsFor(driver: keyof FirePoints, value: Measurement): number {
  if (value === null) return 0;
  const { limits, points } = DRIVER_STEPS[driver];
  return points[limits.filter((limit) => value >= limit - FLOAT_SLACK).length] ?? 0;
}

/** Null without humidity or temperature: unknown is never Low. */
export function scoreFire({ tempC, rh, windMs, haines, rainMm }: FireInputs): FireScore | null {
  if (tempC === null || rh === null) return null;
  const points: FirePoints = {
    humidity: pointsFor('humidity', rh),
    wind: pointsFor('wind', windMs),
    temperature: pointsFor('temperature', tempC),
    haines: pointsFor('haines', haines),
    rain: pointsFor('rain', rainMm),
  };
  const score = Math.max(0, points.humidity + points.wind + points.temperature + points.haines + points.rain);
  return { points, score, level: levelOfScore(score) };
}
