import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where MapLibre finds the files that plugins/withMapAssets builds into the app. */
export const MAP_ROOT = 'asset://map/';

export async function mapImageUrl(name: string): Promise<string> {
  if (Platform.OS !== 'android') return `${MAP_ROOT}imagery/${name}.png`;
  // Android's image source goes through java.net.URL, which refuses "asset:".
  const copy = new File(Paths.cache, `map-${name}.png`);
  await new File(`asset:///map/imagery/${name}.png`).copy(copy, { overwrite: true });
  return copy.uri;
}
