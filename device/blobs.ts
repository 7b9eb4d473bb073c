import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Data too large for AsyncStorage.

const blobFile = (key: string): File => new File(Paths.document, 'blobs', key);

export async function writeBlob(key: string, bytes: Uint8Array): Promise<void> {
  const file = blobFile(key);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

export const readBlob = (key: string): Promise<Uint8Array> => blobFile(key).bytes();

export async function deleteBlob(key: string): Promise<void> {
  const file = blobFile(key);
  if (file.exists) file.delete();
}

/** Writes text for the map to load by itself, in place of the last under that name, and returns its address. */
export async function publishForMap(name: string, parts: AsyncIterable<string>): Promise<string> {
  const folder = new Directory(Paths.cache, 'map-layers', name);
  folder.create({ intermediates: true, idempotent: true });
  const earlier = folder.list();
  // The map reloads only when the address changes.
  const file = new File(folder, `${randomUUID()}.geojson`);
  file.create();
  for await (const part of parts) file.write(part, { append: true });
  for (const old of earlier) if (old.exists) old.delete();
  return file.uri;
}
