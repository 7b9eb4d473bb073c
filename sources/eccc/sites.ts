import Papa from 'papaparse';
import * as z from 'zod/mini';

import { type Coordinates, distanceKm } from '@/domain/geo';

import { toDegrees } from './fields';

export const siteSchema = z.object({
  /** Province and code, such as "BC/s0000568". */
  ref: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Site = z.infer<typeof siteSchema>;

export const isSiteRef = (ref: string | null): ref is string => /^[A-Z]{2}\/s\d{7}$/.test(ref ?? '');

/** Forecasts for mountain highways, which some editions of the list give as if they were towns. */
const HIGHWAY = /s0000(84[679]|85[0-46]|86[78])$/;

export function parseSiteList(csv: string): Site[] {
  const sites = Papa.parse<string[]>(csv, { delimiter: ',' }).data.flatMap(
    ([code, , province, north, west]) => {
      const [ref, lat, lon] = [`${province}/${code}`, toDegrees(north), toDegrees(west)];
      return isSiteRef(ref) && !HIGHWAY.test(ref) && lat !== null && lon !== null ? [{ ref, lat, lon }] : [];
    },
  );
  if (sites.length === 0) throw new Error('This is not a list of forecast sites');
  return sites;
}

export const nearest = <T extends Coordinates>(sites: readonly T[], place: Coordinates): T | undefined =>
  sites.reduce<T | undefined>(
    (best, site) => (best && distanceKm(place, best) <= distanceKm(place, site) ? best : site),
    undefined,
  );

/** The site's newest English file in an hour's folder listing. */
export function newestFile(listing: string, code: string): string | undefined {
  const links = listing.matchAll(/href="(\d{8}T(\d{6}(?:\.\d+)?)Z_MSC_CitypageWeather_(s\d{7})_en\.xml)"/g);
  return [...links]
    .filter((link) => link[3] === code)
    .sort((a, b) => Number(a[2]) - Number(b[2]))
    .at(-1)?.[1];
}
