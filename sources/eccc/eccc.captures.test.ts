import Papa from 'papaparse';

import { HOUR } from '@/domain/time';
import { captureJson, captureText, hasCaptures } from '@/testing/captures';

import { cityAlerts, parseAlerts } from './alerts';
import { parseCityJson } from './cityJson';
import { parseCityXml } from './cityXml';
import { toForecast } from './forecast';
import { skyOf } from './icons';
import { nearest, newestFile, parseSiteList } from './sites';

const TORONTO = { lat: 43.65, lon: -79.38, zone: 'America/Toronto' };
const xmlCity = (name) => parseCityXml(captureText(`eccc/citypage-${name}.xml`));
const forecastOf = (city) => toForecast(city, TORONTO, city.hours[0].time - HOUR / 2);

(hasCaptures ? describe : describe.skip)('recorded answers', () => {
  test.each([
    ['2018-01-morrisburg-no-current-conditions-en', { date: '2018-01-20', hiC: 5, precipPct: 40 }],
    ['2018-01-rondeau-empty-readings-windy-en', { date: '2018-01-20', hiC: 5, loC: 0 }],
    ['2018-01-webequie-haze-calm-en', { date: '2018-01-20', hiC: -15, loC: -24, precipPct: 60 }],
    ['2018-01-webequie-haze-calm-fr', { date: '2018-01-20', hiC: -15, loC: -24, precipPct: 60 }],
    ['2025-02-ottawa-advisory-evening-en', { date: '2025-02-05', hiC: null, loC: -19 }],
    ['2025-08-attawapiskat-summer-en', { date: '2025-08-30', hiC: 19, loC: 6 }],
    ['2026-02-toronto-yellow-warning-en', { date: '2026-02-07', hiC: -13, loC: -21, precipPct: 40 }],
  ])('%s', (name, firstDay) => {
    const city = xmlCity(name);
    const { site, daily, hourly } = forecastOf(city);
    expect(site.km).toBeLessThan(1300);
    expect(city.hours.filter(({ windMs, condition }) => windMs !== null && condition)).toHaveLength(24);
    expect(daily).toHaveLength(7);
    expect(daily[0]).toMatchObject(firstDay);
    expect(hourly.length).toBeGreaterThan(140);
    expect(hourly.filter(({ tempC, rh }) => tempC === null || rh === null)).toEqual([]);
  });

  test('observations, whole and empty', () => {
    expect(xmlCity('2026-02-toronto-yellow-warning-en').current).toMatchObject({
      time: Date.parse('2026-02-07T12:00Z'),
      ...{ tempC: -20.3, feelsC: -31, rh: 67, pressureHpa: 1021, visKm: 9.7, windDirDeg: 337.5 },
      gustMs: expect.closeTo(33 / 3.6),
      stationName: "Toronto Pearson Int'l Airport",
    });
    expect(xmlCity('2018-01-morrisburg-no-current-conditions-en').current).toBeNull();
    expect(xmlCity('2018-01-rondeau-empty-readings-windy-en').current).toMatchObject({
      tempC: null,
      windMs: null,
    });
    expect(xmlCity('2018-01-webequie-haze-calm-en').current).toMatchObject({
      condition: 'hazy',
      smoke: true,
    });
  });

  test('the French twin has the same numbers', () => {
    const [english, french] = ['en', 'fr'].map((language) =>
      forecastOf(xmlCity(`2018-01-webequie-haze-calm-${language}`)).hourly.map((hour) => [
        ...[hour.time, hour.tempC, hour.rh, hour.windMs, hour.windDirDeg],
      ]),
    );
    expect(french).toEqual(english);
  });

  test('snow with an empty chance is likely, and is not rain', () => {
    const { daily, hourly } = forecastOf(xmlCity('2025-02-ottawa-advisory-evening-en'));
    expect(daily[1]).toMatchObject({ hiC: -4, condition: 'snow', precipPct: 80 });
    expect(hourly.filter(({ precipMm }) => precipMm !== null)).toEqual([]);
  });

  test('the JSON form', () => {
    const { site, current, daily, hourly } = forecastOf(
      parseCityJson(captureJson('eccc/api-citypage-2026-03-huntingdon.json')),
    );
    expect(site.name).toBe('Huntingdon');
    expect(current).toMatchObject({ tempC: -1.7, rh: 76, pressureHpa: 1015, stationName: 'Saint-Anicet' });
    expect(hourly[1]).toMatchObject({ tempC: -3, feelsC: -9, gustMs: expect.closeTo(40 / 3.6) });
    expect(hourly[12].uv).toBe(1);
    expect(daily.map(({ hiC }) => hiC)).toEqual([null, 0, 4, 5, 11, -1, 0]);
    expect(daily[3]).toMatchObject({ date: '2026-03-25', loC: 0, precipPct: 30 });
  });

  test.each([
    [
      '2026-02-toronto-yellow-warning-en',
      'Yellow Warning - Cold',
      'Moderate',
      Date.parse('2026-02-08T01:06:53Z'),
    ],
    ['2025-02-ottawa-advisory-evening-en', 'Weather Advisory', 'Unknown', Date.parse('2025-02-06T15:07:55Z')],
    ['2018-01-morrisburg-no-current-conditions-en', 'Special Weather Statement In Effect', 'Minor', null],
  ])('the alert in %s', (name, event, severity, expires) => {
    expect(cityAlerts(xmlCity(name).warnings, 0)).toMatchObject([{ event, severity, expires }]);
  });

  test('answers of the alerts collection', () => {
    expect(parseAlerts(captureJson('eccc/api-alerts-2026-11-montreal-none.json'), 0)).toEqual([]);
    expect(parseAlerts(captureJson('eccc/api-alerts-2026-09-gander-point-query.json'), 0)).toMatchObject([
      {
        event: 'Frost Advisory',
        severity: 'Moderate',
        expires: Date.parse('2026-09-13T09:00Z'),
        description: expect.stringMatching(/^Areas of frost/),
      },
    ]);
  });

  test.each(['2019', '2024-towns'])('the %s site list', (edition) => {
    const sites = parseSiteList(captureText(`eccc/sitelist-${edition}-en.csv`));
    expect(sites).toHaveLength(844);
    expect(nearest(sites, { lat: 50.67, lon: -120.33 }).ref).toBe('BC/s0000568');
  });

  test("the listing's newest of Toronto's three English files", () => {
    const listing = captureText('eccc/listing-2026-02-ON-12.html');
    const files = [...new Set(listing.match(/[\w.]+s0000458_en\.xml/g))].sort();
    expect([files.length, newestFile(listing, 's0000458')]).toEqual([3, files[2]]);
  });

  test.each(['forecast', 'current-conditions'])(
    'every %s icon but "Not available" has a condition',
    (table) => {
      const codes = Papa.parse(captureText(`eccc/icons-2018-${table}.csv`)).data.map(([code]) =>
        parseInt(code, 10),
      );
      expect(codes.filter((code) => code >= 0 && code !== 29 && !skyOf(code, null).condition)).toEqual([]);
    },
  );
});
