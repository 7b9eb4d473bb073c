import { readBlob } from '@/device/blobs';
import type { FeatureKind, MapFeature } from '@/domain/features';

import type { FireFeatureSource } from '../features/types';

export interface StoredFile {
  blobKey: string;
  openedAt: number;
}

// One file a layer, so that a replaced file's records are let go.
const parsed = new Map<FeatureKind, { blobKey: string; features: readonly MapFeature[] }>();

/** Spares a file that was just opened from being read twice. */
export const holdRecords = (kind: FeatureKind, blobKey: string, features: readonly MapFeature[]): void =>
  void parsed.set(kind, { blobKey, features });

export const releaseRecords = (kind: FeatureKind): void => void parsed.delete(kind);

/** The user's own file. It is stored as it came, which is far smaller than its features, and read once a launch. */
export const ownRecordSource = ({ blobKey, openedAt }: StoredFile): FireFeatureSource => ({
  async features(kind) {
    const held = parsed.get(kind);
    if (held?.blobKey === blobKey) return held.features;
    const [{ readRecords }, bytes] = await Promise.all([import('./read'), readBlob(blobKey)]);
    const features = (await readRecords(bytes, { now: openedAt })).features.filter(
      (feature) => feature.kind === kind,
    );
    holdRecords(kind, blobKey, features);
    return features;
  },
});
