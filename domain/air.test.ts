import { aqiCategory, pm25Aqi, smokeSpells } from './air';
import { HOUR } from './time';

test.each([
  [0, 0, 'good'],
  [9.09, 50, 'good'],
  [9.1, 51, 'moderate'],
  [35.49, 100, 'moderate'],
  [35.5, 101, 'sensitive'],
  [55.4, 150, 'sensitive'],
  [55.5, 151, 'unhealthy'],
  [125.4, 200, 'unhealthy'],
  [125.5, 201, 'veryUnhealthy'],
  [225.4, 300, 'veryUnhealthy'],
  [225.5, 301, 'hazardous'],
  [325.4, 500, 'hazardous'],
  [425.3, 699, 'hazardous'],
])('%p µg/m³ of PM2.5 is AQI %p, %s', (concentration, aqi, category) => {
  expect([pm25Aqi(concentration), aqiCategory(aqi)]).toEqual([aqi, category]);
});

test('smoky hours join into spells', () => {
  const hours = [true, true, false, true].map((smoke, index) => ({ time: index * HOUR, smoke }));
  expect(smokeSpells(hours)).toEqual([
    { from: 0, to: 2 * HOUR },
    { from: 3 * HOUR, to: 4 * HOUR },
  ]);
});
