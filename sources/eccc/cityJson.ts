import * as z from 'zod/mini';

import { orNull, parseAs, text, validItems } from '../lenient';
import { type City, readCity } from './city';

/** The agency makes the JSON form out of the XML, and renames these elements. */
const XML_NAMES = new Map([
  ['timestamp', 'dateTime'],
  ['eventIssue', 'dateTime'],
  ['forecasts', 'forecast'],
  ['hourlyForecasts', 'hourlyForecast'],
  ['periods', 'wind'],
  ['icon', 'iconCode'],
]);

/** Keeps the English of each `{ en, fr }` pair, under the XML's names. */
function asXmlTree(node: unknown): unknown {
  if (Array.isArray(node)) return node.map(asXmlTree);
  if (typeof node !== 'object' || node === null) return node;
  if ('en' in node) return node.en;
  return Object.fromEntries(
    Object.entries(node).map(([name, child]) => [XML_NAMES.get(name) ?? name, asXmlTree(child)]),
  );
}

const featureSchema = z.pipe(
  z.transform(asXmlTree),
  z.object({
    geometry: orNull(z.object({ coordinates: z.tuple([z.number(), z.number()]) })),
    properties: z.looseObject({ identifier: text, name: text, forecastGroup: z.looseObject({}) }),
  }),
);

export interface JsonCity extends City {
  /** The site's id in the collection, such as "bc-45". */
  id: string | null;
}

function toCity({ geometry, properties }: z.infer<typeof featureSchema>): JsonCity {
  const city = readCity({ ...properties, warnings: { event: properties.warnings } });
  const { identifier: id, name } = properties;
  return {
    ...city,
    id,
    site: geometry && name ? { name, lon: geometry.coordinates[0], lat: geometry.coordinates[1] } : null,
    // The agency merges each report into the last, so a gust or a wind chill stays after it has ended.
    current: city.current && { ...city.current, gustMs: null, feelsC: null },
  };
}

export const parseCityJson = (body: unknown): JsonCity =>
  toCity(parseAs('a city forecast', featureSchema, body));

export const parseCityList = (body: unknown): JsonCity[] =>
  parseAs('a list of city forecasts', z.object({ features: validItems(featureSchema) }), body).features.map(
    toCity,
  );
