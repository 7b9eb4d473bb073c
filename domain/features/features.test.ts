import { aPlace, NOW } from '@/testing/builders';
import { aPoint, aSquare } from '@/testing/records';

import { HOUR } from '../time';
import { incidentOf, nearbyFires, windRelation } from './fires';
import { whereabouts } from './geometry';
import { findInBounds, findTapped, indexFeatures } from './search';

const feature = (id, kind, { geometry, properties }, origin = 'own') => ({
  id,
  kind,
  geometry,
  props: properties,
  origin,
});
const ids = (features) => features.map(({ id }) => id);

test('distance is to the nearest edge, and a hole is outside', () => {
  const { geometry } = aSquare({}, [0, 1], 0.5);
  expect(whereabouts(geometry, { lat: 0, lon: 0 })).toEqual({
    inside: false,
    km: expect.closeTo(55.6, 1),
    bearingDeg: 0,
  });
  expect(whereabouts(geometry, { lat: 1, lon: 0 }).inside).toBe(true);
  geometry.coordinates.push(aSquare({}, [0, 1], 0.1).geometry.coordinates[0]);
  expect(whereabouts(geometry, { lat: 1, lon: 0 })).toMatchObject({
    inside: false,
    km: expect.closeTo(11.1, 1),
  });
});

test('a tap finds the smallest first, and the heaviest smoke before lighter', () => {
  const index = indexFeatures([
    feature('light', 'smoke', aSquare({ density: 'Light' }, undefined, 0.5)),
    feature('heavy', 'smoke', aSquare({ density: 'Heavy' }, undefined, 1)),
    feature('scar', 'burnScar', aSquare({}, undefined, 0.2)),
    feature('perimeter', 'perimeter', aSquare({})),
    feature('far', 'hotspot', aPoint({}, [-121.5, 39.95])),
    feature('hotspot', 'hotspot', aPoint({})),
  ]);
  expect(ids(findTapped([index], { lat: 39.901, lon: -121.5 }, 1))).toEqual([
    'hotspot',
    'perimeter',
    'scar',
    'heavy',
    'light',
  ]);
});

test.each([[[170, 50, 190, 60]], [[170, 50, -170, 60]]])('a view %j crosses the 180th meridian', (view) => {
  const index = indexFeatures([-175, 0, 179].map((lon) => feature(lon, 'hotspot', aPoint({}, [lon, 52]))));
  expect(findInBounds([index], view, { lat: 52, lon: 178 }).map((found) => found.feature.id)).toEqual([
    179, -175,
  ]);
});

test('only a real, current wildfire within 80 km is nearby', () => {
  const fire = (id, props, at, origin) =>
    feature(id, 'incident', aPoint({ active: true, updatedAt: NOW - HOUR, ...props }, at), origin);
  const index = indexFeatures([
    fire('current'),
    fire('undated', { updatedAt: null }, [-121.6, 40.4]),
    fire('far', {}, [-121.6, 40.5]),
    fire('old', { updatedAt: NOW - 25 * HOUR }),
    fire('out', { active: false }),
    fire('planned', { prescribed: true }),
    fire('made up', {}, undefined, 'sample'),
  ]);
  expect(ids(nearbyFires([{ index, asOf: NOW - HOUR }], aPlace(), NOW))).toEqual(['current', 'undated']);
});

test('a perimeter finds its incident by id, or by name at the same spot', () => {
  const perimeter = feature('p', 'perimeter', aSquare({ name: 'PARK', fireId: 'a' }));
  const elsewhere = feature('elsewhere', 'incident', aPoint({ name: 'Park Fire' }, [-118, 34]));
  const namesake = feature('namesake', 'incident', aPoint({ name: 'Park Fire' }));
  const byId = feature('byId', 'incident', aPoint({ fireId: 'a' }));
  expect(
    [[elsewhere], [elsewhere, namesake], [namesake, byId]].map((all) => incidentOf(perimeter, all)),
  ).toEqual([undefined, namesake, byId]);
});

test.each([
  [5, 350, 'fromFire'],
  [5, 200, 'notFromFire'],
  [0, null, 'calm'],
  [null, 20, 'unknown'],
])('wind of %s m/s from %s° with a fire at 20°', (windMs, windDirDeg, relation) =>
  expect(windRelation({ windMs, windDirDeg }, 20)).toBe(relation),
);
