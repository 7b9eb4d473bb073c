import type { AirQuality } from './air';
import { type Condition, type HourPoint, SKY_CONDITIONS, WET_CONDITIONS } from './forecast';
import { floorHour, HOUR, localDate } from './time';

export type HazeSky = Pick<HourPoint, 'time' | 'condition' | 'cloudPct' | 'precipPct' | 'smoke'>;

const HAZY_AQI = 101;
const CLEAR_BELOW_PCT = 30;
const RAIN_WORTH_NAMING_PCT = 15;

const isOneOf = (group: readonly Condition[], condition: Condition): boolean => group.includes(condition);

export function givesWayToHaze({ condition, precipPct }: HazeSky): boolean {
  if (condition === null || isOneOf(SKY_CONDITIONS, condition)) return true;
  return isOneOf(WET_CONDITIONS, condition) && precipPct !== null && precipPct < RAIN_WORTH_NAMING_PCT;
}

// The current AQI covers this hour and the next three; later hours take their day's outlook.
function aqiAt(time: number, air: AirQuality, zone: string, now: number): number | undefined {
  const hoursAhead = (floorHour(time) - floorHour(now)) / HOUR;
  if (hoursAhead <= 3) return hoursAhead >= 0 ? air.aqi : undefined;
  const date = localDate(time, zone);
  return air.outlook.find((day) => day.date === date)?.aqiMax;
}

export function isHazy(sky: HazeSky, air: AirQuality | null, zone: string, now: number): boolean {
  if (sky.condition === 'hazy') return true;
  if (sky.cloudPct === null || sky.cloudPct >= CLEAR_BELOW_PCT || !givesWayToHaze(sky)) return false;
  return sky.smoke || (air?.dominant === 'pm25' && (aqiAt(sky.time, air, zone, now) ?? 0) >= HAZY_AQI);
}
