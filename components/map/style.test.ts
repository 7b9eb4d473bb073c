import { readFileSync } from 'node:fs';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { unzipSync } from 'fflate';

import { MAP_ROOT } from '@/device/mapAssets';
import { FEATURE_KINDS } from '@/domain/features';
import { DEEPEST_TILES } from '@/domain/mapView';
import { BASE_LAYERS } from '@/domain/settings';
import { sampleTileSource } from '@/sources/tiles/sample';
import { aPlace, NOW } from '@/testing/builders';

import { DARK, LIGHT } from '../kit/theme';
import { baseStyle, FONT } from './baseStyle';
import { drawnFeatures, drawnFrame, drawnHighlight, drawnPlaces, drawnWarnings } from './drawn';
import { anchorOf } from './scene';

const PICTURED = BASE_LAYERS.filter((layer) => layer !== 'fire');
const firstFrame = async (layer) =>
  (await sampleTileSource.imagery({ layer, around: aPlace(), satWindowH: 6, now: NOW })).frames[0];

describe.each([
  ['dark', DARK],
  ['inverted', LIGHT],
])('the %s map', (_, palette) => {
  test.each(PICTURED)('passes the validator with %s and every overlay', async (layer) => {
    const look = { palette, earth: layer === 'satellite', textScale: 1 };
    const style = baseStyle(look);
    const drawn = [
      ...drawnFrame(layer, await firstFrame(layer), { tempUnit: 'C', windUnit: 'ms' }, look),
      ...FEATURE_KINDS.map((kind) => drawnFeatures(kind, 'file:///records.json', look)),
      drawnWarnings([], look),
      drawnPlaces([aPlace()], look),
      drawnHighlight(undefined, look),
    ];
    for (const { slot, source, layers } of drawn) {
      const anchor = style.layers.findIndex(({ id }) => id === anchorOf(slot));
      expect(anchor).toBeGreaterThan(0);
      style.sources[slot] = source;
      style.layers.splice(anchor, 0, ...layers);
    }
    expect(validateStyleMin(style)).toEqual([]);
  });
});

test('the archive holds every file that the map can ask for', async () => {
  const held = new Set();
  unzipSync(readFileSync('assets/map/map.zip'), { filter: ({ name }) => !held.add(MAP_ROOT + name) });
  const { glyphs, sprite, sources } = baseStyle({ palette: DARK, earth: false, textScale: 1 });
  const upTo = (length) => Array.from({ length }, (_, index) => index);
  const asked = [
    ...(await Promise.all(PICTURED.map(firstFrame))).map(({ url }) => url),
    ...['.png', '.json', '@2x.png', '@2x.json'].map((ending) => sprite + ending),
    ...upTo(256).map((range) =>
      glyphs.replace('{fontstack}/{range}', `${FONT[1]}/${range * 256}-${range * 256 + 255}`),
    ),
    ...upTo(DEEPEST_TILES + 1).flatMap((z) =>
      upTo(4 ** z).map((at) =>
        sources.base.tiles[0].replace('{z}/{x}/{y}', `${z}/${at >> z}/${at % 2 ** z}`),
      ),
    ),
  ];
  expect(asked.filter((url) => !held.has(url))).toEqual([]);
});
