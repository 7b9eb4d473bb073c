import type { Credentials } from '@/device/credentials';
import { MINUTE } from '@/domain/time';

import { askerFor } from '../request';
import type { StationSource } from '../types';
import { complaint, parseReport, parseStations } from './answers';

const ask = askerFor({ origin: 'https://api.weatherlink.com', gapMs: 100, complaint });

async function get(credentials: Credentials, path: string): Promise<unknown> {
  const { apiKey, apiSecret = '' } = await credentials.read();
  return ask(`/v2/${path}`, { query: { 'api-key': apiKey }, headers: { 'X-Api-Secret': apiSecret } });
}

export const davis: StationSource = {
  beta: false,
  fields: ['apiKey', 'apiSecret'],
  // A free account gets a record each quarter hour, and can be blended only if that is fetched promptly.
  pollEvery: MINUTE,
  list: async (credentials) => parseStations(await get(credentials, 'stations')),
  read: async (credentials, ref) => parseReport(await get(credentials, `current/${encodeURIComponent(ref)}`)),
};
