import { JSONParser } from '@streamparser/json';

import { type Batch, chunksOf } from './chunks';
import { type Layout, type RawRecord, recognise } from './layout';
import { projectedName } from './projections';
import { excerpt, Refusal } from './refusal';

type Members = Record<string, unknown>;

const membersOf = (value: unknown): Members =>
  typeof value === 'object' && value !== null ? (value as Members) : {};

function serviceError(error: unknown): Refusal {
  const { message, details, code } = membersOf(error);
  return new Refusal('serviceError', {
    message: excerpt(message || [details].flat()[0] || code || error, 120),
  });
}

export function* geoJsonBatches(bytes: Uint8Array): Generator<Batch> {
  const top: Members = {};
  let records: RawRecord[] = [];
  let row = 0;
  let firstFields: string | undefined;
  let known: { fields: string; layout: Layout | null } | undefined;

  function add(feature: Members): void {
    const properties = membersOf(feature.properties);
    const header = Object.keys(properties);
    const fields = header.join(', ');
    firstFields ??= fields;
    if (known?.fields !== fields) known = { fields, layout: recognise(header, known?.layout?.format) };
    row += 1;
    records.push({ layout: known.layout, cells: Object.values(properties), geometry: feature.geometry, row });
  }

  const paths = [
    'features.*',
    'type',
    'crs',
    'error',
    'geometry',
    'properties',
    'exceededTransferLimit',
    'spatialReference',
  ];
  const parser = new JSONParser({ paths: paths.map((path) => `$.${path}`), keepStack: false });
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length > 1) add(membersOf(value));
    else top[String(key)] = value;
  };

  for (const { chunk, bytesRead, last } of chunksOf(bytes)) {
    try {
      parser.write(chunk);
      if (last && !parser.isEnded) parser.end();
    } catch {
      throw new Refusal('brokenJson');
    }
    if (last && row === 0 && top.type === 'Feature') add(top);
    yield { records, bytesRead, projection: projectedName(top.crs) };
    records = [];
  }

  if (row === 0 && top.error) throw serviceError(top.error);
  if (top.spatialReference || (row === 0 && top.type !== 'FeatureCollection'))
    throw new Refusal('notGeoJson');
  if (row > 0 && !known?.layout) throw new Refusal('unknownFields', { fields: excerpt(firstFields) });
  // ArcGIS stops at its page size and says so only here. The fires left out would pass for "no fire".
  const partial = top.exceededTransferLimit || membersOf(top.properties).exceededTransferLimit;
  yield { records, bytesRead: bytes.length, partial: partial === true };
}
