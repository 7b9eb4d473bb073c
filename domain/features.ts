import type { MultiPolygon, Point, Polygon } from 'geojson';

import { MINUTE } from './time';

/** What agencies keep records of, and so what a user's file can hold. */
export const RECORD_KINDS = ['incident', 'perimeter', 'hotspot', 'smoke', 'burnScar'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const FEATURE_KINDS = [...RECORD_KINDS, 'lightning', 'aqi'] as const;
export type FeatureKind = (typeof FEATURE_KINDS)[number];

export type FeatureGeometry = Point | Polygon | MultiPolygon;

/** West, south, east, north. */
export type Bounds = [number, number, number, number];
export const WORLD: Bounds = [-180, -90, 180, 90];

/** Lightest first. */
export const DENSITIES = ['Light', 'Medium', 'Heavy'] as const;
export type Density = (typeof DENSITIES)[number];
export type ConfidenceClass = 'Low' | 'Nominal' | 'High';
export type Stage = 'outOfControl' | 'beingHeld' | 'underControl' | 'fireOfNote' | 'out';
export type Cause = 'human' | 'natural' | 'lightning' | 'other' | 'undetermined';
export type HeatSource = 'vegetation' | 'volcano' | 'static' | 'offshore';

export type Agency =
  'nifc' | 'calfire' | 'cwfis' | 'ciffc' | 'bcws' | 'firms' | 'hms' | 'mtbs' | 'frap' | 'nfdb' | 'nbac';

/** A prop is absent where it does not apply to the kind, and null where the record does not report it. */
export interface FeatureProps {
  name?: string | null;
  acres?: number | null;
  /** The area inside a perimeter, which can differ from the fire's reported size. */
  mappedAcres?: number | null;
  containmentPct?: number | null;
  /** Canada reports a stage of control in place of a percentage. */
  stage?: Stage | null;
  /** False once the agency has declared the fire out or inactive. */
  active?: boolean;
  prescribed?: boolean | null;
  cause?: Cause | null;
  /** The agency's id, which a perimeter shares with its incident. */
  fireId?: string | null;
  /** When it was discovered, detected or measured; for smoke, when the analysis starts. */
  detectedAt?: number | null;
  /** `detectedAt` is a calendar date, held as midnight UTC. */
  dateOnly?: boolean;
  updatedAt?: number | null;
  mappedAt?: number | null;
  validUntil?: number | null;
  satellite?: string | null;
  /** A percentage or a class, by instrument. */
  confidence?: number | ConfidenceClass | null;
  powerMw?: number | null;
  scanKm?: number | null;
  trackKm?: number | null;
  heatSource?: HeatSource | null;
  density?: Density | null;
  year?: number | null;
  /** Where a fire with no name burned. */
  near?: string | null;
  peakKiloamps?: number | null;
  aqi?: number | null;
}

export interface MapFeature {
  id: string;
  kind: FeatureKind;
  geometry: FeatureGeometry;
  props: FeatureProps;
  /** Made up, read from the user's file, or one of the major fires that ship with the app. */
  origin: 'sample' | 'own' | 'bundled';
  /** Null for a sample. */
  agency: Agency | null;
  /** When it reached the device, which says nothing of how old the record is. */
  fetchedAt: number;
}

/** All that the map is told of a feature. Properties that do not apply are left out. */
export interface DrawnProps {
  id: string;
  kind: FeatureKind;
  sample: boolean;
  active?: boolean;
  prescribed?: boolean;
  density?: Density;
  aqi?: number;
}

export const drawnProps = ({ id, kind, origin, props }: MapFeature): DrawnProps => ({
  id,
  kind,
  sample: origin === 'sample',
  active: props.active,
  prescribed: props.prescribed ?? undefined,
  density: props.density ?? undefined,
  aqi: props.aqi ?? undefined,
});

const CLOCK_DRIFT = 5 * MINUTE;

export const ACRES_PER_HECTARE = 2.4710538;

/** Heavier smoke weighs more; all else is -1. */
export const smokeWeight = ({ props }: MapFeature): number =>
  props.density ? DENSITIES.indexOf(props.density) : -1;

export const isFire = ({ kind }: MapFeature): boolean => kind === 'incident' || kind === 'perimeter';

/** The latest moment that the record itself speaks of. */
export function recordTime({ props }: MapFeature): number | null {
  const { updatedAt, mappedAt, validUntil, detectedAt } = props;
  const latest = Math.max(updatedAt ?? 0, mappedAt ?? 0, validUntil ?? 0, detectedAt ?? 0);
  return latest === 0 ? null : latest;
}

/** A date after the records reached the device is a slip, and says nothing of their age. */
export const newestTime = (features: readonly MapFeature[]): number | null =>
  features.reduce((newest, feature) => Math.max(newest, pastTime(feature)), 0) || null;

function pastTime(feature: MapFeature): number {
  const time = recordTime(feature) ?? 0;
  return time <= feature.fetchedAt + CLOCK_DRIFT ? time : 0;
}
