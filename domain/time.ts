// All zone arithmetic lives here. Instants are epoch milliseconds; dates are 'YYYY-MM-DD' in a place's zone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface WallClock {
  year: number;
  /** 0 is January. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

interface ZoneRules {
  format: Intl.DateTimeFormat;
  offsetAtUtcMidnight: Map<number, number>;
}

const zones = new Map<string, ZoneRules>();

function rulesOf(zone: string): ZoneRules {
  let rules = zones.get(zone);
  if (!rules) {
    const numeric = 'numeric';
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
    rules = { format, offsetAtUtcMidnight: new Map() };
    zones.set(zone, rules);
  }
  return rules;
}

// Reads the formatted text because formatToParts has been wrong on iOS.
function measureOffset(time: number, { format }: ZoneRules): number {
  const [month = 1, day, year = 0, hour = 0, minute] = format.format(time).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(time / MINUTE) * MINUTE;
}

function offsetAtUtcMidnight(dayNumber: number, rules: ZoneRules): number {
  const offset = rules.offsetAtUtcMidnight.get(dayNumber) ?? measureOffset(dayNumber * DAY, rules);
  rules.offsetAtUtcMidnight.set(dayNumber, offset);
  return offset;
}

// Intl is slow, so it is asked about a single instant only on the day the clocks change.
function offsetAt(time: number, zone: string): number {
  const rules = rulesOf(zone);
  const dayNumber = Math.floor(time / DAY);
  const offset = offsetAtUtcMidnight(dayNumber, rules);
  return offset === offsetAtUtcMidnight(dayNumber + 1, rules) ? offset : measureOffset(time, rules);
}

export function isKnownZone(zone: string): boolean {
  try {
    rulesOf(zone);
    return true;
  } catch {
    return false;
  }
}

export const floorHour = (time: number): number => Math.floor(time / HOUR) * HOUR;
export const ceilHour = (time: number): number => Math.ceil(time / HOUR) * HOUR;

export function wallClock(time: number, zone: string): WallClock {
  const shifted = new Date(time + offsetAt(time, zone));
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth(),
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

const utcDate = (time: number): string => new Date(time).toISOString().slice(0, 10);

export const localDate = (time: number, zone: string): string => utcDate(time + offsetAt(time, zone));

export const addDays = (date: string, days: number): string => utcDate(Date.parse(date) + days * DAY);

/** When the zone's clocks read `hour` on `date`: the first time if twice, just after the jump if never. */
export function timeAt(date: string, hour: number, zone: string): number {
  const wall = Date.parse(date) + hour * HOUR;
  const byEarlierRules = wall - offsetAt(wall - DAY, zone);
  const byLaterRules = wall - offsetAt(wall + DAY, zone);
  const readsWall = (time: number): boolean => time + offsetAt(time, zone) === wall;
  return !readsWall(byEarlierRules) && readsWall(byLaterRules) ? byLaterRules : byEarlierRules;
}

export const startOfDay = (time: number, zone: string): number => timeAt(localDate(time, zone), 0, zone);

/** A time in the future counts as old, since it means that the clock was moved back. */
export function isOlderThan(time: number | null | undefined, age: number, now: number): boolean {
  return time == null || now - time >= age || time - now > 5 * MINUTE;
}
