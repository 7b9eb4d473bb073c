import type { MapFeature, RecordKind } from '@/domain/features';
import { t } from '@/locales/i18n';

import { createPacer } from '../features/pacer';
import { Cells, type Findings } from './cells';
import { csvBatches } from './csv';
import type { DateOrder } from './dates';
import { geoJsonBatches } from './geojson';
import type { RawRecord } from './layout';
import { projectionFor } from './projections';
import { READ_PROPS } from './props';
import { checkFileSize, MAX_RECORDS, Refusal } from './refusal';
import { pointAt, type Projection, readGeometry } from './shapes';
import { FIRE_TYPES } from './vocabulary';

export type SkipReason = 'position' | 'shape' | 'notFire' | 'fields' | 'columns';

export interface Reading {
  features: MapFeature[];
  skipped: Partial<Record<SkipReason, { count: number; firstRow: number }>>;
  unread: Findings['unread'];
  partial: boolean;
}

interface ReadOptions {
  /** Dates well after this are impossible. */
  now: number;
  onProgress?(fraction: number): void;
  /** What a file may reveal only after the records that depend on it, which are then read again. */
  project?: Projection;
  assumedOrder?: DateOrder;
}

function toFeature(record: RawRecord, findings: Findings, project?: Projection): MapFeature | SkipReason {
  if (record.misaligned) return 'columns';
  if (!record.layout) return 'fields';
  const { format } = record.layout;
  const cells = new Cells(record, record.layout, findings);
  if (cells.word('type', FIRE_TYPES) === 'notFire') return 'notFire';
  const geometry = record.geometry ? readGeometry(record.geometry, project) : pointAt(cells.position());
  if (!geometry) return 'position';
  const outline = geometry.type !== 'Point';
  if (format.kind === (outline ? 'hotspot' : 'smoke')) return 'shape';
  const kind: RecordKind = format.kind === 'incident' && outline ? 'perimeter' : format.kind;
  const props = READ_PROPS[kind](cells);
  const { agency } = format;
  return {
    id: `${kind}-${record.row}`,
    kind,
    geometry,
    props,
    origin: 'own',
    agency,
    fetchedAt: findings.now,
  };
}

/** Reads a GeoJSON or CSV file a piece at a time. Rejects with a `Refusal` unless it holds at least one record. */
export async function readRecords(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  checkFileSize(bytes.length);
  const opening = new TextDecoder().decode(bytes.subarray(0, 1024)).trimStart();
  if (opening === '' && bytes.length <= 1024) throw new Refusal('empty');
  if (opening.startsWith('<')) throw new Refusal('markup');

  const { now, assumedOrder, project } = options;
  const findings: Findings = { now, assumedOrder, orders: new Set(), unread: { count: 0 } };
  const reading: Reading = { features: [], skipped: {}, unread: findings.unread, partial: false };
  const pace = createPacer();
  let seen = 0;
  for (const batch of /^[{[]/.test(opening) ? geoJsonBatches(bytes) : csvBatches(bytes)) {
    if (batch.projection && !project)
      return readRecords(bytes, { ...options, project: await projectionFor(batch.projection) });
    seen += batch.records.length;
    if (seen > MAX_RECORDS) throw new Refusal('tooMany');
    for (const record of batch.records) {
      const result = toFeature(record, findings, project);
      if (typeof result !== 'string') reading.features.push(result);
      else (reading.skipped[result] ??= { count: 0, firstRow: record.row }).count += 1;
    }
    reading.partial ||= batch.partial === true;
    await pace(() => options.onProgress?.(batch.bytesRead / bytes.length));
  }

  if (findings.doubtfulDate && !assumedOrder) {
    const [order, conflicting] = findings.orders;
    if (!order || conflicting) throw new Refusal('doubtfulDate', { ...findings.doubtfulDate });
    return readRecords(bytes, { ...options, assumedOrder: order });
  }
  if (reading.features.length > 0) return reading;
  const [reason] = Object.keys(reading.skipped) as SkipReason[];
  throw reason ? new Refusal('allSkipped', { reason: t(`records.skipped.${reason}`) }) : new Refusal('empty');
}
