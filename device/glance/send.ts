import type { Glance } from '@/domain/glance';

import { writeGlanceFile } from './file';
import { publishers } from './publishers';

/** A surface that fails does not keep the snapshot from the others. */
export async function sendGlance(glance: Glance): Promise<void> {
  const sends = [writeGlanceFile, ...publishers].map((send) => send(glance));
  await Promise.allSettled(sends);
  await Promise.all(sends);
}
