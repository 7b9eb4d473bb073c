import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('blobs', 'blobs');

export const writeBlob = (key: string, bytes: Uint8Array): Promise<void> => set(key, bytes, store);

export async function readBlob(key: string): Promise<Uint8Array> {
  const bytes = await get<Uint8Array>(key, store);
  if (!bytes) throw new Error('The stored file is gone');
  return bytes;
}

export const deleteBlob = (key: string): Promise<void> => del(key, store);

const published = new Map<string, string>();

export async function publishForMap(name: string, parts: AsyncIterable<string>): Promise<string> {
  const pieces: Blob[] = [];
  for await (const part of parts) pieces.push(new Blob([part]));
  const earlier = published.get(name);
  if (earlier) URL.revokeObjectURL(earlier);
  const url = URL.createObjectURL(new Blob(pieces, { type: 'application/geo+json' }));
  published.set(name, url);
  return url;
}
