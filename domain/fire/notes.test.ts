import { aPlace, aSnapshot, aWeather, NOW } from '@/testing/builders';

import { DAY, floorHour, HOUR } from '../time';
import { fireNotes, liftedByWind } from './notes';

const inHours = (hours) => floorHour(NOW) + hours * HOUR;
const notesOf = (vary) =>
  fireNotes(aSnapshot({ vary }).hourly, { from: NOW, to: NOW + 2 * DAY }, aPlace().zone);

test('recovery is poor when a wholly known night stays under 40 %', () => {
  const night = (rh) => (hour) => (hour >= 9 && hour <= 18 ? { rh: hour === 17 ? rh : 25 } : {});
  expect(notesOf(night(39))).toMatchObject([{ kind: 'poorRecovery', maxRh: 39, from: inHours(9) }]);
  expect(notesOf(night(40))).toEqual([]);
  expect(notesOf(night(null))).toEqual([]);
});

test('a turn of 60° in wind of 8 m/s is one shift, also across north', () => {
  const turn = (to, gustMs) => (hour) => ({ gustMs, windDirDeg: hour < 5 ? 330 : to });
  expect(notesOf(turn(30, 8))).toMatchObject([{ kind: 'windShift', from: inHours(5), fromDeg: 330 }]);
  expect(notesOf(turn(29, 8))).toEqual([]);
  expect(notesOf(turn(150, 7.9))).toEqual([]);
});

test('dry thunder is told by the spell, and not once it is over', () => {
  expect(notesOf((hour) => ({ dryThunder: [-5, 2, 3].includes(hour) }))).toEqual([
    { kind: 'dryThunder', from: inHours(2), to: inHours(4) },
  ]);
});

test.each([
  [{ windMs: 12, tempC: 2 }, 'cold'],
  [{ windMs: 12, rh: 90 }, 'damp'],
  [{ windMs: 12 }, 'mild'],
  [{ windMs: 12, rh: 20 }, null],
  [{ windMs: 6, tempC: 2 }, null],
])('wind alone lifts %j: %s', (values, air) => {
  expect(liftedByWind(aWeather({ snapshot: aSnapshot({ vary: () => values }) }).hours[0].fire)).toBe(air);
});
