import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import { HOUR, MINUTE } from '@/domain/time';
import { aPlace, NOW } from '@/testing/builders';

import { alertChecks } from './alerts';
import { refreshCurrentPosition, requestCurrentPosition } from './currentPosition';
import { allPlaces, deletePlace, usePlaces } from './places';
import { changeSettings, useSettings } from './settings';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('@/sources/places', () => ({
  draftOfPoint: async ({ lat, lon }) => ({ name: `Near ${lat}`, lat, lon, zone: 'UTC', country: 'US' }),
}));

const answer = (latitude, { accuracy = 20, age = 0 } = {}) =>
  Geolocation.getCurrentPosition.mockImplementation((found) =>
    found({ coords: { latitude, longitude: -121.6, accuracy }, timestamp: Date.now() - age }),
  );
const fail = (code) => Geolocation.getCurrentPosition.mockImplementation((_, failed) => failed({ code }));
const names = () => allPlaces().map((place) => place.name);

let first;
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  usePlaces.setState({ places: [aPlace()] });
  answer(39.700012);
  first = await requestCurrentPosition();
  jest.clearAllMocks();
});

test('the position comes first, rounded', () => {
  expect(allPlaces()[0]).toMatchObject({ isCurrent: true, lat: 39.7, name: 'Near 39.7' });
});

test('the timer asks every five minutes, and never for permission', async () => {
  await refreshCurrentPosition('timer');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  jest.advanceTimersByTime(5 * MINUTE);
  await refreshCurrentPosition('timer');
  expect(Geolocation.setRNConfiguration.mock.calls).toEqual([
    [expect.objectContaining({ skipPermissionRequests: true })],
  ]);
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('nothing is read once the place is deleted, and a fix on its way does not bring it back', async () => {
  answer(41);
  const pending = refreshCurrentPosition('user');
  deletePlace(first.id);
  await pending;
  await refreshCurrentPosition('user');
  expect(names()).toEqual(['Paradise, CA']);
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('a launch in the background asks for no fix', async () => {
  const { currentState } = AppState;
  AppState.currentState = 'background';
  jest.advanceTimersByTime(5 * MINUTE);
  await refreshCurrentPosition('timer');
  AppState.currentState = currentState;
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  [39.8, 'Near 39.7 (last known)'],
  [40.2, 'Near 40.2'],
])('with no signal, a move to %d gives %s', async (latitude, name) => {
  await alertChecks.refresh(first.id, 'user');
  answer(latitude);
  await refreshCurrentPosition('user');
  expect(names()[0]).toBe(name);
});

test('the background asks for no fix, and marks an old one', async () => {
  jest.advanceTimersByTime(2 * HOUR);
  await refreshCurrentPosition('background');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  expect(names()[0]).toBe('Near 39.7 (last known)');
});

test.each([
  [39.705, 20],
  [39.72, 3000],
])('a fix at %d that is good to %d m is no move', async (latitude, accuracy) => {
  answer(latitude, { accuracy });
  await refreshCurrentPosition('user');
  expect(allPlaces()[0].id).toBe(first.id);
});

test('after a move a new place takes over Home and the widgets', async () => {
  changeSettings({ selectedId: first.id, glanceId: first.id });
  answer(39.72);
  await refreshCurrentPosition('user');
  const { id } = allPlaces()[0];
  expect(names()).toEqual(['Near 39.72', 'Paradise, CA']);
  expect(id).not.toBe(first.id);
  expect(useSettings.getState()).toMatchObject({ selectedId: id, glanceId: id });
});

test.each([
  ['a timeout', () => fail(3)],
  ['a fix from hours ago', () => answer(41, { age: 3 * HOUR })],
])('after %s, and a try with GPS, the place is "last known" until the next fix', async (_, arrange) => {
  arrange();
  await refreshCurrentPosition('user');
  await refreshCurrentPosition('user');
  expect(Geolocation.getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
  expect(names()[0]).toBe('Near 39.7 (last known)');
  answer(39.7);
  await refreshCurrentPosition('user');
  expect(names()[0]).toBe('Near 39.7');
});

test('a revoked permission removes the place', async () => {
  PermissionsAndroid.check.mockResolvedValue(false);
  fail(Platform.OS === 'android' ? 2 : 1);
  await refreshCurrentPosition('user');
  expect(names()).toEqual(['Paradise, CA']);
});
