import type { Credentials } from '@/device/credentials';
import { MINUTE } from '@/domain/time';

import { askerFor } from '../request';
import type { StationSource } from '../types';
import { complaint, parseReport, parseStations } from './answers';

const ask = askerFor({ origin: 'https://swd.weatherflow.com', gapMs: 600, complaint });

async function get(credentials: Credentials, path: string): Promise<unknown> {
  const { token } = await credentials.read();
  return ask(`/swd/rest/${path}`, { headers: { Authorization: `Bearer ${token}` } });
}

export const tempest: StationSource = {
  beta: false,
  fields: ['token'],
  pollEvery: MINUTE,
  list: async (credentials) => parseStations(await get(credentials, 'stations')),
  read: async (credentials, ref) =>
    parseReport(await get(credentials, `observations/station/${encodeURIComponent(ref)}`)),
};
