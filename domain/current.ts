import { type HourPoint, type Measure, MEASURES, type Obs } from './forecast';
import { isOlderThan, MINUTE } from './time';

export type Origin = 'station' | 'observed' | 'forecast' | 'estimated';

export interface CurrentConditions extends Obs {
  /** Where each known value comes from. */
  origins: Partial<Record<Measure, Origin>>;
  stationBlended: boolean;
}

/** Airports report hourly, and a report takes up to 20 minutes to appear. */
const OBSERVATION_LIFE = 90 * MINUTE;

export const isRecentObservation = (obs: Obs, now: number): boolean =>
  obs.tempC !== null && !isOlderThan(obs.time, OBSERVATION_LIFE, now);

// These describe the value they go with, so they never come from a different source than it.
const GOES_WITH: Partial<Record<Measure, Measure>> = {
  gustMs: 'windMs',
  windDirDeg: 'windMs',
  feelsC: 'tempC',
  dewC: 'rh',
};

/** Lays measured values over `base`, field by field. */
export function withMeasured(base: CurrentConditions, measured: Obs, origin: Origin): CurrentConditions {
  const result = { ...base, origins: { ...base.origins } };
  for (const measure of MEASURES) {
    if (measured[GOES_WITH[measure] ?? measure] === null) continue;
    result[measure] = measured[measure];
    result.origins[measure] = measured[measure] === null ? undefined : origin;
  }
  return result;
}

/** A recent observation where there is one, with its gaps filled from the forecast for this hour. */
export function currentConditions(hour: HourPoint, observed: Obs | null, now: number): CurrentConditions {
  const origins: CurrentConditions['origins'] = {};
  for (const measure of MEASURES) {
    if (hour[measure] !== null)
      origins[measure] = hour.estimated.includes(measure) ? 'estimated' : 'forecast';
  }
  const forecast = { ...hour, stationName: null, origins, stationBlended: false };
  if (!observed || !isRecentObservation(observed, now)) return forecast;

  const { condition, wording } = observed.condition ? observed : hour;
  return {
    ...withMeasured(forecast, observed, 'observed'),
    time: observed.time,
    stationName: observed.stationName,
    condition,
    wording,
    smoke: observed.smoke || hour.smoke,
  };
}
