import fc from 'fast-check';

import { DARK, LIGHT } from '@/domain/palette';
import { glanceFrom, glanceSchema, looksTheSame } from '@/domain/glance';
import { DAY, floorHour, HOUR, MINUTE } from '@/domain/time';
import { aCheck, anAlert, anHour, aPlace, aSnapshot, NOW } from '@/testing/builders';
import { aGlance } from '@/testing/glanceScenes';

const entryAt = (glance, time) => glanceFrom(glance, time).entries[0];
const weatherAt = (glance, time = NOW) => entryAt(glance, time).weather;
const withAlerts = (...alerts) => ({ alertCheck: aCheck(alerts) });
const withHours = (vary) => ({ snapshot: aSnapshot({ vary }) });
const TINDER_DRY = { tempC: 35, rh: 10, windMs: 12 };

describe('without the app, the snapshot', () => {
  it('moves on by the hour', async () => {
    const glance = await aGlance({
      inputs: withHours((hour) => ({ tempC: 20 + hour })),
      settings: { tempUnit: 'C' },
    });
    expect(weatherAt(glance, NOW + 29 * MINUTE).temperature).toBe('20°');
    expect(weatherAt(glance, NOW + 30 * MINUTE).temperature).toBe('21°');
    expect(weatherAt(glance, NOW + 30 * MINUTE).hours[0]).toMatchObject({
      label: '3 PM',
      temperature: '22°',
    });
  });

  it.each([
    ['America/Los_Angeles', '2026-08-13T07:00Z'],
    ['America/St_Johns', '2026-08-13T02:30Z'],
  ])('rolls over at midnight in %s', async (zone, iso) => {
    const midnight = Date.parse(iso);
    const dryTomorrow = withHours((_, time) => (time > midnight ? TINDER_DRY : {}));
    const glance = await aGlance({ inputs: { place: aPlace({ zone }), ...dryTomorrow } });
    expect(weatherAt(glance, midnight - 1).fire.label).toBe('Low fire risk');
    expect(weatherAt(glance, midnight).fire.label).toBe('Extreme fire risk');
    expect(entryAt(glance, midnight).status).toContain('Wed');
  });

  it('starts and drops an alert to the minute', async () => {
    const [effective, expires] = [NOW + 10 * MINUTE, NOW + 45 * MINUTE];
    const glance = await aGlance({ inputs: withAlerts(anAlert({ effective, expires })) });
    expect(weatherAt(glance, effective - 1).alert.timing).toBe('From 1:40 PM');
    expect(weatherAt(glance, expires - 1).alert.timing).toBe('Until 2:15 PM');
    expect(weatherAt(glance, expires).alert).toBeNull();
  });

  it('goes out of date, and grey, after exactly 3 hours', async () => {
    const glance = await aGlance();
    expect(weatherAt(glance, NOW + 3 * HOUR - 1)).toMatchObject({
      stale: false,
      fire: { color: DARK.level.Low },
    });
    expect(weatherAt(glance, NOW + 3 * HOUR)).toMatchObject({ stale: true, fire: { color: DARK.muted } });
  });

  it('stops showing a station reading when it may no longer be blended', async () => {
    const reading = { ...anHour(NOW, { tempC: 30 }), stationName: null };
    const lapse = NOW + 15 * MINUTE;
    const glance = await aGlance({ inputs: (time) => ({ reading: time < lapse ? reading : null }) });
    expect(weatherAt(glance, lapse - 1)).toMatchObject({
      temperature: '86°',
      condition: 'Mostly clear • Station',
    });
    expect(weatherAt(glance, lapse)).toMatchObject({ temperature: '68°', condition: 'Mostly clear' });
  });

  it('runs out after a day, and then shows no weather', async () => {
    const runOut = { title: 'Paradise, CA', weather: null, status: expect.stringMatching(/^Out of date/) };
    expect(entryAt(await aGlance(), NOW + DAY)).toMatchObject(runOut);
    expect((await aGlance({ now: NOW + 7 * DAY })).entries).toMatchObject([runOut]);
  });

  it('looks the same as one made later from the same data', async () => {
    const later = NOW + 5 * HOUR + MINUTE;
    expect(looksTheSame(await aGlance(), await aGlance({ now: later }), later)).toBe(true);
    expect(looksTheSame(await aGlance(), await aGlance({ settings: { tempUnit: 'C' } }), NOW)).toBe(false);
  });
});

describe('the fire level', () => {
  it('shows a higher model beside the official level', async () => {
    const alert = anAlert({ effective: NOW - DAY, expires: NOW + DAY });
    const { fire } = weatherAt(
      await aGlance({ inputs: { ...withHours(() => TINDER_DRY), ...withAlerts(alert) } }),
    );
    expect(fire).toMatchObject({ label: 'Critical fire risk', source: 'Official • Model: Extreme' });
  });

  it('is a grey lower bound without wind', async () => {
    const { fire, hours } = weatherAt(await aGlance({ inputs: withHours(() => ({ windMs: null })) }));
    expect(fire).toMatchObject({
      label: 'Low+ fire risk',
      source: 'Modelled estimate • Wind not included',
      color: DARK.muted,
    });
    expect(hours[0]).toMatchObject({ level: 'Low+', color: DARK.muted });
  });

  it('is unknown, not Low, without a forecast', async () => {
    const { entries } = await aGlance({ inputs: { snapshot: null, alertCheck: null } });
    expect(entries).toMatchObject([
      {
        status: 'No forecast',
        weather: { temperature: '–', fire: { label: 'Fire risk: no data' }, hours: [] },
      },
    ]);
  });

  it('comes from a warning that arrives before the forecast', async () => {
    const glance = await aGlance({ inputs: { snapshot: null, ...withAlerts(anAlert()) } });
    expect(weatherAt(glance).fire).toMatchObject({ label: 'Critical fire risk', source: 'Official' });
  });
});

describe('the alert status', () => {
  it.each([
    ['Alerts not checked', null, null],
    ['Could not check alerts', null, 'failed'],
    ['Could not check alerts', aCheck([anAlert()]), 'failed'],
    ['Alerts not available here.', null, 'noCoverage'],
    ['Alerts out of date', aCheck([], NOW - 3 * HOUR), null],
    ['No alerts as of 1:00 PM', aCheck([], floorHour(NOW)), null],
    [null, aCheck([anAlert()]), null],
  ])('is %s', async (expected, alertCheck, alertProblem) => {
    expect(weatherAt(await aGlance({ inputs: { alertCheck }, alertProblem })).alertStatus).toBe(expected);
  });

  it('counts the alerts that it does not name', async () => {
    const heat = anAlert({ id: 'heat', event: 'Heat Advisory', severity: 'Minor' });
    expect(weatherAt(await aGlance({ inputs: withAlerts(heat, anAlert()) })).alert.title).toBe(
      'Red Flag Warning +1',
    );
  });
});

it('follows the theme and the clock', async () => {
  const glance = await aGlance({ settings: { inverted: true, clock: 'h24' } });
  expect(glance.colors.page).toBe(LIGHT.page);
  expect(glance.entries[0]).toMatchObject({
    status: 'Updated 13:30',
    weather: { fire: { color: LIGHT.level.Low } },
  });
});

it('is valid, in order, free of coordinates and small enough for a watch, whatever the alerts', async () => {
  const minutes = fc.integer({ min: -2000, max: 2000 }).map((count) => NOW + count * MINUTE);
  const alert = fc.record({ id: fc.uuid(), effective: minutes, expires: fc.option(minutes) });
  const headline = 'A long headline. '.repeat(500);
  const property = fc.asyncProperty(fc.array(alert, { maxLength: 40, size: 'max' }), async (alerts) => {
    const glance = await aGlance({
      inputs: withAlerts(...alerts.map((times) => anAlert({ ...times, headline }))),
    });
    const times = glanceSchema.parse(glance).entries.map((entry) => entry.time);
    const json = JSON.stringify(glance);
    expect(times).toEqual([...new Set(times)].sort());
    expect(glance.entries.at(-1).weather).toBeNull();
    expect(json).not.toMatch(/39\.7|121\.6|NaN|undefined/);
    expect(Buffer.byteLength(json)).toBeLessThan(65_000);
  });
  await fc.assert(property, { seed: 7, numRuns: 8 });
}, 30_000);
