import { MINUTE } from '@/domain/time';
import { aPlace, NOW } from '@/testing/builders';

import { airQualityFor } from './air';
import { stationPm25For } from './station';

jest.mock('./station', () => ({ stationPm25For: jest.fn(() => null) }));

test('a real place has no AQI until its sample is shown, which then stays the same object', () => {
  expect(airQualityFor(aPlace(), NOW)).toBeNull();
  const place = aPlace({ sampleAir: true });
  const air = airQualityFor(place, NOW);
  expect(air.sample).toBe(true);
  expect(airQualityFor(place, NOW + MINUTE)).toBe(air);
});

test("a station's PM2.5 beats the sample", () => {
  stationPm25For.mockReturnValueOnce({ time: NOW, microgramsPerM3: 55.4, basis: 'nowcast', sample: false });
  expect(airQualityFor(aPlace({ sampleAir: true }), NOW)).toMatchObject({
    aqi: 150,
    sample: false,
    outlook: [],
  });
});
