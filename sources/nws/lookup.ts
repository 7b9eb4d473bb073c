import { hasStatus } from '@/device/httpTypes';
import type { Location } from '@/domain/location';
import { DAY, isOlderThan } from '@/domain/time';

import { NoCoverageError, type SourceContext } from '../types';
import { getNws } from './api';
import { parsePoint, type Point } from './point';

// The forecast and the alerts both need the point, and usually ask at the same moment.
const underWay = new Map<string, Promise<Point>>();

function fetchPoint({ lat, lon }: Location): Promise<Point> {
  const path = `points/${lat},${lon}`;
  const request =
    underWay.get(path) ??
    getNws(path)
      .then(parsePoint, (error: unknown) => {
        throw hasStatus(error, 404) ? new NoCoverageError() : error;
      })
      .finally(() => underWay.delete(path));
  underWay.set(path, request);
  return request;
}

/** Asks the agency for the place's grid cell, fire zone and time zone, and stores them. */
export async function lookUp(place: Location, { now, learn }: SourceContext): Promise<Location> {
  const point = await fetchPoint(place);
  const facts = {
    gridRef: point.gridRef,
    zone: point.zone ?? place.zone,
    lookup: { at: String(now), fireZone: point.fireZone ?? '' },
  };
  learn(facts);
  return { ...place, ...facts };
}

export const isLookedUp = (place: Location): boolean => place.lookup.at !== undefined;

/** Cells and zones get renumbered, so a lookup is good for a day. */
export const needsLookup = (place: Location, now: number): boolean =>
  !isLookedUp(place) || isOlderThan(Number(place.lookup.at), DAY, now);
