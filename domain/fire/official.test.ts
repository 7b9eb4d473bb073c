import { anAlert, aSnapshot, aWeather, NOW } from '@/testing/builders';

import { floorHour, HOUR, MINUTE } from '../time';
import { officialLevel } from './official';

test.each([
  [{}, 'Critical'],
  [{ event: 'Fire Weather Watch', description: 'extremely critical' }, 'Elevated'],
  [{ description: 'An EXTREMELY\nCritical day' }, 'Extreme'],
  [{ headline: 'Extremely critical fire weather' }, 'Extreme'],
  [{ summary: 'THIS IS A PARTICULARLY DANGEROUS SITUATION' }, 'Extreme'],
  [{ description: 'The Particularly Dangerous Situation has ended' }, 'Critical'],
  [{ instruction: 'extremely critical' }, 'Critical'],
  [{ event: 'Fire Warning' }, null],
  [{ source: 'CA' }, null],
])('%j maps to %s', (alert, level) => {
  expect(officialLevel(anAlert(alert))).toBe(level);
});

const at = (hours) => floorHour(NOW) + hours * HOUR;
const levels = (weather) => weather.hours.slice(0, 5).map(({ fire }) => `${fire.level} ${fire.source}`);

test('an alert sets only the hours that overlap it, and a warning beats a watch', () => {
  const watch = anAlert({ id: 'watch', event: 'Fire Weather Watch', effective: at(1), expires: at(4) });
  const warning = anAlert({ effective: at(2) + 59 * MINUTE, expires: at(3) });
  expect(levels(aWeather({ alerts: [watch, warning] }))).toEqual([
    'Low model',
    'Elevated official',
    'Critical official',
    'Elevated official',
    'Low model',
  ]);
});

test('the model is kept beside the official level, and flagged when higher', () => {
  const snapshot = aSnapshot({ vary: (hours) => hours === 2 && { rh: 9, gustMs: 15, tempC: 36 } });
  expect(aWeather({ snapshot, alerts: [anAlert()] }).today.fire).toMatchObject({
    maxLevel: 'Critical',
    source: 'official',
    modelHigher: 'Extreme',
    peak: { time: at(2), gusting: true, model: { score: 8 } },
  });
});

test('modelled hours outside a watch can set the day, and the watch is still reported', () => {
  const snapshot = aSnapshot({ vary: (hours) => hours === 8 && { rh: 9, windMs: 12 } });
  const { fire } = aWeather({ snapshot, alerts: [anAlert({ event: 'Fire Weather Watch' })] }).today;
  expect(fire).toMatchObject({ maxLevel: 'Critical', source: 'model', official: { level: 'Elevated' } });
});

test('a warning sets the level with no forecast at all', () => {
  const { days } = aWeather({ snapshot: null, alerts: [anAlert()] });
  expect(days.map((day) => day.fire.maxLevel)).toEqual(['Critical', null, null, null, null, null, null]);
});
