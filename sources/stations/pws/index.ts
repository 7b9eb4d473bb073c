import type { Credentials } from '@/device/credentials';
import { asStationError, NO_REPORT } from '@/domain/station';
import { MINUTE } from '@/domain/time';

import { askerFor } from '../request';
import type { ListedStation, StationSource } from '../types';
import { complaint, parseStation } from './answers';

const ask = askerFor({ origin: 'https://api.weather.com', gapMs: 2000, complaint });

async function current(credentials: Credentials, stationId: string): Promise<ListedStation> {
  const { apiKey } = await credentials.read();
  // Without `numericPrecision`, temperature and wind come as whole numbers.
  const query = { stationId, format: 'json', units: 'm', numericPrecision: 'decimal', apiKey };
  return parseStation(await ask('/v2/pws/observations/current', { query }));
}

/** Weather Underground. It cannot list an owner's stations, so the owner names one. */
export const pws: StationSource = {
  beta: true,
  fields: ['stationId', 'apiKey'],
  pollEvery: 2 * MINUTE,
  async list(credentials) {
    const { stationId = '' } = await credentials.read();
    const capitals = stationId.toUpperCase();
    try {
      return [await current(credentials, stationId)];
    } catch (error) {
      // Ids are case-sensitive, and issued in capitals.
      if (asStationError(error).problem !== 'silent' || capitals === stationId) throw error;
      return [await current(credentials, capitals)];
    }
  },
  read: async (credentials, ref) => (await current(credentials, ref)).report ?? NO_REPORT,
};
