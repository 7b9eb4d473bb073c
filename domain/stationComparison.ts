import { isRecentObservation } from './current';
import { type FireInputs, type FireScore, scoreFire } from './fire/score';
import type { ForecastSnapshot, Measure } from './forecast';
import { distanceKm } from './geo';
import type { Location } from './location';
import { highest, type Measurement } from './numbers';
import { isStaleReport, placeObstacle, type Station } from './station';
import { floorHour } from './time';

/** The nearest place whose forecast the station can be held against. */
export const comparisonPlace = (station: Station, places: readonly Location[]): Location | undefined =>
  places
    .filter((place) => !placeObstacle(station, place) && !place.sampleForecast)
    .sort((a, b) => distanceKm(station, a) - distanceKm(station, b))[0];

export interface Counterpart {
  value: number;
  origin: 'forecast' | 'observed';
}

/** This hour's forecast, unblended; or the agency's observation, for what it does not forecast. */
export function counterpart(measure: Measure, snapshot: ForecastSnapshot, now: number): Counterpart | null {
  const forecast = snapshot.hourly.find((hour) => hour.time === floorHour(now))?.[measure] ?? null;
  if (forecast !== null) return { value: forecast, origin: 'forecast' };
  const observed =
    snapshot.current && isRecentObservation(snapshot.current, now) ? snapshot.current[measure] : null;
  return observed === null ? null : { value: observed, origin: 'observed' };
}

// More than shelter or a slope usually explains.
const SUSPECT_GAP: Partial<Record<Measure, number>> = { tempC: 12, rh: 45, pressureHpa: 20 };

export const isSuspect = (measure: Measure, measured: Measurement, expected: number): boolean =>
  measured !== null && Math.abs(measured - expected) > (SUSPECT_GAP[measure] ?? Infinity);

export interface StationFire {
  inputs: FireInputs;
  model: FireScore | null;
}

/** The modelled level from the station's own values. The forecast adds what a station cannot measure. */
export function fireAtStation(
  { report: { reading, rain24hMm } }: Station,
  forecast: Pick<FireInputs, 'haines' | 'rainMm'> | undefined,
  now: number,
): StationFire | null {
  if (!reading || isStaleReport(reading.time, now)) return null;
  const inputs = {
    tempC: reading.tempC,
    rh: reading.rh,
    windMs: highest([reading.windMs, reading.gustMs]),
    haines: forecast?.haines ?? null,
    rainMm: rain24hMm ?? forecast?.rainMm ?? null,
  };
  return { inputs, model: scoreFire(inputs) };
}
