import { distanceKm } from './geo';
import { baseLayerOf, DEFAULT_MAP_PREFS, isOverlayOn } from './mapLayers';
import { fitBounds, kmPerPoint, offsetKm, revealBounds, roundLength, visibleBounds } from './mapView';

const PHONE = { width: 390, height: 700 };
const HERE = { lat: 39.76, lon: -121.62, zoom: 8 };

test('the scale agrees with the distance across the view', () => {
  const [west, , east] = visibleBounds(HERE, PHONE);
  const across = distanceKm({ ...HERE, lon: west }, { ...HERE, lon: east });
  expect(across / (kmPerPoint(HERE) * PHONE.width)).toBeCloseTo(1, 2);
  expect([0.37, 1, 4.9, 73].map(roundLength)).toEqual([0.2, 1, 2, 50]);
});

test('a fitted box is wholly in view, and a point gets a finite zoom', () => {
  const [west, south, east, north] = visibleBounds(fitBounds([-125, 32, -114, 60], PHONE), PHONE);
  expect([west < -125, south < 32, east > -114, north > 60]).toEqual([true, true, true, true]);
  expect(fitBounds([10, 10, 10, 10], PHONE).zoom).toBe(10);
});

test('the map moves for a feature only when it must, and never zooms in', () => {
  expect(revealBounds([-121.63, 39.75, -121.61, 39.77], HERE, PHONE)).toBeNull();
  expect(revealBounds([-120, 41, -120, 41], HERE, PHONE)).toMatchObject({ lon: -120, zoom: 8 });
  expect(revealBounds([-125, 36, -118, 43], HERE, PHONE).zoom).toBeLessThan(8);
});

test('an offset stays on the map even at a pole', () => {
  expect(offsetKm({ lat: 90, lon: 0 }, 100, 2000)).toEqual([expect.closeTo(10.3, 0), 85]);
});

test('a chosen base layer lasts until the default changes', () => {
  const prefs = { ...DEFAULT_MAP_PREFS, baseLayer: { chosen: 'wind', over: 'fire' } };
  expect([baseLayerOf(prefs, 'fire'), baseLayerOf(prefs, 'radar')]).toEqual(['wind', 'radar']);
});

test.each([
  [{ place: true, layer: true }, true],
  [{ place: false, layer: true }, false],
  [{ place: false, layer: false }, true],
])('where samples are %j, an overlay starts on: %s', (sample, on) => {
  expect(isOverlayOn(DEFAULT_MAP_PREFS, 'smoke', sample)).toBe(on);
});
