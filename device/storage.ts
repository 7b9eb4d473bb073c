import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

export const FORMAT_VERSION = 1;
const SET_ASIDE = 'set-aside/';

export type StoredRecord<T> =
  { state: 'ok'; value: T } | { state: 'missing' | 'damaged' | 'newer' | 'unreadable'; value: null };

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

// What could not be read may be all that the user has, so it is never written over.
const untouchable = new Set<string>();

function decode<T>(text: string, schema: z.ZodMiniType<T>): StoredRecord<T> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION
      ? { state: 'newer', value: null }
      : { state: 'ok', value: schema.parse(data) };
  } catch {
    return { state: 'damaged', value: null };
  }
}

/** A damaged record is moved to `set-aside/<key>`. */
export async function readRecord<T>(key: string, schema: z.ZodMiniType<T>): Promise<StoredRecord<T>> {
  untouchable.add(key);
  try {
    const text = await AsyncStorage.getItem(key);
    const record = text === null ? ({ state: 'missing', value: null } as const) : decode(text, schema);
    if (text !== null && record.state === 'damaged') {
      await AsyncStorage.setItem(SET_ASIDE + key, text);
      await AsyncStorage.removeItem(key);
    }
    if (record.state !== 'newer') untouchable.delete(key);
    return record;
  } catch {
    return { state: 'unreadable', value: null };
  }
}

export interface WriteOptions {
  /** The record can be fetched again, so it may replace one that could not be read. */
  disposable?: boolean;
}

export async function writeRecord(
  key: string,
  data: unknown,
  { disposable }: WriteOptions = {},
): Promise<void> {
  if (!disposable && untouchable.has(key))
    throw new Error('The stored record could not be read, so it is kept');
  await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

export async function deleteRecord(key: string): Promise<void> {
  await AsyncStorage.multiRemove([key, SET_ASIDE + key]);
  untouchable.delete(key);
}

export const recordKeys = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
