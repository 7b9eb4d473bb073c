import { File, Paths } from 'expo-file-system';

import { type Glance, glanceSchema } from '@/domain/glance';

const snapshotFile = (): File => new File(Paths.document, 'glance.json');

/** Written beside the snapshot and then moved over it, so that no reader sees half of one. */
export async function writeGlanceFile(glance: Glance): Promise<void> {
  const draft = new File(Paths.document, 'glance.json.draft');
  draft.create({ overwrite: true });
  draft.write(JSON.stringify(glance));
  draft.moveSync(snapshotFile(), { overwrite: true });
}

/** Null when it is missing, damaged or of another version. */
export function readGlanceFile(): Glance | null {
  try {
    return glanceSchema.parse(JSON.parse(snapshotFile().textSync()));
  } catch {
    return null;
  }
}
