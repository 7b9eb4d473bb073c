import type { Coordinates } from '@/domain/geo';
import type { Country } from '@/domain/location';

import { plainWords, spelledOut } from './spelling';

/** A state, province or other first-level division. */
export interface Area {
  /** ISO 3166 code. US territories count as US. */
  countryCode: string;
  countryName: string;
  /** The postal abbreviation, in the US and Canada only. */
  code: string | null;
  name: string | null;
}

export interface Town extends Coordinates {
  name: string;
  area: Area;
  zone: string;
  population: number | null;
  /** Given only where the area has two towns of this name. */
  county: string | null;
  /** The name as search compares it (see `nameKey`), and where each of its words begins. */
  key: string;
  wordStarts: number[];
}

/** Few enough to read within a frame or two on a slow phone. */
const ROWS_AT_ONCE = 1000;

export const countryOf = (code: string | null): Country => (code === 'US' || code === 'CA' ? code : 'OTHER');

function readArea(row: string): Area {
  const [countryCode = '', code, name, countryName = ''] = row.split('|');
  return { countryCode, countryName, code: code || null, name: name || null };
}

function readTown(row: string, areas: readonly Area[], zones: readonly string[]): Town {
  const [name = '', lat, lon, area, zone, population, county] = row.split('|');
  const wordStarts: number[] = [];
  let key = '';
  for (const word of spelledOut(plainWords(name))) {
    wordStarts.push(key.length);
    key += word;
  }
  return {
    name,
    lat: Number(lat),
    lon: Number(lon),
    area: areas[Number(area)]!,
    zone: zones[Number(zone)]!,
    population: population ? Number(population) : null,
    county: county ?? null,
    key,
    wordStarts,
  };
}

export interface PlaceIndex {
  /** The most populous first. */
  towns: Town[];
  /** Towns by the first letter of each word of their name. */
  byInitial: Map<string, Town[]>;
}

async function readIndex(): Promise<PlaceIndex> {
  const { default: file } = await import('@/assets/places/index.json');
  const areas = file.areas.map(readArea);
  const { towns, byInitial }: PlaceIndex = { towns: [], byInitial: new Map() };
  for (const row of file.towns) {
    // Lets the screen draw and take input.
    if (towns.length % ROWS_AT_ONCE === 0) await new Promise((resume) => setTimeout(resume));
    const town = readTown(row, areas, file.zones);
    towns.push(town);
    for (const start of town.wordStarts) {
      const initial = town.key.charAt(start);
      const listed = byInitial.get(initial);
      if (!listed) byInitial.set(initial, [town]);
      else if (listed.at(-1) !== town) listed.push(town);
    }
  }
  return { towns, byInitial };
}

let loading: Promise<PlaceIndex> | undefined;

/** Read once, on first use. A browser can fail to fetch it, so a failure is not remembered. */
export const loadPlaceIndex = (): Promise<PlaceIndex> =>
  (loading ??= readIndex().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));

/** Every indexed place, the most populous first. */
export const listTowns = async (): Promise<readonly Town[]> => (await loadPlaceIndex()).towns;
