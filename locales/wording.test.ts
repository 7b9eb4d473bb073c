import { nextTrends } from '@/domain/fire/trend';
import { HOUR } from '@/domain/time';
import { anAlert, aSnapshot, aWeather, NOW } from '@/testing/builders';

import { summariseFire } from './fireSummary';
import { formatAlertTiming } from './hazards';
import { formatHour, formatMoment } from './times';
import { formatDistance, formatNumber, formatPressure, formatSpeed, formatTemp, formatWind } from './values';

const us = { tempUnit: 'F', windUnit: 'mph', pressureUnit: 'inHg' };
const metric = { tempUnit: 'C', windUnit: 'kmh', pressureUnit: 'hPa' };
const times = { zone: 'America/Los_Angeles', clock: 'h12', now: NOW };

test('values follow the units; unknown is a dash, and there is no -0', () => {
  expect([
    formatTemp(-0.3, metric),
    formatTemp(-0.6, metric),
    formatTemp(35, us),
    formatTemp(null, us),
  ]).toEqual(['0°', '-1°', '95°', '–']);
  expect(['mph', 'kmh', 'kt', 'ms'].map((windUnit) => formatSpeed(10, { ...us, windUnit }))).toEqual([
    '22 mph',
    '36 km/h',
    '19 kt',
    '10 m/s',
  ]);
  expect([formatPressure(1013.25, us), formatPressure(1013.25, metric)]).toEqual(['29.92 inHg', '1013 hPa']);
  expect([formatDistance(16.09, us), formatDistance(0.8, metric), formatNumber(1234567.8)]).toEqual([
    '10 mi',
    '0.8 km',
    '1,234,568',
  ]);
  expect([0, null, 9].map((windMs) => formatWind({ windMs, windDirDeg: 350 }, us))).toEqual([
    'Calm',
    '–',
    'N 20 mph',
  ]);
});

test("times are the place's, with the day when it is not today", () => {
  expect([0, -24, -240].map((hours) => formatMoment(NOW + hours * HOUR, times))).toEqual([
    '1:30 PM',
    'Tue 1:30 PM',
    'Aug 2 1:30 PM',
  ]);
  expect(formatHour(NOW + 10.5 * HOUR, times)).toBe('12 AM');
  expect(formatHour(NOW + 10.5 * HOUR, { ...times, clock: 'h24' })).toBe('00:00');
});

test('an alert reads "From" until it starts', () => {
  const timings = [{ effective: NOW + 21.5 * HOUR }, {}, { expires: null }].map((alert) =>
    formatAlertTiming(anAlert(alert), times),
  );
  expect(timings).toEqual(['From Thu 11 AM', 'Until 7 PM', 'Until further notice']);
});

describe('the fire card', () => {
  const dry = { rh: 9, gustMs: 15.2 };
  const weatherWith = (vary) => aWeather({ snapshot: aSnapshot({ vary }) });

  test('says when and why', () => {
    expect(
      summariseFire(
        weatherWith((hour) => hour >= 0 && hour < 6 && dry),
        [],
        us,
        times,
      ),
    ).toMatchObject({
      basis: 'from National Weather Service data',
      when: 'Worst from 1 PM to 7 PM',
      lines: ['Humidity 9% • Gusts 34 mph'],
    });
  });

  test('after the peak, gives the level now and the next peak, both labelled', () => {
    const summary = summariseFire(
      weatherWith((hour) => (hour === -3 && dry) || (hour === 26 && { rh: 20 })),
      [],
      us,
      times,
    );
    expect(summary.when).toBe('Peak has passed (10 AM to 11 AM)');
    expect(summary.lines.slice(0, 2)).toEqual([
      'Now: Low (Modelled estimate)',
      'Next peak Thu 3 PM: Moderate (Modelled estimate)',
    ]);
  });

  test("says when a refresh changed today's or tomorrow's level", () => {
    const risks = (weather) => weather.days.slice(0, 2).map((day) => day.fire);
    const morning = nextTrends(
      [],
      risks(weatherWith((hour) => (hour === 2 && { rh: 20, windMs: 8 }) || (hour === 26 && dry))),
      NOW - 6.5 * HOUR,
    );
    const weather = weatherWith((hour) => hour === 2 && dry);
    const trends = nextTrends(nextTrends(morning, risks(weather), NOW - HOUR), risks(weather), NOW);
    expect(summariseFire(weather, trends, us, times).lines.slice(1)).toEqual([
      'Up from Elevated since 7 AM',
      'Tomorrow: Low (Modelled estimate). Down from Critical since 7 AM',
    ]);
  });
});
