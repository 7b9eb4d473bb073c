import { aCheck, anAlert, aPlace, aWeather, NOW } from '@/testing/builders';

import { completeCheck, partialCheck } from './alertCheck';
import { eventsToName, rankAlerts } from './alerts';
import { DAY, floorHour, HOUR } from './time';

test('ranked by severity, then the earliest end; ended ones are hidden', () => {
  const alerts = [
    anAlert({ id: 'unrated', severity: 'Unknown' }),
    anAlert({ id: 'open-ended', expires: null }),
    anAlert({ id: 'minor', severity: 'Minor' }),
    anAlert({ id: 'later', expires: NOW + 2 * HOUR }),
    anAlert({ id: 'sooner', expires: NOW + 1 }),
    anAlert({ id: 'over', severity: 'Extreme', expires: NOW }),
    anAlert({ id: 'extreme', severity: 'Extreme' }),
  ];
  expect(rankAlerts(alerts, NOW).map(({ id }) => id)).toEqual([
    'extreme',
    'sooner',
    'later',
    'open-ended',
    'minor',
    'unrated',
  ]);
});

test('the banner names urgent events that rank lower, once each', () => {
  const events = [
    'Red Flag Warning',
    'Heat Advisory',
    'Red Flag Warning',
    'Evacuation Immediate',
    'Shelter In Place Warning',
    'Fire Warning',
  ];
  expect(eventsToName(events.map((event) => anAlert({ event })))).toEqual(events.slice(3));
});

describe('a warning that is no longer listed', () => {
  const place = aPlace();
  const morning = anAlert({ effective: floorHour(NOW) - 6 * HOUR, expires: floorHour(NOW) - 2 * HOUR });

  test("still sets today's elapsed hours, until local midnight", () => {
    const alertCheck = completeCheck(aCheck([morning], NOW - 3 * HOUR), [], place, NOW);
    expect(aWeather({ alertCheck })).toMatchObject({
      alerts: [],
      today: { fire: { maxLevel: 'Critical', source: 'official' } },
    });
    expect(completeCheck(alertCheck, [], place, NOW + HOUR).elapsed).toHaveLength(1);
    expect(completeCheck(alertCheck, [], place, NOW + DAY).elapsed).toEqual([]);
  });

  test('sets no hour from its cancellation on', () => {
    const { today, hours } = aWeather({
      alertCheck: completeCheck(aCheck([anAlert()], NOW - HOUR), [], place, NOW),
    });
    expect([today.fire.source, hours[0].fire.source]).toEqual(['official', 'model']);
  });

  test.each([
    ['cancelled', []],
    ['postponed', [anAlert({ id: 'later', effective: NOW + DAY, expires: NOW + 2 * DAY })]],
  ])('sets none of today if it was %s some time after yesterday', (_, listed) => {
    const seen = aCheck([anAlert({ effective: NOW - 2 * DAY, expires: NOW + DAY })], NOW - DAY);
    expect(aWeather({ alertCheck: completeCheck(seen, listed, place, NOW) }).today.fire.source).toBe('model');
  });

  test('sets no hour if it may have been withdrawn before it started', () => {
    expect(completeCheck(aCheck([anAlert()], NOW - 8 * HOUR), [], place, NOW).elapsed).toEqual([]);
  });
});

describe('part of an answer', () => {
  const after = (held, alerts, replaced = []) =>
    partialCheck(aCheck(held, NOW - HOUR), { alerts, replaced }, aPlace(), NOW);

  test('adds alerts, removes none, and is not a check', () => {
    const check = after([anAlert()], [anAlert({ id: 'new' })]);
    expect([check.alerts.map(({ id }) => id), check.checkedAt]).toEqual([['red-flag', 'new'], NOW - HOUR]);
  });

  test('removes what it replaces', () => {
    expect(after([anAlert()], [anAlert({ id: 'new' })], ['red-flag']).alerts).toMatchObject([{ id: 'new' }]);
  });

  test('with only a title and an earlier end, keeps the text and the end already held', () => {
    const held = anAlert({ description: 'Gusts to 45 mph.', expires: NOW + DAY });
    expect(after([held], [anAlert()]).alerts).toEqual([held]);
  });
});
