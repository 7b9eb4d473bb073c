import { isForecast } from '@/domain/mapImagery';
import { HOUR, MINUTE } from '@/domain/time';
import { aPlace, NOW } from '@/testing/builders';

import { sampleTileSource } from './sample';

const framesOf = async (layer, satWindowH = 6, now = NOW) =>
  (await sampleTileSource.imagery({ layer, around: aPlace(), satWindowH, now })).frames;

test('radar runs from two hours back to one ahead, and only the frames after now are forecasts', async () => {
  const now = NOW + 4 * MINUTE;
  const frames = await framesOf('radar', 6, now);
  expect([frames[0].time, frames.at(-1).time]).toEqual([NOW - 2 * HOUR, NOW + HOUR]);
  expect(frames.filter((frame) => isForecast(frame, now))).toEqual(frames.slice(-6));
});

test.each([6, 24])('satellite covers the past %i hours', async (hours) => {
  const frames = await framesOf('satellite', hours);
  expect([frames[0].time, frames.at(-1).time]).toEqual([NOW - hours * HOUR, NOW]);
});

test.each(['radar', 'satellite', 'wind', 'temperature'])(
  '%s moves, and always covers the place',
  async (layer) => {
    const { lat, lon } = aPlace();
    const frames = await framesOf(layer, 24);
    expect(new Set(frames.map(({ corners }) => String(corners))).size).toBe(frames.length);
    for (const {
      corners: [[west, north], , [east, south]],
    } of frames)
      expect(west < lon && lon < east && south < lat && lat < north).toBe(true);
  },
);
