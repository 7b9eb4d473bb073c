import { ACRES_PER_HECTARE, type FeatureProps, type RecordKind } from '@/domain/features';
import { type Measurement, roundTo } from '@/domain/numbers';

import type { Cells } from './cells';
import {
  CAUSES,
  CONFIDENCES,
  FIRE_TYPES,
  HEAT_SOURCES,
  SATELLITES,
  SMOKE_DENSITIES,
  STAGES,
  YES_OR_NO,
} from './vocabulary';

// Well above the largest ever recorded. Official files hold slips such as 282 million acres.
const MOST_ACRES = 10_000_000;
const MOST_MEGAWATTS = 100_000;
const MOST_PIXEL_KM = 20;
const YEARS = { from: 1800, to: 2200 };

function reportedAcres(cells: Cells): Measurement {
  const hectares = cells.amount('hectares', MOST_ACRES / ACRES_PER_HECTARE);
  return hectares === null ? cells.amount('acres', MOST_ACRES) : roundTo(hectares * ACRES_PER_HECTARE, 4);
}

function isPrescribed(cells: Cells): boolean | null {
  const type = cells.word('type', FIRE_TYPES);
  return type === null ? cells.word('prescribed', YES_OR_NO) : type === 'prescribed';
}

/** Canada's list gives US fires a stage such as "95% contained". */
function containment(cells: Cells): Measurement {
  const inStage = /^(100|\d\d?) ?% contained$/i.exec(cells.text('stage') ?? '')?.[1];
  return inStage ? Number(inStage) : cells.amount('contained', 100);
}

function incident(cells: Cells): FeatureProps {
  const stage = cells.word('stage', STAGES);
  return {
    name: cells.text('name'),
    acres: reportedAcres(cells) ?? cells.amount('mappedAcres', MOST_ACRES),
    containmentPct: containment(cells),
    stage,
    active: stage !== 'out' && cells.time('out') === null && cells.word('active', YES_OR_NO) !== false,
    prescribed: isPrescribed(cells),
    cause: cells.word('cause', CAUSES),
    ...cells.start(),
    updatedAt: cells.time('updated'),
    fireId: cells.text('id')?.replace(/[{}]/g, '').toLowerCase() ?? null,
  };
}

const satellite = (cells: Cells): string | null =>
  cells.word('satellite', SATELLITES) ?? cells.text('satellite');

function hotspot(cells: Cells): FeatureProps {
  const { detectedAt, dateOnly } = cells.start();
  return {
    detectedAt,
    dateOnly,
    satellite: satellite(cells),
    confidence: cells.word('confidence', CONFIDENCES) ?? cells.amount('confidence', 100),
    powerMw: cells.amount('power', MOST_MEGAWATTS),
    scanKm: cells.amount('scan', MOST_PIXEL_KM),
    trackKm: cells.amount('track', MOST_PIXEL_KM),
    heatSource: cells.word('heatSource', HEAT_SOURCES),
  };
}

function burnScar(cells: Cells): FeatureProps {
  const start = cells.start();
  const stated = cells.amount('year', YEARS.to) ?? 0;
  const began = start.detectedAt === null ? null : new Date(start.detectedAt).getUTCFullYear();
  return {
    name: cells.text('name'),
    year: Number.isInteger(stated) && stated >= YEARS.from ? stated : began,
    acres: reportedAcres(cells),
    prescribed: isPrescribed(cells),
    cause: cells.word('cause', CAUSES),
    ...start,
  };
}

export const READ_PROPS: Record<RecordKind, (cells: Cells) => FeatureProps> = {
  incident,
  perimeter: (cells) => ({
    ...incident(cells),
    mappedAcres: cells.amount('mappedAcres', MOST_ACRES),
    mappedAt: cells.time('mapped'),
  }),
  hotspot,
  smoke: (cells) => ({
    density: cells.word('density', SMOKE_DENSITIES),
    satellite: satellite(cells),
    ...cells.start(),
    validUntil: cells.time('end'),
  }),
  burnScar,
};
