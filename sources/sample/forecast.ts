import { blankHour, blankObs, type Forecast, type HourPoint, skyCondition } from '@/domain/forecast';
import { dewPoint, relativeHumidity } from '@/domain/humidity';
import type { Location } from '@/domain/location';
import { roundTo } from '@/domain/numbers';
import { estimateUv } from '@/domain/sun';
import { addDays, ceilHour, DAY, floorHour, HOUR, localDate, timeAt } from '@/domain/time';

import { sampleDay, WARMEST_HOUR } from './week';

const MID_JULY = Date.UTC(2001, 6, 20);
const YEAR = 365.25 * DAY;

const wave = (turns: number): number => Math.cos(2 * Math.PI * turns);

/** The usual daily mean, from latitude and season alone. */
function seasonalMeanC(lat: number, time: number): number {
  const summer = wave((time - MID_JULY) / YEAR) * Math.sign(lat);
  return 27 - 0.0002 * Math.abs(lat) ** 2.93 + summer * 0.004 * lat ** 2;
}

function sampleHour(place: Location, time: number, todaysPeak: number, smoky: boolean): HourPoint {
  const daysFromToday = (time - todaysPeak) / DAY;
  const day = sampleDay(daysFromToday);
  const afternoon = wave(daysFromToday);
  const swingC = 7 - day.cloudPct / 25;
  const meanC = seasonalMeanC(place.lat, time) + day.warmthC - 2;
  const tempC = meanC + swingC * afternoon;
  const dewC = Math.min(tempC, dewPoint(meanC + swingC, day.afternoonRh));
  const windMs = day.windMs * (0.65 + 0.35 * afternoon);
  const raining = day.precipPct >= 50;
  const smoke = smoky && daysFromToday < 0.5;
  return {
    ...blankHour(time),
    tempC: roundTo(tempC, 1),
    feelsC: roundTo(tempC - windMs * (tempC < 10 ? 0.7 : 0.15), 1),
    dewC: roundTo(dewC, 1),
    rh: Math.round(relativeHumidity(tempC, dewC)),
    windMs: roundTo(windMs, 1),
    gustMs: roundTo(windMs * 1.6, 1),
    windDirDeg: day.windDirDeg,
    pressureHpa: roundTo(1012 + day.warmthC + 0.8 * wave(2 * daysFromToday), 1),
    uv: roundTo(estimateUv(time, day.cloudPct, place), 1),
    visKm: smoke ? roundTo(6 + 2 * afternoon, 1) : raining ? 8 : 16,
    cloudPct: Math.round(day.cloudPct),
    precipPct: day.precipPct,
    precipMm: raining ? 0.4 : 0,
    condition: raining ? (tempC < 1 ? 'snow' : 'showers') : skyCondition(day.cloudPct),
    smoke,
  };
}

export function sampleForecast(place: Location, now: number): Forecast {
  const today = localDate(now, place.zone);
  const todaysPeak = timeAt(today, WARMEST_HOUR, place.zone);
  const smoky = place.sample && place.country === 'US';
  const end = timeAt(addDays(today, 8), 0, place.zone);
  const hourly: HourPoint[] = [];
  for (let time = ceilHour(timeAt(addDays(today, -1), 0, place.zone)); time < end; time += HOUR) {
    hourly.push(sampleHour(place, time, todaysPeak, smoky));
  }
  const { precipPct, precipMm, cloudPct, haines, dryThunder, estimated, ...measured } = sampleHour(
    place,
    floorHour(now),
    todaysPeak,
    smoky,
  );
  return {
    provider: 'sample',
    source: 'model',
    issuedAt: floorHour(now),
    site: null,
    current: { ...blankObs(now), ...measured, time: now },
    hourly,
    daily: [],
  };
}
