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

// Unit conversion and shared-out rain totals can land a hair under a threshold that they really meet.
const FLOAT_SLACK = 1e-9;

const reaches = (value: Measurement, threshold: number): number =>
  value !== null && value >= threshold - FLOAT_SLACK ? 1 : 0;

/** Null without humidity or temperature: unknown is never Low. */
export function scoreFire({ tempC, rh, windMs, haines, rainMm }: FireInputs): FireScore | null {
  if (tempC === null || rh === null) return null;
  const points: FirePoints = {
    humidity: 3 - reaches(rh, 15) - reaches(rh, 25) - reaches(rh, 35),
    wind: reaches(windMs, 5) + reaches(windMs, 8) + reaches(windMs, 11),
    temperature: reaches(tempC, 27) + reaches(tempC, 32),
    haines: reaches(haines, 5) + reaches(haines, 6),
    rain: reaches(rainMm, 2) ? -2 : 0,
  };
  const score = Math.max(0, points.humidity + points.wind + points.temperature + points.haines + points.rain);
  return { points, score, level: levelOfScore(score) };
}
