import type { Location } from './location';
import { sunTimes } from './sun';
import { addDays, localDate, MINUTE } from './time';

export interface Daylight {
  sunrise: number;
  sunset: number;
}

type Where = Pick<Location, 'lat' | 'lon' | 'zone'>;

// Whole minutes, so that the times shown and the daylight left add up.
const toMinute = (time: number): number => Math.round(time / MINUTE) * MINUTE;

function daylightOn(date: string, place: Where): Daylight | 'polarDay' | 'polarNight' {
  const { sunrise, sunset, alwaysUp } = sunTimes(date, place);
  if (sunrise === null || sunset === null) return alwaysUp ? 'polarDay' : 'polarNight';
  return { sunrise: toMinute(sunrise), sunset: toMinute(sunset) };
}

/** The daylight under way, which far north can be yesterday's; otherwise today's. */
export function daylightAround(now: number, place: Where): Daylight | 'polarDay' | 'polarNight' {
  const today = localDate(now, place.zone);
  const underWay = [-1, 1]
    .map((days) => daylightOn(addDays(today, days), place))
    .find((day) => typeof day === 'object' && now >= day.sunrise && now < day.sunset);
  return underWay ?? daylightOn(today, place);
}

export const minutesLeft = ({ sunrise, sunset }: Daylight, time: number): number =>
  Math.max(0, Math.ceil((sunset - Math.max(time, sunrise)) / MINUTE));
