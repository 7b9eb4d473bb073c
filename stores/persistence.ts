import type * as z from 'zod/mini';
import { create } from 'zustand';

import {
  deleteRecord,
  readRecord,
  recordKeys,
  type StoredRecord,
  type WriteOptions,
  writeRecord,
} from '@/device/storage';

export type StorageProblem = 'unsaved' | 'unreadable' | 'damaged' | 'newer';

/** What went wrong with stored data, for the notice at the top of every screen. */
export const useStorageProblem = create<{ problem: StorageProblem | null }>(() => ({ problem: null }));

export const dismissStorageProblem = (): void => useStorageProblem.setState({ problem: null });

function report(problem: StorageProblem): void {
  // The first problem is the cause of the later ones.
  useStorageProblem.setState((state) => ({ problem: state.problem ?? problem }));
}

/** For what the user entered or chose: any trouble is reported. */
export async function loadRecord<T>(key: string, schema: z.ZodMiniType<T>): Promise<StoredRecord<T>> {
  const record = await readRecord(key, schema);
  if (record.state !== 'ok' && record.state !== 'missing') report(record.state);
  return record;
}

export async function loadRecords<T>(prefix: string, schema: z.ZodMiniType<T>): Promise<T[]> {
  const keys = await recordKeys(prefix).catch(() => void report('unreadable'));
  const records = await Promise.all((keys ?? []).map((key) => loadRecord(key, schema)));
  return records.flatMap((record) => (record.state === 'ok' ? [record.value] : []));
}

const succeeded = (change: Promise<void>): Promise<boolean> =>
  change.then(
    () => true,
    () => (report('unsaved'), false),
  );

export const saveRecord = (key: string, value: unknown, options?: WriteOptions): Promise<boolean> =>
  succeeded(writeRecord(key, value, options));

export const removeRecord = (key: string): Promise<boolean> => succeeded(deleteRecord(key));
