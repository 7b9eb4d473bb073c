import { plainWords, spelledOut } from './spelling';
import { type Area, countryOf, type PlaceIndex, type Town } from './towns';

const MAX_QUERY_LENGTH = 100;
const MAX_RESULTS = 20;

// A town's likelihood is its population times these weights.
const NAME_WEIGHT = { whole: 50, start: 1, laterWord: 0.05 };
/** In "richmond ca", CA is more likely California than the start of Canada. */
const AREA_WEIGHT = { code: 20, start: 1 };
const LIVE_FORECAST_WEIGHT = 5;
const UNKNOWN_POPULATION = 200;

const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  US: ['usa', 'unitedstatesofamerica'],
  GB: ['uk'],
};

/** One way to split what was typed into a name and, after it, a state or country. */
interface Reading {
  name: string;
  area: string;
}

function readingsOf(query: string): Reading[] {
  // An address often ends in a ZIP code, which the index does not hold.
  const typed = plainWords(query.replace(/\s\d{5}(-\d{4})?\b/, ''));
  return typed.flatMap((_, index) => {
    const words = typed.slice(0, index + 1);
    const area = typed.slice(index + 1).join('');
    // "St" may be "Saint" or the start of "Stockton".
    const names = new Set([
      words.join(''),
      spelledOut(words).join(''),
      spelledOut(words.slice(0, -1)).join('') + words.at(-1),
    ]);
    return [...names].map((name) => ({ name, area }));
  });
}

const spellings = new WeakMap<Area, string[]>();

function spellingsOf(area: Area): string[] {
  const regions = ['', area.code?.toLowerCase() ?? '', plainWords(area.name ?? '').join('')];
  const countries = [plainWords(area.countryName).join(''), ...(COUNTRY_ALIASES[area.countryCode] ?? [])];
  const all = regions.flatMap((region) => countries.map((country) => region + country));
  spellings.set(area, all);
  return all;
}

function areaWeight(area: Area, typed: string): number {
  if (!typed) return AREA_WEIGHT.start;
  if (typed === area.code?.toLowerCase()) return AREA_WEIGHT.code;
  const known = spellings.get(area) ?? spellingsOf(area);
  return known.some((spelling) => spelling.startsWith(typed)) ? AREA_WEIGHT.start : 0;
}

function nameWeight({ key, wordStarts }: Town, typed: string): number {
  const at = key.indexOf(typed);
  if (at === 0) return key.length === typed.length ? NAME_WEIGHT.whole : NAME_WEIGHT.start;
  return at > 0 && wordStarts.includes(at) ? NAME_WEIGHT.laterWord : 0;
}

/** Finds "paradise", "paradise ca" or "Paradise, California, USA". The most likely place comes first. */
export function searchTowns({ byInitial }: PlaceIndex, query: string): Town[] {
  const likelihoods = new Map<Town, number>();
  for (const { name, area } of readingsOf(query.slice(0, MAX_QUERY_LENGTH))) {
    for (const town of byInitial.get(name.charAt(0)) ?? []) {
      const byName = nameWeight(town, name);
      const match = byName && byName * areaWeight(town.area, area);
      if (!match) continue;
      const coverage = countryOf(town.area.countryCode) === 'OTHER' ? 1 : LIVE_FORECAST_WEIGHT;
      const likelihood = match * coverage * (town.population ?? UNKNOWN_POPULATION);
      likelihoods.set(town, Math.max(likelihood, likelihoods.get(town) ?? 0));
    }
  }
  return [...likelihoods]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_RESULTS)
    .map(([town]) => town);
}
