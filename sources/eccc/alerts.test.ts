import fc from 'fast-check';

import { alertSchema, rankAlerts } from '@/domain/alerts';
import { officialLevel } from '@/domain/fire/official';
import { floorHour, HOUR } from '@/domain/time';
import { NOW } from '@/testing/builders';
import { aCity, cityJson, cityXml } from '@/testing/ecccCity';
import { ecccAlert } from '@/testing/ecccMock';

import { cityAlerts, parseAlerts } from './alerts';
import { parseCityJson } from './cityJson';
import { parseCityXml } from './cityXml';

const ranked = (...messages) =>
  rankAlerts(parseAlerts({ features: messages.map((message) => ecccAlert(message)) }, NOW), NOW);
const iso = (time) => new Date(time).toISOString();

test("an alert has its text and area, and lasts to the event's end", () => {
  expect(ranked({ expiration_datetime: iso(NOW - HOUR) })).toMatchObject([
    {
      event: 'Air Quality Warning',
      headline: 'Orange Warning - Air Quality',
      description: expect.stringContaining('Keep windows and doors closed.'),
      area: 'South Thompson',
      expires: floorHour(NOW) + 6 * HOUR,
    },
  ]);
  expect(ranked({ event_end_datetime: null })[0].expires).toBe(NOW + HOUR);
});

test('the colour sets the rank, so an orange watch comes before a yellow warning', () => {
  const alerts = ranked(
    { alert_name_en: 'fog advisory', alert_type: 'advisory', risk_colour_en: null },
    { alert_name_en: 'special weather statement', alert_type: 'statement', risk_colour_en: null },
    { alert_name_en: 'heat warning', risk_colour_en: 'yellow' },
    { alert_name_en: 'tornado watch', alert_type: 'watch', risk_colour_en: 'Orange' },
    { alert_name_en: 'wind warning', risk_colour_en: 'red' },
  );
  expect(alerts.map(({ event, severity }) => `${severity}: ${event}`)).toEqual([
    'Extreme: Wind Warning',
    'Severe: Tornado Watch',
    'Moderate: Heat Warning',
    'Minor: Special Weather Statement',
    'Unknown: Fog Advisory',
  ]);
  expect(alerts.map(officialLevel)).toEqual(Array(5).fill(null));
});

test('the same warning twice shows once, with the later end and both texts', () => {
  expect(ranked({}, {})).toEqual(ranked({}));
  const other = {
    feature_name_en: 'Nicola',
    alert_text_en: 'Ash is falling.',
    event_end_datetime: iso(NOW + 9 * HOUR),
  };
  expect(ranked({}, other)).toMatchObject([
    {
      area: 'South Thompson; Nicola',
      description: expect.stringMatching(/smoke.*Ash/s),
      expires: NOW + 9 * HOUR,
    },
  ]);
});

test.each(['ended', 'cancelled'])('an alert marked %s is hidden', (status_en) => {
  expect(ranked({ status_en })).toEqual([]);
});

test('an answer in a changed format is not read as "no alerts"', () => {
  expect(() => parseAlerts({ features: [{ properties: { name: 'x' } }] }, NOW)).toThrow('None of the alerts');
  expect(() => parseAlerts({}, NOW)).toThrow('not a list of alerts');
});

test('junk in the other fields never loses an alert', () => {
  const names = Object.keys(ecccAlert().properties).filter((name) => name !== 'alert_name_en');
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...names), fc.jsonValue()), (junk) => {
      expect(ranked(junk).map((alert) => alertSchema.safeParse(alert).success)).toEqual([true]);
    }),
    { seed: 3 },
  );
});

describe.each([
  ['XML', (city) => parseCityXml(cityXml(city))],
  ['JSON', (city) => parseCityJson(cityJson(city))],
])("the %s city forecast's own list", (_, parse) => {
  const listed = (...warnings) => cityAlerts(parse(aCity({ warnings, observed: null })).warnings, NOW);

  test('gives an alert once, with the id that it has in the collection', () => {
    const smoke = { colour: 'orange', title: 'ORANGE WARNING - AIR QUALITY', expires: NOW + HOUR };
    expect(listed(smoke, smoke, { type: 'ended', title: 'HEAT WARNING ENDED' })).toMatchObject([
      {
        id: ranked({})[0].id,
        event: 'Orange Warning - Air Quality',
        severity: 'Severe',
        expires: NOW + HOUR,
      },
    ]);
  });

  test('shows a statement with no expiry while it is listed', () => {
    const alerts = listed({ type: 'statement', title: 'SPECIAL WEATHER STATEMENT IN EFFECT' });
    expect(rankAlerts(alerts, NOW + 100 * HOUR)).toMatchObject([{ severity: 'Minor', expires: null }]);
  });
});
