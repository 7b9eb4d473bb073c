import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import {
  type Location,
  locationSchema,
  MAX_PLACES,
  nameProblem,
  newLocation,
  type PlaceDraft,
  placeOrFirst,
  type PlaceProblem,
  tidyName,
} from '@/domain/location';
import { samplePlaces } from '@/sources/sample/places';

import { loadRecords, removeRecord, saveRecord } from './persistence';
import { changeSettings, useSettings } from './settings';

// One record a place, so that no failed read or write can cost the whole list.
const PREFIX = 'place/';

/** In the user's order, with the current position first. */
export const usePlaces = create<{ places: Location[] }>(() => ({ places: [] }));

export const allPlaces = (): Location[] => usePlaces.getState().places;

export const findPlace = (id: string): Location | undefined => allPlaces().find((place) => place.id === id);

export const selectedPlace = (): Location | undefined =>
  placeOrFirst(allPlaces(), useSettings.getState().selectedId);

export function useSelectedPlace(): Location | undefined {
  const selectedId = useSettings((settings) => settings.selectedId);
  return usePlaces(({ places }) => placeOrFirst(places, selectedId));
}

export const selectPlace = (id: string): void => changeSettings({ selectedId: id });

function setPlaces(places: Location[]): void {
  places.sort(
    (a, b) => Number(b.isCurrent) - Number(a.isCurrent) || a.order - b.order || a.createdAt - b.createdAt,
  );
  usePlaces.setState({ places });
}

function putPlaces(changed: readonly Location[]): void {
  setPlaces([...allPlaces().filter((place) => !changed.some(({ id }) => id === place.id)), ...changed]);
  for (const place of changed) void saveRecord(PREFIX + place.id, place);
}

export const loadPlaces = async (): Promise<void> => setPlaces(await loadRecords(PREFIX, locationSchema));

/** The current position and the samples do not count toward the limit. */
const isSaved = (place: PlaceDraft): boolean => !place.isCurrent && !place.sample;

/** A place that is already there is returned, not added twice. */
export function addPlace(draft: PlaceDraft): Location | PlaceProblem {
  const places = allPlaces();
  const order = Math.max(-1, ...places.map((other) => other.order)) + 1;
  const place = newLocation(draft, { id: randomUUID(), order, createdAt: Date.now() });
  const twin = places.find((other) =>
    (['lat', 'lon', 'sample', 'isCurrent'] as const).every((field) => other[field] === place[field]),
  );
  if (twin) return twin;
  if (isSaved(place) && places.filter(isSaved).length >= MAX_PLACES) return 'tooMany';
  const problem = nameProblem(place.name);
  if (!problem) putPlaces([place]);
  return problem ?? place;
}

export function updatePlace(id: string, change: Partial<Omit<Location, 'id' | 'lat' | 'lon'>>): void {
  const place = findPlace(id);
  if (place) putPlaces([{ ...place, ...change }]);
}

export function renamePlace(id: string, typed: string): PlaceProblem | null {
  const name = tidyName(typed);
  const problem = nameProblem(name);
  if (!problem) updatePlace(id, { name });
  return problem;
}

/** Moves a place up (negative) or down the list. */
export function movePlace(id: string, steps: number): void {
  const places = allPlaces().filter((place) => !place.isCurrent);
  const from = places.findIndex((place) => place.id === id);
  if (from < 0) return;
  places.splice(Math.max(0, from + steps), 0, ...places.splice(from, 1));
  putPlaces(places.flatMap((place, order) => (place.order === order ? [] : { ...place, order })));
}

/** Whatever is cached for the place goes with it: see `placeCache`. */
export function deletePlace(id: string): void {
  setPlaces(allPlaces().filter((place) => place.id !== id));
  void removeRecord(PREFIX + id);
}

/** Undoes `deletePlace`. The forecast is fetched afresh. */
export const restorePlace = (place: Location): void => putPlaces([place]);

export function addSamplePlaces(): void {
  const [first] = samplePlaces().map(addPlace);
  if (typeof first === 'object') selectPlace(first.id);
}

export function removeSamplePlaces(): void {
  for (const place of allPlaces()) if (place.sample) deletePlace(place.id);
}
