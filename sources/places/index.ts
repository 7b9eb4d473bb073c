// Places come from an index that ships with the app, so no search or position leaves the device.
export { type CoordinateProblem, parseCoordinates } from './coordinates';
export { draftOfPoint, draftOfTown } from './drafts';
export { searchTowns } from './search';
export { listTowns, loadPlaceIndex, type PlaceIndex, type Town } from './towns';
