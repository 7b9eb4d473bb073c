import * as z from 'zod/mini';

import { type Coordinates, distanceKm, roundCoordinate } from './geo';
import { isKnownZone } from './time';

export const MAX_PLACES = 20;
export const MAX_NAME_LENGTH = 40;

export const locationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  /** IANA zone; every day boundary and clock time of the place uses it. */
  zone: z.string().check(z.refine(isKnownZone)),
  country: z.enum(['US', 'CA', 'OTHER']),
  isCurrent: z.boolean(),
  order: z.number(),
  createdAt: z.number(),
  /** The agency's grid cell or forecast site. */
  gridRef: z.nullable(z.string()),
  /** Whatever else the source learned about the point, so that a refresh needs no lookup. */
  lookup: z.record(z.string(), z.string()),
  /** A sample place is served wholly by local sources. */
  sample: z.boolean(),
  /** "Show sample" choices of a real place that has no live source. */
  sampleForecast: z.boolean(),
  sampleAir: z.boolean(),
  /** Of the current position: when the device last confirmed it, and its name without "last known". */
  fix: z.optional(z.object({ at: z.number(), name: z.string() })),
});
export type Location = z.infer<typeof locationSchema>;
export type Country = Location['country'];

export type PlaceDraft = Pick<Location, 'name' | 'lat' | 'lon' | 'zone' | 'country'> &
  Partial<Pick<Location, 'isCurrent' | 'sample'>>;

export type PlaceProblem = 'emptyName' | 'longName' | 'tooMany';

export const tidyName = (typed: string): string => typed.trim().replace(/\s+/g, ' ');

export function nameProblem(name: string): 'emptyName' | 'longName' | null {
  const length = [...name].length;
  if (length === 0) return 'emptyName';
  return length > MAX_NAME_LENGTH ? 'longName' : null;
}

export const placeOrFirst = (places: readonly Location[], id: string | null): Location | undefined =>
  places.find((place) => place.id === id) ?? places[0];

const LEAST_MOVE_KM = 1;
const SURE_MOVE_KM = 5;

/** A coarse fix wanders while the device lies still, so a move must be longer than the fix's error. */
export const hasMoved = (from: Coordinates, to: Coordinates & { accuracyKm: number }): boolean =>
  distanceKm(from, to) > Math.min(Math.max(to.accuracyKm, LEAST_MOVE_KM), SURE_MOVE_KM);

export const newLocation = (
  draft: PlaceDraft,
  identity: Pick<Location, 'id' | 'order' | 'createdAt'>,
): Location => ({
  ...identity,
  name: tidyName(draft.name),
  lat: roundCoordinate(draft.lat),
  lon: roundCoordinate(draft.lon),
  zone: draft.zone,
  country: draft.country,
  isCurrent: draft.isCurrent ?? false,
  sample: draft.sample ?? false,
  gridRef: null,
  lookup: {},
  sampleForecast: false,
  sampleAir: false,
});
