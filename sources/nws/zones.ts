import * as z from 'zod/mini';

import type { Alert } from '@/domain/alerts';

import { parseAs } from '../lenient';
import { getNws } from './api';

type Polygons = Alert['polygons'];

const position = z.array(z.number()).check(z.minLength(2));
const polygon = z.array(z.array(position).check(z.minLength(4))).check(z.minLength(1));
const shape = z.union([
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).check(z.minLength(1)) }),
]);
// Zones with islands can come as a collection.
const collection = z.object({
  type: z.literal('GeometryCollection'),
  geometries: z.array(shape).check(z.minLength(1)),
});
const zoneSchema = z.object({ geometry: z.union([shape, collection]) });

export function parseZoneOutline(body: unknown): Polygons {
  const { geometry } = parseAs('the outline of a zone', zoneSchema, body);
  const shapes = geometry.type === 'GeometryCollection' ? geometry.geometries : [geometry];
  return shapes.flatMap((part) => (part.type === 'Polygon' ? [part.coordinates] : part.coordinates));
}

/** `zone` is such as "fire/COZ220". */
export const fetchZoneOutline = async (zone: string): Promise<Polygons> =>
  parseZoneOutline(await getNws(`zones/${zone}`));
