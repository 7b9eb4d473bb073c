import type { AirQuality } from './air';
import type { AlertCheck } from './alertCheck';
import { type Alert, rankAlerts } from './alerts';
import { blendReading } from './blend';
import { type CurrentConditions, currentConditions } from './current';
import { type FireRisk, rateDay } from './fire/days';
import { type FireHour, rateHours } from './fire/hours';
import { blankHour, type DayPoint, type ForecastSnapshot, type HourPoint, type Obs } from './forecast';
import { givesWayToHaze, isHazy } from './haze';
import type { Location } from './location';
import { highest, lowest } from './numbers';
import { isStale } from './snapshot';
import { addDays, ceilHour, DAY, floorHour, HOUR, localDate, timeAt } from './time';

export const OUTLOOK_HOURS = 48;
const OUTLOOK_DAYS = 7;

export interface WeatherInputs {
  place: Location;
  snapshot: ForecastSnapshot | null;
  alertCheck: AlertCheck | null;
  air: AirQuality | null;
  /** A station reading that may be blended into this place. */
  reading: Obs | null;
  now: number;
}

export interface WeatherHour extends HourPoint {
  fire: FireHour;
}

export interface WeatherDay extends DayPoint {
  /** Every hour from 00:00 to 23:59 in the place's zone, with or without data. */
  hours: WeatherHour[];
  fire: FireRisk;
}

/** Everything that any surface shows for a place at one moment. Unknown values are null. */
export interface Weather {
  place: Location;
  now: number;
  snapshot: ForecastSnapshot | null;
  /** The forecast is made up. */
  sample: boolean;
  stale: boolean;
  current: CurrentConditions;
  /** 48 hours, starting with the present one. */
  hours: WeatherHour[];
  today: WeatherDay;
  /** 7 days, starting with today. */
  days: WeatherDay[];
  /** Those not yet ended, ranked. */
  alerts: Alert[];
}

/** One entry for every hour, so that an alert still sets a level where the forecast has a gap. */
function unbrokenHours(hourly: readonly HourPoint[], from: number, to: number): HourPoint[] {
  const byTime = new Map(hourly.map((hour) => [hour.time, hour]));
  const hours: HourPoint[] = [];
  for (let time = ceilHour(from); time < to; time += HOUR) hours.push(byTime.get(time) ?? blankHour(time));
  return hours;
}

const between = <T extends { time: number }>(hours: readonly T[], from: number, to: number): T[] =>
  hours.filter(({ time }) => time >= from && time < to);

function describeDay(date: string, allHours: readonly WeatherHour[], inputs: WeatherInputs): WeatherDay {
  const { zone } = inputs.place;
  const hours = between(allHours, timeAt(date, 0, zone), timeAt(addDays(date, 1), 0, zone));
  const stated = inputs.snapshot?.daily.find((day) => day.date === date);
  const temperatureAround = (from: number, to: number): (number | null)[] => {
    const values = between(allHours, timeAt(date, from, zone), timeAt(date, to, zone)).map(
      (hour) => hour.tempC,
    );
    // With part of the span missing, its extreme may be in the missing part.
    return values.length >= to - from - 1 && !values.includes(null) ? values : [];
  };
  return {
    date,
    hiC: stated?.hiC ?? highest(temperatureAround(12, 18)),
    loC: stated?.loC ?? lowest(temperatureAround(24, 32)),
    precipPct: stated?.precipPct ?? highest(hours.map((hour) => hour.precipPct)),
    condition: stated?.condition ?? hours[Math.floor(hours.length / 2)]?.condition ?? null,
    wording: stated?.wording ?? null,
    hours,
    fire: rateDay(
      date,
      hours.map((hour) => hour.fire),
      zone,
      inputs.now,
    ),
  };
}

export function deriveWeather(inputs: WeatherInputs): Weather {
  const { place, snapshot, alertCheck, reading, now } = inputs;
  const { zone } = place;
  const sample = place.sample || snapshot?.provider === 'sample';
  const air = sample || !inputs.air?.sample ? inputs.air : null;
  const date = localDate(now, zone);
  const thisHour = floorHour(now);

  const forecastHours = unbrokenHours(
    snapshot?.hourly ?? [],
    timeAt(date, 0, zone) - DAY,
    timeAt(addDays(date, OUTLOOK_DAYS), 8, zone),
  );
  const upcoming = between(forecastHours, thisHour, Infinity);
  const present = upcoming[0] ?? blankHour(thisHour);
  const unblended = currentConditions(present, snapshot?.current ?? null, now);
  const blend = reading ? blendReading(reading, unblended, upcoming) : null;
  const current = blend?.current ?? unblended;

  const alerts = alertCheck?.alerts ?? [];
  const fireHours = rateHours(forecastHours, [...alerts, ...(alertCheck?.elapsed ?? [])], blend?.hours);
  const allHours = fireHours.map((fire, index): WeatherHour => {
    const hour = blend?.hours.get(fire.time) ?? forecastHours[index] ?? blankHour(fire.time);
    return isHazy(hour, air, zone, now)
      ? { ...hour, condition: 'hazy', wording: null, fire }
      : { ...hour, fire };
  });

  // Rain that is seen falling is certain, whatever chance was forecast.
  const precipPct = current.condition === present.condition ? present.precipPct : null;
  const skyNow = { ...current, time: now, cloudPct: present.cloudPct, precipPct };
  const hazyNow = isHazy(skyNow, air, zone, now) || (present.condition === 'hazy' && givesWayToHaze(skyNow));
  const today = describeDay(date, allHours, inputs);
  const laterDays = Array.from({ length: OUTLOOK_DAYS - 1 }, (_, index) =>
    describeDay(addDays(date, index + 1), allHours, inputs),
  );

  return {
    place,
    now,
    snapshot,
    sample,
    stale: snapshot !== null && isStale(snapshot, now),
    current: hazyNow ? { ...current, condition: 'hazy', wording: null } : current,
    hours: between(allHours, thisHour, thisHour + OUTLOOK_HOURS * HOUR),
    today,
    days: [today, ...laterDays],
    alerts: rankAlerts(alerts, now),
  };
}
