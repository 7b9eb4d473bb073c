import type { RawRecord } from './layout';

/** Small enough to parse between two frames. */
export const CHUNK_BYTES = 64 * 1024;

/** The records that end in one chunk of a file. */
export interface Batch {
  records: RawRecord[];
  bytesRead: number;
  /** The file's coordinate system, once it has named one that is not in degrees. */
  projection?: string;
  /** The service that wrote the file says that it left records out. */
  partial?: boolean;
}

export function* chunksOf(
  bytes: Uint8Array,
): Generator<{ chunk: Uint8Array; bytesRead: number; last: boolean }> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const bytesRead = Math.min(bytes.length, start + CHUNK_BYTES);
    yield { chunk: bytes.subarray(start, bytesRead), bytesRead, last: bytesRead === bytes.length };
  }
}
