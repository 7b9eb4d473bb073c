import type { StationProvider } from '@/domain/station';

import { ambient } from './ambient';
import { davis } from './davis';
import { netatmo } from './netatmo';
import { pws } from './pws';
import { sampleStation } from './sample';
import { tempest } from './tempest';
import type { StationSource } from './types';

export const STATION_SOURCES: Record<StationProvider, StationSource> = {
  ambient,
  tempest,
  davis,
  netatmo,
  pws,
  sample: sampleStation,
};
