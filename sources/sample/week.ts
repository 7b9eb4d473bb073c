export interface SampleDay {
  /** Degrees above the season's usual temperature. */
  warmthC: number;
  afternoonRh: number;
  windMs: number;
  windDirDeg: number;
  cloudPct: number;
  precipPct: number;
}

const day = (
  warmthC: number,
  afternoonRh: number,
  windMs: number,
  windDirDeg: number,
  cloudPct: number,
  precipPct: number,
): SampleDay => ({ warmthC, afternoonRh, windMs, windDirDeg, cloudPct, precipPct });

export const WARMEST_HOUR = 15;

const SETTLED = day(0, 42, 2.5, 300, 20, 5);

// From yesterday on: a dry wind builds, peaks today, and ends with a wet front.
const WEEK = [
  day(5, 22, 4, 20, 5, 0),
  day(8, 10, 9, 45, 5, 0),
  day(7, 13, 7, 50, 10, 0),
  day(5, 20, 4, 340, 4, 0),
  day(2, 31, 3.5, 230, 35, 10),
  day(-3, 68, 4.5, 190, 92, 70),
  day(-3, 55, 3, 270, 60, 20),
];

/** Day 0 is today's warmest hour; a fraction blends into the next day's. */
export function sampleDay(daysFromToday: number): SampleDay {
  const index = Math.floor(daysFromToday) + 1;
  const [from, to] = [WEEK[index] ?? SETTLED, WEEK[index + 1] ?? SETTLED];
  const share = daysFromToday - Math.floor(daysFromToday);
  const mix = (key: keyof SampleDay): number => from[key] + (to[key] - from[key]) * share;
  const sameDate = share < (24 - WARMEST_HOUR) / 24 ? from : to;
  return {
    ...sameDate,
    warmthC: mix('warmthC'),
    afternoonRh: mix('afternoonRh'),
    windMs: mix('windMs'),
    cloudPct: mix('cloudPct'),
  };
}
