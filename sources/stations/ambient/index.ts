import type { Credentials } from '@/device/credentials';
import { MINUTE } from '@/domain/time';

import { reportIn } from '../answers';
import { askerFor } from '../request';
import type { ListedStation, StationSource } from '../types';
import { complaint, parseStations } from './answers';

const ask = askerFor({ origin: 'https://rt.ambientweather.net', gapMs: 1100, complaint });

async function list(credentials: Credentials): Promise<ListedStation[]> {
  const { apiKey, applicationKey } = await credentials.read();
  // Ambient takes its keys in the query alone.
  return parseStations(await ask('/v1/devices', { query: { apiKey, applicationKey } }));
}

export const ambient: StationSource = {
  beta: false,
  fields: ['apiKey', 'applicationKey'],
  pollEvery: MINUTE,
  list,
  read: async (credentials, ref) => reportIn(await list(credentials), ref),
};
