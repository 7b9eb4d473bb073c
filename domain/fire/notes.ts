// Fire weather that the points miss. None of it changes a level.
import type { HourPoint } from '../forecast';
import { angleBetween } from '../geo';
import { highest, known } from '../numbers';
import { addDays, HOUR, localDate, timeAt } from '../time';
import type { FireHour } from './hours';
import { levelOfScore } from './level';

export interface TimeSpan {
  from: number;
  to: number;
}

export type FireNote = TimeSpan &
  (
    | { kind: 'poorRecovery'; maxRh: number; estimated: boolean }
    | { kind: 'windShift'; fromDeg: number; toDeg: number }
    | { kind: 'dryThunder' }
  );

const NIGHT_HOURS = { from: 22, to: 8 };
const POOR_RECOVERY_UNDER_RH = 40;

const WINDY_MS = 8;
const SHIFT_DEG = 60;
const SHIFT_WITHIN = 3 * HOUR;

const COLD_UNDER_C = 10;
const DAMP_RH = 60;

function poorRecoveries(hours: readonly HourPoint[], zone: string): FireNote[] {
  const mornings = new Set(hours.map(({ time }) => localDate(time, zone)));
  return [...mornings].flatMap((date): FireNote | [] => {
    const from = timeAt(addDays(date, -1), NIGHT_HOURS.from, zone);
    const to = timeAt(date, NIGHT_HOURS.to, zone);
    const night = hours.filter(({ time }) => time >= from && time < to);
    const humidities = known(night.map(({ rh }) => rh));
    const maxRh = Math.max(...humidities);
    // With part of the night missing, the recovery may be in the missing part.
    if (humidities.length < Math.floor((to - from) / HOUR) || maxRh >= POOR_RECOVERY_UNDER_RH) return [];
    const estimated = night.some((hour) => hour.estimated.includes('rh'));
    return { kind: 'poorRecovery', from, to, maxRh, estimated };
  });
}

function windShifts(hours: readonly HourPoint[]): FireNote[] {
  const shifts: FireNote[] = [];
  let recent: { time: number; deg: number }[] = [];
  for (const { time, windMs, gustMs, windDirDeg: deg } of hours) {
    if (deg === null || (highest([windMs, gustMs]) ?? 0) < WINDY_MS) continue;
    recent = recent.filter((earlier) => time - earlier.time <= SHIFT_WITHIN);
    const before = recent.find((earlier) => angleBetween(earlier.deg, deg) >= SHIFT_DEG);
    if (before) {
      shifts.push({ kind: 'windShift', from: time, to: time + HOUR, fromDeg: before.deg, toDeg: deg });
      recent = [];
    }
    recent.unshift({ time, deg });
  }
  return shifts;
}

function dryThunderstorms(hours: readonly HourPoint[]): FireNote[] {
  const spells: FireNote[] = [];
  for (const { time } of hours.filter((hour) => hour.dryThunder)) {
    const last = spells.at(-1);
    if (last?.to === time) last.to += HOUR;
    else spells.push({ kind: 'dryThunder', from: time, to: time + HOUR });
  }
  return spells;
}

/** The notes that touch `span`, in time order. `hours` is the whole forecast, as a night reaches outside it. */
export const fireNotes = (hours: readonly HourPoint[], span: TimeSpan, zone: string): FireNote[] =>
  [...poorRecoveries(hours, zone), ...windShifts(hours), ...dryThunderstorms(hours)]
    .filter(({ from, to }) => from < span.to && to > span.from)
    .sort((a, b) => a.from - b.from);

/** What the air is like in an hour that would be Low but for its wind; null for any other hour. */
export function liftedByWind({ model, inputs: { tempC, rh } }: FireHour): 'cold' | 'damp' | 'mild' | null {
  if (!model || tempC === null || rh === null || model.level === 'Low') return null;
  const { wind, humidity, temperature, rain } = model.points;
  if (levelOfScore(Math.max(0, model.score - wind)) !== 'Low') return null;
  if (tempC < COLD_UNDER_C) return 'cold';
  if (rh >= DAMP_RH || rain < 0) return 'damp';
  return humidity + temperature === 0 ? 'mild' : null;
}
