import { snapshotSchema } from '@/domain/forecast';
import { nextSnapshot } from '@/domain/snapshot';
import { aPlace, aWeather } from '@/testing/builders';

import { sampleAlerts } from './alerts';
import { sampleForecast } from './forecast';
import { samplePlaces } from './places';

const [us, canada, australia] = samplePlaces().map((draft) => aPlace(draft));

function sampleWeather(place, iso) {
  const now = Date.parse(iso);
  const snapshot = snapshotSchema.parse(nextSnapshot(null, sampleForecast(place, now), place, now));
  return aWeather({ place, now, snapshot, alerts: sampleAlerts(place, now) });
}

test.each([
  [us, '2026-08-12T20:00Z', 30, 42],
  [us, '2027-01-06T20:00Z', 12, 28],
  [canada, '2026-07-20T20:00Z', 25, 38],
  [canada, '2027-01-20T20:00Z', -5, 12],
  [australia, '2027-01-20T02:00Z', 30, 44],
  [australia, '2026-07-20T02:00Z', 15, 30],
])('%#: the high suits the place and season', (place, iso, least, most) => {
  const { today } = sampleWeather(place, iso);
  expect(today.hiC).toBeGreaterThan(least);
  expect(today.hiC).toBeLessThan(most);
  expect(today.hours[15].tempC).toBeGreaterThan(today.hours[4].tempC);
  expect([today.hours[1].uv, today.hours[12].uv > 0]).toEqual([0, true]);
});

test.each(['2027-01-06T08:10Z', '2027-01-07T07:50Z'])(
  'at %s the US sample has a full week and its two alerts',
  (iso) => {
    const { days, hours, alerts } = sampleWeather(us, iso);
    expect(alerts.map(({ event, severity }) => `${event} ${severity}`)).toEqual([
      'Red Flag Warning Severe',
      'Dense Smoke Advisory Minor',
    ]);
    expect(hours[0].fire.source).toBe('official');
    expect(days.filter((day) => day.fire.partial || day.hiC === null || day.loC === null)).toEqual([]);
  },
);
