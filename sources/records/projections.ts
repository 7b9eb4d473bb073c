import { excerpt, Refusal } from './refusal';
import type { Projection } from './shapes';

/** WGS 84 and the North American datums, which differ from it by a metre or two. */
const IN_DEGREES = /\b(CRS:?8[34]|4326|4269|4617|4979)$/i;

const WEB_MERCATOR = 'EPSG:3857';
const albers = (parameters: string): string => `+proj=aea ${parameters} +ellps=GRS80 +units=m`;

/** The projections that the agencies publish in, by EPSG code. */
const DEFINITIONS: Record<string, string> = {
  3857: WEB_MERCATOR,
  102100: WEB_MERCATOR,
  // California, British Columbia, the contiguous US, Canada.
  3310: albers('+lat_0=0 +lon_0=-120 +lat_1=34 +lat_2=40.5 +x_0=0 +y_0=-4000000'),
  3005: albers('+lat_0=45 +lon_0=-126 +lat_1=50 +lat_2=58.5 +x_0=1000000 +y_0=0'),
  5070: albers('+lat_0=23 +lon_0=-96 +lat_1=29.5 +lat_2=45.5 +x_0=0 +y_0=0'),
  3978: '+proj=lcc +lat_0=49 +lon_0=-95 +lat_1=49 +lat_2=77 +x_0=0 +y_0=0 +ellps=GRS80 +units=m',
};

/** The name in a GeoJSON `crs` member, unless its coordinates are in degrees already. */
export function projectedName(crs: unknown): string | undefined {
  const { name, code } = (crs as { properties?: Record<string, unknown> } | null)?.properties ?? {};
  const stated = excerpt(name ?? code ?? '');
  return stated === '' || IN_DEGREES.test(stated) ? undefined : stated;
}

export async function projectionFor(name: string): Promise<Projection> {
  const definition = DEFINITIONS[/\d+$/.exec(name)?.[0] ?? ''];
  if (!definition) throw new Refusal('projection', { name });
  const { default: proj4 } = await import('proj4');
  const converter = proj4(definition, 'WGS84');
  return (position) => converter.forward(position) ?? [];
}
