import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEFAULT_MAP_PREFS } from '@/domain/mapLayers';
import { advanceClock } from '@/stores/clock';
import { findFeature } from '@/stores/featureLayers';
import { changeMapPrefs } from '@/stores/mapPrefs';
import { aPlace, NOW } from '@/testing/builders';

import { loadMapsScreen } from './MapsScreen';

// The library's own components run; only its native modules are stood in for.
const mockSetStop = jest.fn();
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const standIn = new Proxy(
    {},
    { get: (_, name) => (name === 'setStop' ? mockSetStop : () => ({ remove() {} })) },
  );
  return {
    ...registry,
    getEnforcing: (name) => (name.startsWith('MLRN') ? standIn : registry.getEnforcing(name)),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    return { uri: parts.join('/'), copy: async () => undefined };
  },
}));
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  usePathname: () => '/maps',
  useLocalSearchParams: () => ({}),
}));

beforeAll(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));
beforeEach(() => changeMapPrefs(DEFAULT_MAP_PREFS));

const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
const native = (type, id) =>
  screen.UNSAFE_root.findAll((node) => node.type === type && node.props.id === id)[0]?.props;

async function openMap(place, base) {
  advanceClock();
  const MapsScreen = await loadMapsScreen();
  render(<MapsScreen place={place} />);
  await screen.findByText(/real major fires/, {}, { timeout: 20_000 });
  fireEvent.press(screen.getByRole('radio', { name: base }));
  fireEvent.press(screen.getByRole('button', { name: 'Show map' }));
  layOut(screen.getByTestId('map-space'));
  layOut(await screen.findByTestId('map-view', {}, { timeout: 20_000 }));
  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
}

test('a tap near a fire opens its sheet and highlights it', async () => {
  await openMap(aPlace({ sample: true }), /^Fire/);
  expect(native('MLRNLayer', 'incident-dot').beforeId).toBe('anchor-incident');

  const { geometry } = findFeature('sample-incident-0');
  const [lon, lat] = geometry.coordinates;
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { lngLat: [lon + 0.002, lat] } });

  expect(screen.getByTestId('feature-sheet')).toHaveTextContent(/Sample Ridge Fire/);
  expect(JSON.parse(native('MLRNGeoJSONSource', 'highlight').data).features[0].geometry).toEqual(geometry);
}, 60_000);

test('a real place shows no made-up fires, and the controls move the camera', async () => {
  await openMap(aPlace(), /^Fire/);
  expect(screen.getByText(/^No live fire data/)).toBeOnTheScreen();
  expect(native('MLRNGeoJSONSource', 'incident')).toBeUndefined();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  const { lat, lon } = aPlace();
  expect(mockSetStop).toHaveBeenLastCalledWith(1, expect.objectContaining({ center: [lon, lat], zoom: 9 }));
}, 60_000);

test('playing the radar moves its picture into the forecast', async () => {
  await openMap(aPlace(), /^Radar/);
  const before = native('MLRNImageSource', 'imagery');
  expect(before.url).toMatch(Platform.OS === 'android' ? /^file:/ : /^asset:/);
  expect(screen.queryByText('Forecast')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  act(() => jest.advanceTimersByTime(400));
  expect(screen.getByText('Forecast')).toBeOnTheScreen();
  expect(native('MLRNImageSource', 'imagery').coordinates).not.toEqual(before.coordinates);
}, 60_000);
