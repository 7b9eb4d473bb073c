import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
  /** Frees the picker's copy. */
  release(): void;
}

/** Null if the user cancels. Any type is offered, as phones know none for GeoJSON. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    read: () => copy.bytes(),
    release: () => void (copy.exists && copy.delete()),
  };
}
