import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { deleteBlob, writeBlob } from '@/device/blobs';
import { type PickedFile, pickFile } from '@/device/pickFile';
import { type MapFeature, newestTime, RECORD_KINDS, type RecordKind } from '@/domain/features';
import { t } from '@/locales/i18n';
import { holdRecords, releaseRecords } from '@/sources/records';
import { type Reading, readRecords } from '@/sources/records/read';
import { checkFileSize, excerpt, Refusal } from '@/sources/records/refusal';

import { advanceClock } from './clock';
import { FILE_PREFIX, loadRecordFiles, type RecordFile, useFireFeatures } from './fireFeatures';
import { removeRecord, saveRecord } from './persistence';

export type Opening =
  | { step: 'idle' }
  | { step: 'reading'; name: string; fraction: number }
  | { step: 'refused'; name: string; cause: string }
  | {
      step: 'opened';
      name: string;
      files: RecordFile[];
      replaced: string[];
      omissions: Omit<Reading, 'features'>;
    };

/** How the latest attempt to open a file is going. */
export const useOpening = create<Opening>(() => ({ step: 'idle' }));

const report = (opening: Opening): void => useOpening.setState(opening, true);

export const dismissOpening = (): void =>
  void (useOpening.getState().step !== 'reading' && report({ step: 'idle' }));

const fileFor = (kind: RecordKind): RecordFile | undefined => useFireFeatures.getState().files[kind];

/** A blob that stays behind costs space and nothing else. */
const discard = (blobKey: string): Promise<void> => deleteBlob(blobKey).catch(() => undefined);

// The new bytes go under a new key, so the old file stays whole until its record is replaced.
async function store(file: RecordFile, bytes: Uint8Array, features: MapFeature[]): Promise<void> {
  const earlier = fileFor(file.kind);
  const saved = await writeBlob(file.blobKey, bytes).then(
    () => saveRecord(FILE_PREFIX + file.kind, file),
    () => false,
  );
  if (!saved) {
    await discard(file.blobKey);
    throw new Refusal('unsaved');
  }
  holdRecords(file.kind, file.blobKey, features);
  useFireFeatures.setState(({ files }) => ({ files: { ...files, [file.kind]: file } }));
  if (earlier) await discard(earlier.blobKey);
}

async function open(picked: PickedFile, name: string): Promise<Opening> {
  const onProgress = (fraction: number): void => report({ step: 'reading', name, fraction });
  onProgress(0);
  checkFileSize(picked.size);
  const [bytes] = await Promise.all([picked.read(), loadRecordFiles()]);
  const openedAt = advanceClock();
  const { features, ...omissions } = await readRecords(bytes, { now: openedAt, onProgress });

  const files: RecordFile[] = [];
  const replaced: string[] = [];
  for (const kind of RECORD_KINDS) {
    const ofKind = features.filter((feature) => feature.kind === kind);
    if (ofKind.length === 0) continue;
    const earlier = fileFor(kind);
    const file = {
      kind,
      name,
      blobKey: randomUUID(),
      count: ofKind.length,
      asOf: newestTime(ofKind),
      openedAt,
    };
    await store(file, bytes, ofKind);
    files.push(file);
    if (earlier) replaced.push(earlier.name);
  }
  return { step: 'opened', name, files, replaced, omissions };
}

/** Asks for a file and makes it its layer's data. Never rejects: the outcome is in `useOpening`. */
export async function openRecordFile(): Promise<void> {
  let picked: PickedFile | null = null;
  let name = t('records.files.theFile');
  try {
    picked = await pickFile();
    if (!picked) return;
    name = excerpt(picked.name, 80);
    report(await open(picked, name));
  } catch (error) {
    report({
      step: 'refused',
      name,
      cause: (error instanceof Refusal ? error : new Refusal('unreadable')).message,
    });
  }
  picked?.release();
}

export async function removeRecordFile({ kind, blobKey }: RecordFile): Promise<void> {
  if (!(await removeRecord(FILE_PREFIX + kind))) return;
  useFireFeatures.setState(({ files: { [kind]: removed, ...files } }) => ({ files }));
  releaseRecords(kind);
  dismissOpening();
  await discard(blobKey);
}
