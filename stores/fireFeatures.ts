import * as z from 'zod/mini';
import { create } from 'zustand';

import { type FeatureKind, RECORD_KINDS } from '@/domain/features';
import { isOlderThan, MINUTE } from '@/domain/time';

import { loadRecords } from './persistence';
import type { Trigger } from './placeCache';

// Loaded at start-up, so it only knows which files there are and when a refresh is due.

export const FILE_PREFIX = 'records/';
const REFRESH_AFTER = 15 * MINUTE;

const recordFileSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  name: z.string(),
  /** Where the file's bytes are in the blob store. */
  blobKey: z.string(),
  count: z.number(),
  /** The newest date in the records. */
  asOf: z.nullable(z.number()),
  openedAt: z.number(),
});
export type RecordFile = z.infer<typeof recordFileSchema>;

interface FireFeatures {
  /** The user's own file for each layer. */
  files: Partial<Record<FeatureKind, RecordFile>>;
  /** Layers that are on show ask their sources again whenever this moves. */
  refreshedAt: number | null;
}

export const useFireFeatures = create<FireFeatures>(() => ({ files: {}, refreshedAt: null }));

let loading: Promise<void> | undefined;

export const loadRecordFiles = (): Promise<void> =>
  (loading ??= loadRecords(FILE_PREFIX, recordFileSchema).then((files) =>
    useFireFeatures.setState({ files: Object.fromEntries(files.map((file) => [file.kind, file])) }),
  ));

export async function refreshFireFeatures(trigger: Trigger): Promise<void> {
  if (trigger === 'background') return;
  await loadRecordFiles();
  const now = Date.now();
  if (isOlderThan(useFireFeatures.getState().refreshedAt, REFRESH_AFTER, now))
    useFireFeatures.setState({ refreshedAt: now });
}
