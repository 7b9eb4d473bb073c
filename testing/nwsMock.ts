// A made-up National Weather Service in the real one's formats, for Jest, browser tests and benchmarks.
import { floorHour, HOUR, wallClock } from '@/domain/time';

import { NOW } from './builders';

const API = 'https://api.weather.gov';
const iso = (time) => new Date(time).toISOString().replace('.000Z', '+00:00');
const quantity = (unit, value) => ({ unitCode: `wmoUnit:${unit}`, value, qualityControl: 'V' });

/** A summer day: Moderate in the afternoon, Low at night. */
function summerHour(time, zone) {
  const afternoon = Math.cos(((wallClock(time, zone).hour - 15) / 24) * 2 * Math.PI);
  return {
    tempC: Math.round(22 + 7 * afternoon),
    rh: Math.round(50 - 22 * afternoon),
    windMs: 3,
    gustMs: 4,
    windDirDeg: 45,
    dewC: 8,
    cloudPct: 10,
    precipPct: 0,
    precipMm: 0,
  };
}

export function nwsAlert(overrides = {}, now = NOW) {
  const { geometry = null, ...properties } = overrides;
  return {
    geometry,
    properties: {
      id: 'urn:red-flag',
      event: 'Red Flag Warning',
      severity: 'Severe',
      status: 'Actual',
      messageType: 'Alert',
      urgency: 'Expected',
      references: [],
      sent: iso(now - 3 * HOUR),
      effective: iso(now - 3 * HOUR),
      onset: iso(floorHour(now) - 2 * HOUR),
      expires: iso(now + HOUR),
      ends: iso(floorHour(now) + 6 * HOUR),
      headline: `${properties.event ?? 'Red Flag Warning'} for the foothills`,
      description: 'Gusty northeast wind with very low\nhumidity.',
      instruction: 'Avoid outdoor burning.',
      senderName: 'NWS Sacramento CA',
      areaDesc: 'Northern Sierra Foothills',
      affectedZones: [`${API}/zones/fire/CAZ266`],
      parameters: {},
      ...properties,
    },
  };
}

export const nwsObservation = (time, overrides = {}) => ({
  properties: {
    timestamp: iso(time),
    stationName: 'Chico Municipal Airport',
    textDescription: 'Clear',
    temperature: quantity('degC', 30),
    dewpoint: quantity('degC', 8),
    relativeHumidity: quantity('percent', 26),
    windSpeed: quantity('km_h-1', 14.4),
    windGust: quantity('km_h-1', null),
    windDirection: quantity('degree_(angle)', 40),
    barometricPressure: quantity('Pa', 101200),
    visibility: quantity('m', 16090),
    ...overrides,
  },
});

/**
 * Returns `(url) => { status?, body }`, or nothing for another host. `vary(hoursFromNow, time)` changes hours
 * (in SI, with the app's field names, plus `weather`: a grid code such as 'smoke').
 */
export function nwsMock({
  now = NOW,
  zone = 'America/Los_Angeles',
  cell = 'STO/55,120',
  vary = () => ({}),
  alerts = [],
  zoneAlerts = [],
  observation = nwsObservation(now - HOUR / 2),
} = {}) {
  const hours = Array.from({ length: 186 }, (_, index) => {
    const time = floorHour(now) + (index - 14) * HOUR;
    return { time, ...summerHour(time, zone), ...vary(index - 14, time) };
  });
  const updateTime = iso(now - HOUR);
  const layer = (unit, valueOf) => ({
    uom: unit && `wmoUnit:${unit}`,
    values: hours.map((hour) => ({ validTime: `${iso(hour.time)}/PT1H`, value: valueOf(hour) ?? null })),
  });
  const kmh = (ms) => (ms == null ? null : ms * 3.6);
  const period = (hour, length, isDaytime) => ({
    startTime: iso(hour.time),
    endTime: iso(hour.time + length * HOUR),
    isDaytime,
    temperature: Math.round(
      hours[Math.min(hours.indexOf(hour) + (length > 1 ? 9 : 0), hours.length - 1)].tempC * 1.8 + 32,
    ),
    temperatureUnit: 'F',
    relativeHumidity: quantity('percent', hour.rh),
    probabilityOfPrecipitation: quantity('percent', hour.precipPct),
    windSpeed: `${Math.round(hour.windMs / 0.44704)} mph`,
    windDirection: 'NE',
    shortForecast: hour.wording ?? (isDaytime ? 'Sunny' : 'Clear'),
  });
  const hourOf = (hour) => wallClock(hour.time, zone).hour;

  const routes = [
    [
      /^\/points\//,
      () => ({
        properties: {
          forecastGridData: `${API}/gridpoints/${cell}`,
          fireWeatherZone: `${API}/zones/fire/CAZ266`,
          timeZone: zone,
        },
      }),
    ],
    [/^\/alerts\/active$/, (url) => ({ features: url.searchParams.has('zone') ? zoneAlerts : alerts })],
    [/\/observations\/latest$/, () => observation],
    [
      /\/observations$/,
      () => ({
        features: Array.from({ length: 24 }, (_, ago) =>
          nwsObservation(now - ago * HOUR - HOUR / 2, {
            barometricPressure: quantity('Pa', 101200 + 20 * ago),
          }),
        ),
      }),
    ],
    [
      `/stations`,
      () => ({
        features: ['KCIC', 'KOVE'].map((stationIdentifier) => ({ properties: { stationIdentifier } })),
      }),
    ],
    [
      `/forecast/hourly`,
      () => ({
        properties: {
          updateTime,
          periods: hours.map((hour) => period(hour, 1, hourOf(hour) >= 6 && hourOf(hour) < 18)),
        },
      }),
    ],
    [
      `/forecast`,
      () => ({
        properties: {
          updateTime,
          periods: hours
            .filter((hour) => hourOf(hour) % 12 === 6)
            .map((hour) => period(hour, 12, hourOf(hour) === 6)),
        },
      }),
    ],
    [
      '',
      () => ({
        properties: {
          updateTime,
          temperature: layer('degC', (hour) => hour.tempC),
          apparentTemperature: layer('degC', (hour) => hour.tempC),
          dewpoint: layer('degC', (hour) => hour.dewC),
          relativeHumidity: layer('percent', (hour) => hour.rh),
          windSpeed: layer('km_h-1', (hour) => kmh(hour.windMs)),
          windGust: layer('km_h-1', (hour) => kmh(hour.gustMs)),
          windDirection: layer('degree_(angle)', (hour) => hour.windDirDeg),
          skyCover: layer('percent', (hour) => hour.cloudPct),
          probabilityOfPrecipitation: layer('percent', (hour) => hour.precipPct),
          quantitativePrecipitation: layer('mm', (hour) => hour.precipMm),
          hainesIndex: layer(undefined, (hour) => hour.haines),
          weather: layer(undefined, (hour) => [
            { weather: hour.weather ?? null, attributes: hour.dryThunder ? ['dry_thunderstorms'] : [] },
          ]),
        },
      }),
    ],
  ];

  return (url) => {
    if (url.host !== 'api.weather.gov') return undefined;
    const route = routes.find(([path]) =>
      typeof path === 'string' ? url.pathname === `/gridpoints/${cell}${path}` : path.test(url.pathname),
    );
    return route ? { body: route[1](url) } : { status: 404, body: { title: 'Not Found' } };
  };
}
