import { type CurrentConditions, withMeasured } from './current';
import type { HourPoint, Obs } from './forecast';
import { HOUR } from './time';

const DECAY_HOURS = 3;

export interface Blend {
  current: CurrentConditions;
  /** The hours that the reading changes, by start time. */
  hours: Map<number, HourPoint>;
}

/** `upcoming` starts with the present hour. The caller has checked that the reading may be blended. */
export function blendReading(
  reading: Obs,
  current: CurrentConditions,
  upcoming: readonly HourPoint[],
): Blend {
  const blended = withMeasured(current, { ...reading, uv: null, visKm: null }, 'station');
  const hours = new Map<number, HourPoint>();
  const [present, ...later] = upcoming;
  if (present) {
    const { tempC, rh, windMs, gustMs } = withMeasured({ ...current, ...present }, reading, 'station');
    const estimated = present.estimated.filter((measure) => reading[measure] === null);
    hours.set(present.time, { ...present, tempC, rh, windMs, gustMs, estimated });
    const offset = reading.tempC !== null && present.tempC !== null ? reading.tempC - present.tempC : 0;
    for (const hour of later) {
      const weight = 1 - (hour.time - present.time) / (DECAY_HOURS * HOUR);
      if (weight <= 0) break;
      if (hour.tempC !== null) hours.set(hour.time, { ...hour, tempC: hour.tempC + offset * weight });
    }
  }
  return { current: { ...blended, stationBlended: true }, hours };
}
