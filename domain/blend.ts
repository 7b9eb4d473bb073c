import { type CurrentConditions, withMeasured } from './current';
import { type HourPoint, MEASURES, type Obs } from './forecast';
import type { Location } from './location';
import { clamp } from './numbers';
import { BLEND_WINDOW, type PlaceObstacle, placeObstacle, type Station } from './station';
import { HOUR, isOlderThan } from './time';

const DECAY = 3 * HOUR;

export type BlendObstacle = PlaceObstacle | 'off' | 'noOutdoor' | 'old';

/** Why the station's reading is not blended into the place now; null when it is. */
export function blendObstacle(station: Station, place: Location, now: number): BlendObstacle | null {
  if (!station.blend) return 'off';
  const obstacle = placeObstacle(station, place) ?? (place.sampleForecast ? 'samplePlace' : null);
  if (obstacle) return obstacle;
  const { reading } = station.report;
  if (!reading || (reading.tempC === null && reading.rh === null)) return 'noOutdoor';
  // A report exactly as old as the window is still within it.
  return isOlderThan(reading.time, BLEND_WINDOW + 1, now) ? 'old' : null;
}

export interface Blend {
  current: CurrentConditions;
  /** The hours that the reading changes, by start time. */
  hours: Map<number, HourPoint>;
}

/** Read between the two hours, or the morning's ordinary warming would count as the station's difference. */
function forecastTempAt(time: number, present: HourPoint, next: HourPoint | undefined): number | null {
  if (present.tempC === null) return null;
  const change = (next?.tempC ?? present.tempC) - present.tempC;
  return present.tempC + (change * (time - present.time)) / HOUR;
}

function offsetHours(reading: Obs, present: HourPoint, later: readonly HourPoint[]): HourPoint[] {
  const start = clamp(reading.time, present.time, present.time + HOUR);
  const forecastC = forecastTempAt(start, present, later[0]);
  if (reading.tempC === null || forecastC === null) return [];
  const offset = reading.tempC - forecastC;
  return later.flatMap((hour) => {
    const weight = 1 - (hour.time - start) / DECAY;
    return weight > 0 && hour.tempC !== null ? [{ ...hour, tempC: hour.tempC + offset * weight }] : [];
  });
}

/** `upcoming` starts with the present hour. The caller has checked `blendObstacle`. */
export function blendReading(
  reading: Obs,
  current: CurrentConditions,
  upcoming: readonly HourPoint[],
): Blend {
  const measured = { ...reading, uv: null, visKm: null };
  const blended = { ...withMeasured(current, measured, 'station'), stationBlended: true };
  const [present, ...later] = upcoming;
  if (!present) return { current: blended, hours: new Map() };

  const presentHour = { ...present };
  for (const measure of MEASURES) {
    if (blended.origins[measure] !== 'station') continue;
    presentHour[measure] = blended[measure];
    presentHour.estimated = presentHour.estimated.filter((estimate) => estimate !== measure);
  }
  if (reading.windMs !== null) presentHour.gustMs = reading.gustMs;
  const hours = [presentHour, ...offsetHours(reading, present, later)];
  return { current: blended, hours: new Map(hours.map((hour) => [hour.time, hour])) };
}
