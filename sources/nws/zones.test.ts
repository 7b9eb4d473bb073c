import fc from 'fast-check';

import { network } from '@/testing/network';

import { fetchZoneOutline, parseZoneOutline } from './zones';

const square = [
  [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 0],
  ],
];
const polygon = { type: 'Polygon', coordinates: square };
const islands = { type: 'MultiPolygon', coordinates: [square, square] };

beforeAll(() => jest.useFakeTimers());

test.each([
  [polygon, 1],
  [islands, 2],
  [{ type: 'GeometryCollection', geometries: [polygon, islands] }, 3],
])('each form of outline becomes polygons (%#)', async (geometry, count) => {
  network.answer(() => ({ body: { geometry } }));
  expect(await fetchZoneOutline('fire/COZ220')).toEqual(Array(count).fill(square));
  expect(network.requests[0].url).toBe('https://api.weather.gov/zones/fire/COZ220');
});

test.each([
  ['a timeout', 'hang'],
  ['404', { status: 404 }],
  ['429', { status: 429 }],
  ['500', { status: 500 }],
  ['an HTML page', { body: '<html></html>' }],
  ['a cut-off body', { body: '{"geometry":{"type":"Pol' }],
  ['wrong types', { body: { geometry: { type: 'Polygon', coordinates: [[['a', 'b']]] } } }],
  ['no outline', { body: { geometry: null } }],
  ['an empty answer', { body: '' }],
])('%s is a failure, never an empty area', async (_, reply) => {
  network.answer(() => reply);
  const outcome = fetchZoneOutline('fire/COZ220').catch((error) => error);
  await jest.advanceTimersByTimeAsync(25_000);
  expect(await outcome).toBeInstanceOf(Error);
});

test('junk coordinates are refused by name', () => {
  fc.assert(
    fc.property(fc.jsonValue({ maxDepth: 2 }), (coordinates) => {
      expect(() => parseZoneOutline({ geometry: { type: 'Polygon', coordinates } })).toThrow(
        'outline of a zone',
      );
    }),
    { seed: 1 },
  );
});
