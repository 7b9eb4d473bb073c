import { useEffect } from 'react';
import { create } from 'zustand';

import { type Bounds, FEATURE_KINDS, type FeatureKind, type MapFeature, newestTime } from '@/domain/features';
import { type FeatureIndex, findInBounds, findTapped, indexFeatures } from '@/domain/features/search';
import type { Coordinates } from '@/domain/geo';
import type { Location } from '@/domain/location';
import { featureSourcesFor } from '@/sources/features/choice';
import { type Drawing, drawingOf } from '@/sources/features/drawing';
import { ownRecordSource } from '@/sources/records';

import { loadRecordFiles, useFireFeatures } from './fireFeatures';

export interface FeatureLayer {
  /** A failed layer keeps what it last had. */
  status: 'loading' | 'ready' | 'failed';
  /** What it holds: made-up features, the user's own records, the real major fires. Burn scars can hold two. */
  sample: boolean;
  own: boolean;
  bundled: boolean;
  /** The newest date in its records; null for burn scars, which are history. */
  asOf: number | null;
  count: number;
  /** Around the samples or the user's records if it has any, else around all of it. */
  bounds: Bounds | null;
  /** For the map's GeoJSON source. */
  data: Drawing;
  index: FeatureIndex;
  /** What each source answered. */
  parts: (readonly MapFeature[])[];
}
export type FeatureLayers = Record<FeatureKind, FeatureLayer>;

const LOADING: FeatureLayer = {
  status: 'loading',
  sample: false,
  own: false,
  bundled: false,
  asOf: null,
  count: 0,
  bounds: null,
  data: { type: 'FeatureCollection', features: [] },
  index: indexFeatures([]),
  parts: [],
};

const useLayers = create<FeatureLayers>(
  () => Object.fromEntries(FEATURE_KINDS.map((kind) => [kind, LOADING])) as FeatureLayers,
);

async function buildLayer(kind: FeatureKind, parts: FeatureLayer['parts']): Promise<FeatureLayer> {
  const features = ([] as MapFeature[]).concat(...parts);
  const holds = (origin: MapFeature['origin']): boolean => parts.some((part) => part[0]?.origin === origin);
  const index = indexFeatures(features);
  return {
    status: 'ready',
    sample: holds('sample'),
    own: holds('own'),
    bundled: holds('bundled'),
    asOf: kind === 'burnScar' ? null : newestTime(features),
    count: features.length,
    bounds: (parts.length > 1 ? indexFeatures(parts[0] ?? []) : index).bounds,
    data: await drawingOf(kind, features),
    index,
    parts,
  };
}

async function fetchLayer(kind: FeatureKind, place: Location): Promise<FeatureLayer> {
  await loadRecordFiles();
  const held = useLayers.getState()[kind];
  const file = useFireFeatures.getState().files[kind];
  const sources = featureSourcesFor(kind, place, file && ownRecordSource(file));
  try {
    const parts = await Promise.all(sources.map((source) => source.features(kind, place, Date.now())));
    const unchanged =
      parts.length === held.parts.length && parts.every((part, at) => part === held.parts[at]);
    return unchanged ? { ...held, status: 'ready' } : await buildLayer(kind, parts);
  } catch {
    return { ...held, status: 'failed' };
  }
}

// One load at a time for each layer, so that the latest request is the one that stays.
const queues = new Map<FeatureKind, Promise<void>>();

export function loadFeatureLayer(kind: FeatureKind, place: Location): Promise<void> {
  const load = async (): Promise<void> => useLayers.setState({ [kind]: await fetchLayer(kind, place) });
  const done = (queues.get(kind) ?? Promise.resolve()).then(load);
  queues.set(kind, done);
  return done;
}

export function retryFeatureLayer(kind: FeatureKind, place: Location): void {
  useLayers.setState((layers) => ({ [kind]: { ...layers[kind], status: 'loading' } }));
  void loadFeatureLayer(kind, place);
}

/** Every layer's state. Those in `kinds` are loaded for the place and kept fresh while the caller is mounted. */
export function useFeatureLayers(
  place: Location,
  kinds: readonly FeatureKind[] = FEATURE_KINDS,
): FeatureLayers {
  const { files, refreshedAt } = useFireFeatures();
  const wanted = kinds.join();
  useEffect(() => {
    for (const kind of FEATURE_KINDS) if (wanted.includes(kind)) void loadFeatureLayer(kind, place);
  }, [place, wanted, files, refreshedAt]);
  return useLayers();
}

/** One layer as it stands, without loading it. */
export const useLoadedLayer = (kind: FeatureKind): FeatureLayer => useLayers((layers) => layers[kind]);

const indexesOf = (kinds: readonly FeatureKind[]): FeatureIndex[] =>
  kinds.map((kind) => useLayers.getState()[kind].index);

/** What a tap touches, smallest first. */
export const featuresAt = (
  kinds: readonly FeatureKind[],
  point: Coordinates,
  toleranceKm: number,
): MapFeature[] => findTapped(indexesOf(kinds), point, toleranceKm);

/** Nearest to the place first. */
export const featuresInView = (
  kinds: readonly FeatureKind[],
  bounds: Bounds,
  place: Coordinates,
): MapFeature[] => findInBounds(indexesOf(kinds), bounds, place).map(({ feature }) => feature);

/** Among the layers loaded so far. */
export const findFeature = (id: string): MapFeature | undefined =>
  indexesOf(FEATURE_KINDS)
    .map(({ features }) => features.find((feature) => feature.id === id))
    .find(Boolean);
