// A made-up Canadian city forecast, written out in both of the agency's forms.
import { addDays, floorHour, HOUR, localDate, wallClock } from '@/domain/time';

import { NOW } from './builders';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const KAMLOOPS = {
  code: 's0000568',
  id: 'bc-45',
  province: 'BC',
  name: 'Kamloops',
  lat: 50.68,
  lon: -120.33,
};

/**
 * A hot, dry week, in the agency's units. `vary(hoursFromNow, time)` changes hours and `varyPeriod(index)` half-days.
 * `observed` changes the observation, or is null for none. Null leaves an element empty.
 */
export function aCity({
  now = NOW,
  zone = 'America/Vancouver',
  site = KAMLOOPS,
  issuedAt = floorHour(now) - 2 * HOUR,
  vary = () => ({}),
  varyPeriod = () => ({}),
  observed = {},
  warnings = [],
} = {}) {
  const issueHour = wallClock(issuedAt, zone).hour;
  const firstHalf = issueHour < 4 ? -1 : issueHour < 15 ? 0 : 1;
  const periods = Array.from({ length: firstHalf === 0 ? 13 : 12 }, (_, index) => {
    const night = (firstHalf + index) % 2 !== 0;
    const date = addDays(localDate(issuedAt, zone), Math.floor((firstHalf + index) / 2));
    return {
      name: WEEKDAYS[new Date(date).getUTCDay()] + (night ? ' night' : ''),
      ...(night
        ? { kind: 'low', temp: 16, rh: 50, icon: 30, words: 'Clear' }
        : { kind: 'high', temp: 33, rh: 20, icon: 0, words: 'Sunny' }),
      winds: index < 3 ? [{ speed: 20, gust: 0, direction: 'SW' }] : [],
      ...varyPeriod(index),
    };
  });
  const hours = Array.from({ length: 24 }, (_, index) => {
    const time = floorHour(now) + (index + 1) * HOUR;
    const afternoon = Math.cos(((wallClock(time, zone).hour - 16) / 24) * 2 * Math.PI);
    const usual = { icon: 0, words: 'Sunny', lop: 0, speed: 20, gust: null, direction: 'SW' };
    return { time, temp: Math.round(24.5 + 8.5 * afternoon), ...usual, ...vary(index + 1, time) };
  });
  const seen = observed && {
    ...{ time: floorHour(now), temp: 30.4, dew: 6.5, rh: 22, kPa: 101.1, icon: 0, words: 'Sunny' },
    ...{ speed: 15, gust: null, direction: 'SW', ...observed },
  };
  return { site, issuedAt, periods, hours, seen, warnings };
}

const iso = (time) => new Date(time).toISOString().replace('.000', '');
const digits = (time) => iso(time).replace(/\D/g, '').slice(0, 14);

const tag = (name, content, attributes = {}) => {
  const pairs = Object.entries(attributes).filter(([, value]) => value != null);
  const opening = name + pairs.map(([key, value]) => ` ${key}="${value}"`).join('');
  const inner = [content ?? ''].flat(3).join('');
  return inner === '' ? `<${opening}/>` : `<${opening}>${inner}</${name}>`;
};

export function cityXml({ site, issuedAt, periods, hours, seen, warnings }) {
  const times = (time) => [
    tag('dateTime', tag('timeStamp', digits(time - 7 * HOUR)), { zone: 'PDT', UTCOffset: -7 }),
    tag('dateTime', tag('timeStamp', digits(time)), { zone: 'UTC', UTCOffset: 0 }),
  ];
  const icon = (code) =>
    tag('iconCode', code === null ? '' : String(code).padStart(2, '0'), { format: 'gif' });
  const wind = ({ speed, gust, direction }) =>
    tag('wind', [
      tag('speed', speed, { units: 'km/h' }),
      tag('gust', gust === 0 ? '00' : gust, { units: 'km/h' }),
      tag('direction', direction),
    ]);
  const conditions = (at) => [
    tag('condition', at.words),
    icon(at.icon),
    tag('temperature', at.temp, { units: 'C' }),
    wind(at),
  ];
  const event = ({ type = 'warning', colour, title, expires }) =>
    tag('event', times(issuedAt), {
      type,
      alertColourLevel: colour,
      description: title,
      expiryTime: expires && digits(expires),
    });
  const forecast = (period) =>
    tag('forecast', [
      tag('period', period.name, { textForecastName: period.name }),
      tag('textSummary', period.text ?? `${period.words}.`),
      tag('abbreviatedForecast', [
        icon(period.icon),
        tag('pop', period.pop, { units: '%' }),
        tag('textSummary', period.words),
      ]),
      tag('temperatures', tag('temperature', period.temp, { units: 'C', class: period.kind })),
      tag('winds', period.winds.map(wind)),
      tag(
        'precipitation',
        period.rainMm &&
          tag('accumulation', [tag('name', 'rain'), tag('amount', period.rainMm, { units: 'mm' })]),
      ),
      tag('relativeHumidity', period.rh, { units: '%' }),
    ]);
  const hourly = (hour) =>
    tag('hourlyForecast', [conditions(hour), tag('lop', hour.lop, { units: '%' })], {
      dateTimeUTC: digits(hour.time).slice(0, 12),
    });
  return `<?xml version="1.0" encoding="UTF-8"?>${tag('siteData', [
    tag('location', tag('name', site.name, { code: site.code, lat: `${site.lat}N`, lon: `${-site.lon}W` })),
    tag('warnings', warnings.map(event)),
    tag(
      'currentConditions',
      seen && [
        tag('station', `${site.name} Airport`, { code: 'yka' }),
        times(seen.time),
        conditions(seen),
        tag('dewpoint', seen.dew, { units: 'C' }),
        tag('pressure', seen.kPa, { units: 'kPa' }),
        tag('relativeHumidity', seen.rh, { units: '%' }),
      ],
    ),
    tag('forecastGroup', [times(issuedAt), periods.map(forecast)]),
    tag('hourlyForecastGroup', [times(issuedAt), hours.map(hourly)]),
  ])}`;
}

export function cityJson({ site, issuedAt, periods, hours, seen, warnings }) {
  const both = (value) => (value == null ? undefined : { en: value, fr: value });
  const valued = (value) => ({ value: both(value) });
  const wind = ({ speed, gust, direction }) => ({
    speed: valued(speed),
    gust: valued(gust),
    direction: valued(direction),
  });
  const conditions = (at) => ({
    condition: both(at.words),
    iconCode: { format: 'gif', value: at.icon ?? undefined },
    temperature: valued(at.temp),
    wind: wind(at),
  });
  const forecasts = periods.map((period) => ({
    period: valued(period.name),
    textSummary: both(period.text ?? `${period.words}.`),
    abbreviatedForecast: { icon: { value: period.icon }, textSummary: both(period.words) },
    temperatures: { temperature: [{ class: both(period.kind), ...valued(period.temp) }] },
    winds: { periods: period.winds.map(wind) },
    precipitation: period.rainMm && { accumulation: { name: both('rain'), amount: valued(period.rainMm) } },
    relativeHumidity: valued(period.rh),
  }));
  return {
    type: 'Feature',
    id: site.id,
    geometry: { type: 'Point', coordinates: [site.lon, site.lat] },
    properties: {
      identifier: site.id,
      name: both(site.name),
      currentConditions: seen && {
        ...conditions(seen),
        timestamp: both(iso(seen.time)),
        station: valued(`${site.name} Airport`),
        dewpoint: valued(seen.dew),
        pressure: valued(seen.kPa),
        relativeHumidity: valued(seen.rh),
      },
      forecastGroup: { timestamp: both(iso(issuedAt)), forecasts },
      hourlyForecastGroup: {
        hourlyForecasts: hours.map((hour) => ({
          ...conditions(hour),
          timestamp: iso(hour.time),
          lop: valued(hour.lop),
        })),
      },
      warnings: warnings.map(({ type = 'warning', colour, title, expires }) => ({
        type: both(type),
        alertColourLevel: both(colour),
        description: both(title),
        expiryTime: both(expires && iso(expires)),
        eventIssue: both(iso(issuedAt)),
      })),
    },
  };
}
