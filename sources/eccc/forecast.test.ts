import fc from 'fast-check';

import { snapshotSchema } from '@/domain/forecast';
import { nextSnapshot } from '@/domain/snapshot';
import { floorHour, HOUR, timeAt } from '@/domain/time';
import { aWeather, NOW } from '@/testing/builders';
import { aCity, cityJson, cityXml, KAMLOOPS } from '@/testing/ecccCity';
import { aCanadianPlace } from '@/testing/ecccMock';

import { parseCityJson } from './cityJson';
import { parseCityXml } from './cityXml';
import { toForecast } from './forecast';

const place = aCanadianPlace();
const at = (date, hour) => timeAt(date, hour, place.zone);

const FORMS = {
  XML: (city) => parseCityXml(cityXml(city)),
  JSON: (city) => parseCityJson(JSON.parse(JSON.stringify(cityJson(city)))),
};

describe.each(Object.entries(FORMS))('the %s form', (_, parse) => {
  function read({ now = NOW, zone = place.zone, previous = null, air = null, ...city } = {}) {
    const where = { ...place, zone };
    const forecast = toForecast(parse(aCity({ now, zone, ...city })), where, now);
    return aWeather({ place: where, now, air, snapshot: nextSnapshot(previous, forecast, where, now) });
  }

  test('gives the site, the observation, 48 hours and 7 days', () => {
    const { snapshot, current, hours, days } = read();
    expect(snapshot.site).toEqual({ name: 'Kamloops', km: expect.closeTo(10, 1) });
    expect(snapshot.issuedAt).toBe(Date.parse('2026-08-12T18:00Z'));
    expect(current).toMatchObject({ tempC: 30.4, rh: 22, pressureHpa: 1011, windDirDeg: 225 });
    expect(hours.filter(({ fire }) => fire.level && fire.source === 'model')).toHaveLength(48);
    expect(days.map(({ hiC, loC }) => [hiC, loC])).toEqual([...Array(6).fill([33, 16]), [33, null]]);
  });

  test('marks humidity everywhere, and temperature and wind outside the 24 stated hours', () => {
    const { hours } = read();
    const derived = ['tempC', 'rh', 'windMs'];
    expect(hours.map(({ fire }) => fire.estimated).slice(0, 26)).toEqual([
      derived,
      ...Array(24).fill(['rh']),
      derived,
    ]);
  });

  test("meets each half-day's temperature and humidity at 16:00 and 06:00", () => {
    const { hours } = read().days[3];
    expect(hours[16]).toMatchObject({ tempC: 33, rh: 20 });
    expect(hours[6]).toMatchObject({ tempC: 16, rh: 50 });
    expect(hours[11].tempC).toBe(24.5);
  });

  test('fills the present hour from the observation, with the stronger of its wind and the next', () => {
    expect(read().hours[0]).toMatchObject({ tempC: 30.4, rh: 22, windMs: expect.closeTo(20 / 3.6) });
    expect(read({ observed: { speed: 45 } }).hours[0].windMs).toBeCloseTo(12.5);
  });

  test('shows the forecast without current conditions', () => {
    const { current, hours } = read({ observed: null });
    expect(current).toMatchObject({ tempC: hours[1].tempC, condition: 'clear', pressureHpa: null });
    expect(current.origins.tempC).toBe('estimated');
    expect(hours[0].fire.level).toBe('Elevated');
  });

  test.each(['calm', 'Calm', 'Calme'])('reads a speed of "%s" as 0', (speed) => {
    expect(read({ vary: () => ({ speed }) }).hours[1]).toMatchObject({ windMs: 0, windDirDeg: null });
  });

  test('keeps unstated wind unknown, and takes the strongest wind of a half-day', () => {
    const winds = [
      { speed: 30, gust: 0, direction: 'NW' },
      { speed: 20, gust: 50, direction: 'VR' },
    ];
    const { days } = read({ varyPeriod: (index) => (index === 8 ? { winds } : {}) });
    expect(days[3].hours[12]).toMatchObject({ windMs: null, gustMs: null });
    expect(days[4].hours[12]).toMatchObject({ gustMs: expect.closeTo(50 / 3.6), windDirDeg: 315 });
    expect(days.map(({ fire }) => fire.windMissing)).toEqual([false, false, true, true, false, true, true]);
  });

  test("an issue that starts with Tonight keeps today's earlier high or has none", () => {
    const evening = { now: at('2026-08-12', 18), varyPeriod: (index) => (index === 1 ? { temp: 38 } : {}) };
    expect(read(evening).days.slice(0, 2)).toMatchObject([{ hiC: null, loC: 16 }, { hiC: 38 }]);
    expect(read({ ...evening, previous: read().snapshot }).today.hiC).toBe(33);
  });

  test.each(['Wednesday night', null])("after midnight, a first night named %p is yesterday's", (name) => {
    const varyPeriod = (index) => [{ name, temp: 9 }, { temp: 38 }][index];
    const { today } = read({ now: at('2026-08-13', 3), varyPeriod });
    expect(today).toMatchObject({ date: '2026-08-13', hiC: 38, loC: 16 });
  });

  test('rain with no stated chance is not 0 %', () => {
    const rain = { icon: 12, words: 'Showers' };
    const chance = { icon: 6, words: 'Chance of showers', text: 'Cloudy with 40 percent chance of showers.' };
    const { days } = read({ varyPeriod: (index) => ({ 2: rain, 6: chance })[index] });
    expect(days.map(({ precipPct }) => precipPct)).toEqual([0, 80, null, 40, null, null, null]);
  });

  test('only a stated amount of rain lowers the score, and is not counted again by a refresh', () => {
    const wet = { icon: 13, words: 'Rain' };
    const { days } = read({ varyPeriod: (index) => ({ 4: wet, 8: { ...wet, rainMm: 12 } })[index] });
    expect([2, 4, 6].map((day) => days[day].hours[16].fire.model.points.rain)).toEqual([0, -2, 0]);
    const underWay = read({ varyPeriod: (index) => (index === 0 ? { ...wet, rainMm: 12 } : {}) });
    expect(underWay.hours[0].precipMm).toBe(1);
  });

  test('icons 23 and 44 are hazy, and so is a clear sky with smoke in the text or the air', () => {
    const conditions = (options) =>
      read(options)
        .hours.slice(1, 5)
        .map(({ condition }) => condition);
    const icons =
      (...codes) =>
      (hour) => ({ icon: codes[hour - 1] ?? 10 });
    expect(conditions({ vary: icons(23, 44, 0, 2) })).toEqual(['hazy', 'hazy', 'clear', 'partlyCloudy']);
    const smoky = { vary: icons(0, 31, 2, 1), varyPeriod: () => ({ text: 'Sunny. Local smoke.' }) };
    expect(conditions(smoky)).toEqual(['hazy', 'hazy', 'partlyCloudy', 'hazy']);
    const air = { aqi: 150, dominant: 'pm25', outlook: [], sample: false };
    expect(conditions({ vary: icons(1, 30, 3, 0), air })).toEqual(['hazy', 'hazy', 'mostlyCloudy', 'clear']);
  });

  test("Newfoundland's half-days start on the half hour", () => {
    const varyPeriod = (index) => (index === 3 ? { winds: [{ speed: 40 }] } : { winds: [] });
    const { snapshot } = read({ zone: 'America/St_Johns', varyPeriod });
    const windy = snapshot.hourly.slice(25).filter(({ windMs }) => windMs !== null);
    expect([windy[0].time, windy.length]).toEqual([Date.parse('2026-08-14T09:00Z'), 12]);
  });

  test('a missing low leaves a gap, not a night as warm as the days', () => {
    const { days } = read({ varyPeriod: (index) => (index === 7 ? { temp: null } : {}) });
    expect(days[4].hours[4]).toMatchObject({ tempC: null, rh: null, fire: { level: null } });
  });

  test('without any humidity there is no level', () => {
    const { hours } = read({ observed: null, varyPeriod: () => ({ rh: null }) });
    expect(new Set(hours.map(({ fire }) => fire.level))).toEqual(new Set([null]));
  });

  test('junk in any field gives unknown values, never 0 or NaN', () => {
    const junk = fc.constantFrom(null, '', ' ', 'N/A', 'NaN', '1e999', '0x0', '-9999', '-', 'constructor');
    const fields = fc.dictionary(
      fc.constantFrom('temp', 'rh', 'dew', 'kPa', 'speed', 'gust', 'icon', 'name'),
      junk,
    );
    fc.assert(
      fc.property(fields, fields, fields, (hour, period, observed) => {
        const { snapshot } = read({
          observed,
          vary: (index) => (index % 2 ? hour : {}),
          varyPeriod: () => period,
        });
        expect(snapshotSchema.safeParse(snapshot).success).toBe(true);
        const values = [snapshot.current, ...snapshot.hourly].flatMap((at) => [at.tempC, at.rh, at.windMs]);
        expect(values).not.toContain(0);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

test('both forms give the same forecast', () => {
  const [xml, json] = Object.values(FORMS).map((parse) => toForecast(parse(aCity()), place, NOW));
  expect(json).toEqual(xml);
  expect(xml.hourly[0].time).toBe(floorHour(NOW));
  expect(xml.hourly.at(-1).time).toBe(at('2026-08-18', 18) - HOUR);
});

test('an observed gust is trusted only from the XML', () => {
  const gusts = Object.values(FORMS).map((parse) => parse(aCity({ observed: { gust: 36 } })).current.gustMs);
  expect(gusts).toEqual([10, null]);
});

test('decodes numeric entities', () => {
  expect(FORMS.XML(aCity({ site: { ...KAMLOOPS, name: 'Montr&#233;al' } })).site.name).toBe('Montréal');
});

test('a damaged file is refused with a reason, or read as valid values', () => {
  const xml = cityXml(aCity());
  fc.assert(
    fc.property(fc.nat(xml.length), fc.nat(400), fc.string(), (from, length, filler) => {
      let forecast;
      try {
        forecast = toForecast(
          parseCityXml(xml.slice(0, from) + filler + xml.slice(from + length)),
          place,
          NOW,
        );
      } catch (error) {
        return expect(error.message).toMatch(/city (forecast|file)/);
      }
      expect(snapshotSchema.safeParse(nextSnapshot(null, forecast, place, NOW)).success).toBe(true);
    }),
    { seed: 2, numRuns: 80 },
  );
});
