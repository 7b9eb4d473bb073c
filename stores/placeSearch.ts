import type { PlaceDraft } from '@/domain/location';
import { formatCoordinates } from '@/locales/places';
import { spoken } from '@/locales/values';
import {
  type CoordinateProblem,
  draftOfPoint,
  draftOfTown,
  loadPlaceIndex,
  parseCoordinates,
  type PlaceIndex,
  searchTowns,
} from '@/sources/places';

export interface Suggestion {
  title: string;
  /** What tells it from others of the same name. */
  detail: string;
  draft: PlaceDraft;
}

export type SearchOutcome = Suggestion[] | CoordinateProblem | 'noMatch' | 'failed';

async function suggest(index: PlaceIndex, query: string): Promise<SearchOutcome> {
  const point = parseCoordinates(query);
  if (point && typeof point === 'object') {
    const draft = await draftOfPoint(point);
    const detail = formatCoordinates(point);
    return [{ title: draft.name, detail: detail === draft.name ? '' : detail, draft }];
  }
  // "100" is half of a point, but also the start of 100 Mile House.
  const suggestions = searchTowns(index, query).map((town) => ({
    title: town.name,
    detail: spoken(town.county, town.area.name, town.area.countryName),
    draft: draftOfTown(town, index.towns),
  }));
  return suggestions.length > 0 ? suggestions : (point ?? 'noMatch');
}

/** Starts reading the index, so that it is ready by the time a few letters are typed. */
export const prepareSearch = (): void => void loadPlaceIndex().catch(() => undefined);

/** Towns or a point for the typed text. Never rejects. */
export const searchPlaces = (query: string): Promise<SearchOutcome> =>
  loadPlaceIndex()
    .then((index) => suggest(index, query))
    .catch(() => 'failed');
