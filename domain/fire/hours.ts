import type { Alert } from '../alerts';
import type { HourPoint, Measure } from '../forecast';
import { highest, type Measurement } from '../numbers';
import { DAY } from '../time';
import type { FireLevel, FireSource } from './level';
import { officialForHour, type OfficialLevel, officialLevels } from './official';
import { type FireInputs, type FireScore, scoreFire } from './score';

export interface FireHour {
  time: number;
  /** The official level inside an alert's window, else the modelled one; null is "No data". */
  level: FireLevel | null;
  source: FireSource;
  official: OfficialLevel | null;
  /** Always computed, also under an alert. */
  model: FireScore | null;
  inputs: FireInputs;
  /** `inputs.windMs` is a gust. */
  gusting: boolean;
  /** False when the wind, or its gusts, could be higher than `inputs` says. */
  windKnown: boolean;
  /** How many of the previous 24 hours have a known amount of rain. */
  rainHoursKnown: number;
  /** Inputs that the app derived. */
  estimated: Measure[];
  /** Which values were scored, where a station blend offers a second set. */
  basis: 'forecast' | 'station';
}

const SCORED_MEASURES: readonly Measure[] = ['tempC', 'rh', 'windMs'];

function rainBefore(
  hours: readonly HourPoint[],
  index: number,
  time: number,
): { mm: Measurement; known: number } {
  let mm = 0;
  let known = 0;
  for (let earlier = index - 1; earlier >= 0; earlier--) {
    const hour = hours[earlier];
    if (!hour || hour.time < time - DAY) break;
    if (hour.precipMm === null) continue;
    mm += hour.precipMm;
    known++;
  }
  return { mm: known > 0 ? mm : null, known };
}

function modelOf(
  hour: HourPoint,
  rainMm: Measurement,
): Pick<FireHour, 'inputs' | 'model' | 'gusting' | 'estimated'> {
  const windMs = highest([hour.windMs, hour.gustMs]);
  const inputs = { tempC: hour.tempC, rh: hour.rh, windMs, haines: hour.haines, rainMm };
  return {
    inputs,
    model: scoreFire(inputs),
    gusting: windMs !== hour.windMs,
    estimated: hour.estimated.filter((measure) => SCORED_MEASURES.includes(measure)),
  };
}

/**
 * Rates each of `hours`, which are in time order. An hour that also has `blended` values takes whichever
 * scores higher, so that a sheltered station cannot lower the level.
 */
export function rateHours(
  hours: readonly HourPoint[],
  alerts: readonly Alert[],
  blended?: ReadonlyMap<number, HourPoint>,
): FireHour[] {
  const officials = officialLevels(alerts);
  return hours.map((hour, index) => {
    const rain = rainBefore(hours, index, hour.time);
    const fromForecast = modelOf(hour, rain.mm);
    const blendedHour = blended?.get(hour.time);
    const fromStation = blendedHour && modelOf(blendedHour, rain.mm);
    const stationIsHigher = fromStation?.model && fromStation.model.score > (fromForecast.model?.score ?? -1);
    const { inputs, model, gusting, estimated } = stationIsHigher ? fromStation : fromForecast;
    const official = officialForHour(officials, hour.time);
    return {
      time: hour.time,
      level: official?.level ?? model?.level ?? null,
      source: official ? 'official' : 'model',
      official,
      model,
      inputs,
      gusting,
      windKnown: inputs.windMs !== null && !hour.standIn,
      rainHoursKnown: rain.known,
      estimated,
      basis: stationIsHigher ? 'station' : 'forecast',
    };
  });
}

/** A modelled level without wind is only the least that it can be. */
export const isLowerBound = (hour: FireHour): boolean =>
  hour.source === 'model' && hour.model !== null && !hour.windKnown;
