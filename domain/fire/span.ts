import type { Weather, WeatherDay, WeatherHour } from '../weather';
import { peakHour } from './days';
import type { OfficialLevel } from './official';

/** The hours that the detail screen shows. */
export interface FireSpan {
  /** Null for the next 48 hours. */
  day: WeatherDay | null;
  hours: WeatherHour[];
  /** The hour to open on, where any has a level. */
  peakTime: number | null;
}

/** The day with that date if it is one of the seven, and otherwise the next 48 hours. */
export function fireSpan({ days, hours, today }: Weather, date: unknown): FireSpan {
  const day = days.find((candidate) => candidate.date === date);
  if (day) return { day, hours: day.hours, peakTime: day.fire.peak?.time ?? null };
  const upcoming = hours.map((hour) => hour.fire);
  const peak = upcoming.find(({ time }) => time === today.fire.peak?.time) ?? peakHour(upcoming);
  return { day: null, hours, peakTime: peak?.time ?? null };
}

export interface OfficialWindow extends OfficialLevel {
  /** The index of its first hour, and how many follow on from it. */
  start: number;
  length: number;
}

export function officialWindows(hours: readonly WeatherHour[]): OfficialWindow[] {
  const windows: OfficialWindow[] = [];
  hours.forEach(({ fire: { official } }, index) => {
    if (!official) return;
    const last = windows.at(-1);
    if (last?.alert === official.alert && last.start + last.length === index) last.length++;
    else windows.push({ ...official, start: index, length: 1 });
  });
  return windows;
}
