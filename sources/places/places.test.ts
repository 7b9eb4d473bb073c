import fc from 'fast-check';

import { nameProblem } from '@/domain/location';
import { isKnownZone } from '@/domain/time';

import { draftOfPoint, draftOfTown, loadPlaceIndex, searchTowns } from '.';

// The real library, from its source: Jest does not load its .mjs build.
jest.mock('@rapideditor/country-coder', () =>
  jest.requireActual('../../node_modules/@rapideditor/country-coder/src/country-coder.ts'),
);

let index;
beforeAll(async () => {
  index = await loadPlaceIndex();
  await draftOfPoint({ lat: 0, lon: 0 });
}, 120_000);

const namesFor = (query) => searchTowns(index, query).map((town) => draftOfTown(town, index.towns).name);

test.each([
  ['paradise ca', 'Paradise, CA'],
  ['Paradise, California', 'Paradise, CA'],
  ['Paradise, CA 95969, USA', 'Paradise, CA'],
  ['paradise mt usa', 'Paradise, MT'],
  ['montreal', 'Montréal, QC'],
  ['MONTRÉAL, Québec', 'Montréal, QC'],
  ['St. George', 'Saint George, UT'],
  ['saint george', 'Saint George, UT'],
  ['st louis', 'St. Louis, MO'],
  ['stockt', 'Stockton, CA'],
  ['ft mcmurray', 'Fort McMurray, AB'],
  ['mc call', 'McCall, ID'],
  ['coeur dalene', "Coeur d'Alene, ID"],
  ['richmond ca', 'Richmond, CA'],
  ['richmond canada', 'Richmond, BC'],
  ['100 mile', '100 Mile House, BC'],
  ['san juan pr', 'San Juan, PR'],
  ['sydney', 'Sydney, Australia'],
])('%j finds %s first', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

test('a later word finds a place too, and nonsense finds none', () => {
  expect(namesFor('tahoe')).toContain('South Lake Tahoe, CA');
  expect(['paradise zz', '...', 'constructor'].flatMap(namesFor)).toEqual([]);
});

test('any text gives at most twenty places', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => searchTowns(index, query).length <= 20),
    { seed: 1 },
  );
});

test('every town makes a place that can be stored', () => {
  const unfit = index.towns
    .map((town) => draftOfTown(town, index.towns))
    .filter(
      ({ name, lat, lon, zone }) =>
        nameProblem(name) || !isKnownZone(zone) || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    );
  expect(unfit).toEqual([]);
}, 60_000);

test.each([
  ['Detroit', 42.3314, -83.0458, 'US', 'America/Detroit'],
  ['Windsor', 42.3149, -83.0364, 'CA', 'America/Toronto'],
  ['Blaine', 48.9937, -122.7471, 'US', 'America/Los_Angeles'],
  ['White Rock', 49.0253, -122.8029, 'CA', 'America/Vancouver'],
  ['Point Roberts', 48.9854, -123.0778, 'US', 'America/Los_Angeles'],
  ['El Paso', 31.7619, -106.485, 'US', 'America/Denver'],
  ['Ciudad Juárez', 31.7202, -106.4608, 'OTHER', expect.stringMatching(/Juarez|Ojinaga/)],
  ['San Ygnacio, in a bend of the Rio Grande', 27.043, -99.441, 'US', 'America/Chicago'],
  ['Yuma', 32.6927, -114.6277, 'US', 'America/Phoenix'],
  ['Williston', 48.147, -103.618, 'US', 'America/Chicago'],
  ['San Juan', 18.4655, -66.1057, 'US', 'America/Puerto_Rico'],
  ['Charlotte Amalie', 18.3419, -64.9307, 'US', 'America/St_Thomas'],
  ['Road Town', 18.4286, -64.6185, 'OTHER', 'America/Tortola'],
  ['Hagåtña', 13.4757, 144.7489, 'US', 'Pacific/Guam'],
  ['Saipan', 15.2123, 145.7545, 'US', 'Pacific/Saipan'],
  ['Pago Pago', -14.2756, -170.702, 'US', 'Pacific/Pago_Pago'],
  ['Saint-Pierre', 46.7791, -56.1773, 'OTHER', 'America/Miquelon'],
  ['Lytton', 50.2316, -121.5824, 'CA', 'America/Vancouver'],
])('%s gets its country and zone', async (_, lat, lon, country, zone) => {
  expect(await draftOfPoint({ lat, lon })).toMatchObject({ country, zone });
});

test('a point is named after a town near it, or else by its coordinates', async () => {
  expect((await draftOfPoint({ lat: 39.76, lon: -121.62 })).name).toBe('Near Paradise, CA');
  expect((await draftOfPoint({ lat: 30, lon: -140.5 })).name).toBe('30° N, 140.5° W');
});
