import type { Glance } from '@/domain/glance';

import { desktop } from '../desktop';
import { writeRecord } from '../storage';

/** A browser cannot write a file, so there the snapshot is a stored record. */
export const sendGlance = (glance: Glance): Promise<void> =>
  desktop ? desktop.writeSnapshot(JSON.stringify(glance)) : writeRecord('glance', glance);
