import { blankHour, type HourPoint, MEASURES, type Obs, possible } from '@/domain/forecast';
import type { Coordinates } from '@/domain/geo';
import { relativeHumidity } from '@/domain/humidity';
import { clamp, type Measurement, roundTo } from '@/domain/numbers';
import { isDaylight } from '@/domain/sun';
import { ceilHour, DAY, floorHour, HOUR } from '@/domain/time';

import type { City } from './city';
import { type Curve, dewPointCurve, temperatureCurve } from './curves';
import { isWet } from './icons';
import { type Period, strongestWind } from './periods';

/** The first stated hour is the next one, but has been seen five hours ahead. */
const LONGEST_LEAD = 6 * HOUR;
const LONGEST_SERIES = 9 * DAY;

const within = ({ start, end }: Period, time: number): boolean => time >= start && time < end;

const toTenths = (value: Measurement): Measurement => (value === null ? null : roundTo(value, 1));

/** An hour before the first stated one borrows its sky and wind, unless a stronger wind was measured. */
function leadingHour(time: number, first: HourPoint, seen: Obs | null): HourPoint {
  const winds = seen && floorHour(seen.time) === time ? [first, seen] : [first];
  const { windMs, gustMs, windDirDeg } = strongestWind(winds);
  return { ...first, time, windMs, gustMs, windDirDeg, tempC: null, feelsC: null };
}

const hourOfPeriod = (time: number, period: Period | undefined): HourPoint => ({
  ...blankHour(time),
  ...period?.wind,
  ...period?.sky,
  precipPct: period?.precipPct ?? null,
});

function withCurves(hour: HourPoint, temperatureAt: Curve, dewPointAt: Curve): HourPoint {
  const tempC = hour.tempC ?? toTenths(temperatureAt(hour.time));
  const dewC = dewPointAt(hour.time);
  if (tempC === null || dewC === null) return { ...hour, tempC };
  return {
    ...hour,
    tempC,
    dewC: possible('dewC', toTenths(Math.min(dewC, tempC))),
    rh: Math.round(relativeHumidity(tempC, dewC)),
  };
}

/** Adds what is stated only for a half-day as a whole to `hours`, which lie in it. */
function shareOut(period: Period, hours: readonly HourPoint[]): void {
  if (period.sky.smoke && !hours.some(({ smoke }) => smoke)) for (const hour of hours) hour.smoke = true;
  if (period.rainMm === null) return;
  const rainy = hours.some(isWet) ? hours.filter(isWet) : hours;
  // Hours already past keep their share, or each refresh would count the same rain again.
  const past = Math.max(0, (period.end - period.start) / HOUR - hours.length);
  for (const hour of rainy) hour.precipMm = period.rainMm / (rainy.length + past);
}

/** Every hour from the present one to the end of the last half-day. What was not stated is marked. */
export function deriveHours(
  city: City,
  periods: readonly Period[],
  place: Coordinates,
  now: number,
): HourPoint[] {
  const [first] = city.hours;
  const start = first
    ? clamp(floorHour(now), first.time - LONGEST_LEAD, first.time)
    : Math.max(floorHour(city.issuedAt ?? now), ceilHour(periods[0]?.start ?? now) - LONGEST_LEAD);
  const end = Math.max((city.hours.at(-1)?.time ?? 0) + HOUR, periods.at(-1)?.end ?? 0);
  const statedHours = new Map(city.hours.map((hour) => [hour.time, hour]));
  const temperatureAt = temperatureCurve(city.current, city.hours, periods);
  const dewPointAt = dewPointCurve(city.current, periods);

  const hours: HourPoint[] = [];
  for (let time = start; time < Math.min(end, start + LONGEST_SERIES); time += HOUR) {
    const stated = statedHours.get(time);
    const period = periods.find((each) => within(each, time));
    const base =
      stated ??
      (first && time < first.time ? leadingHour(time, first, city.current) : hourOfPeriod(time, period));
    const hour = withCurves(base, temperatureAt, dewPointAt);
    const estimated = MEASURES.filter((name) => hour[name] !== null && hour[name] !== stated?.[name]);
    // UV is stated for daylight only.
    hours.push({ ...hour, estimated, uv: hour.uv ?? (isDaylight(time, place) ? null : 0) });
  }
  for (const period of periods) {
    shareOut(
      period,
      hours.filter(({ time }) => within(period, time)),
    );
  }
  return hours;
}
