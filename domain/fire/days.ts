import { highest, lowest, type Measurement } from '../numbers';
import { HOUR, timeAt } from '../time';
import type { FireHour } from './hours';
import { type FireLevel, type FireSource, levelRank } from './level';
import type { OfficialLevel } from './official';

export interface FireRisk {
  date: string;
  /** The highest level of the day's hours; null is "No data". */
  maxLevel: FireLevel | null;
  source: FireSource;
  /** The day's highest alert, even when modelled hours outside its window set `maxLevel`. */
  official: OfficialLevel | null;
  /** The model's reading, when it is above the official `maxLevel`. */
  modelHigher: FireLevel | null;
  peak: FireHour | null;
  /** A run of hours as bad as the peak: one still to come if there is any, else the peak's own. */
  worst: { from: number; to: number } | null;
  drivers: { minRh: Measurement; maxWindMs: Measurement; gusting: boolean; haines: Measurement };
  /** Daytime wind is unknown, so a modelled `maxLevel` is only a lower bound. */
  windMissing: boolean;
  /** The span that has a level, when it is less than the whole day. */
  partial: { from: number; to: number } | null;
  /** Some of the scored values were derived by the app. */
  estimated: boolean;
}

const scoreOf = (hour: FireHour): number => hour.model?.score ?? -1;

/** The highest level; ties go to the highest score, then the earliest hour. */
export function peakHour(hours: readonly FireHour[]): FireHour | null {
  let peak: FireHour | null = null;
  for (const hour of hours) {
    if (hour.level === null) continue;
    if (!peak || (levelRank(hour.level) - levelRank(peak.level) || scoreOf(hour) - scoreOf(peak)) > 0)
      peak = hour;
  }
  return peak;
}

// Under an alert every hour has the same level, so the model tells which of them are the worst.
function worstRun(hours: readonly FireHour[], peak: FireHour, now: number): { from: number; to: number } {
  const modelFloor = Math.min(levelRank(peak.model?.level), levelRank(peak.level));
  const isAsBad = (hour: FireHour | undefined): boolean =>
    hour?.level === peak.level && levelRank(hour.model?.level) >= modelFloor;
  const toCome = hours.filter((hour) => hour.time + HOUR > now && isAsBad(hour));
  const centre = peakHour(toCome) ?? peak;
  const at = hours.indexOf(centre);
  let first = at;
  let last = at;
  while (isAsBad(hours[first - 1])) first--;
  while (isAsBad(hours[last + 1])) last++;
  return { from: centre.time - (at - first) * HOUR, to: centre.time + (last - at + 1) * HOUR };
}

function highestBy<T>(items: readonly T[], rank: (item: T) => number): T | undefined {
  return items.reduce<T | undefined>((top, item) => (top && rank(top) >= rank(item) ? top : item), undefined);
}

function isWindMissing(scored: readonly FireHour[], date: string, zone: string): boolean {
  const [dawn, dusk] = [timeAt(date, 6, zone), timeAt(date, 18, zone)];
  const daytime = scored.filter(({ time }) => time >= dawn && time < dusk);
  return daytime.length > 0 ? daytime.some((hour) => !hour.windKnown) : scored.length > 0;
}

/** `hours` holds every hour of the local day, with or without data. */
export function rateDay(date: string, hours: readonly FireHour[], zone: string, now: number): FireRisk {
  const peak = peakHour(hours);
  const maxLevel = peak?.level ?? null;
  const official = highestBy(hours, (hour) => levelRank(hour.official?.level))?.official ?? null;
  const source = official?.level === maxLevel ? 'official' : 'model';
  const modelled = highestBy(hours, scoreOf)?.model?.level ?? null;
  const windiest = highestBy(hours, (hour) => hour.inputs.windMs ?? -1);
  const scored = hours.filter((hour) => hour.model !== null);
  const rated = hours.filter((hour) => hour.level !== null);
  const [first, last] = [rated[0], rated.at(-1)];
  return {
    date,
    maxLevel,
    source,
    official,
    modelHigher: levelRank(modelled) > levelRank(maxLevel) ? modelled : null,
    peak,
    worst: peak && worstRun(hours, peak, now),
    drivers: {
      minRh: lowest(hours.map((hour) => hour.inputs.rh)),
      maxWindMs: windiest?.inputs.windMs ?? null,
      gusting: windiest?.gusting ?? false,
      haines: highest(hours.map((hour) => hour.inputs.haines)),
    },
    windMissing: isWindMissing(scored, date, zone),
    partial: first && last && rated.length < hours.length ? { from: first.time, to: last.time + HOUR } : null,
    estimated: scored.some((hour) => hour.estimated.length > 0),
  };
}
