import type { Credentials, Secret } from '@/device/credentials';
import { takeTurns } from '@/device/inTurn';
import { asStationError } from '@/domain/station';
import { MINUTE } from '@/domain/time';

import { reportIn } from '../answers';
import { askerFor, formEncoded } from '../request';
import type { ListedStation, StationSource } from '../types';
import { complaint, parseStations, parseTokens } from './answers';

const ask = askerFor({ origin: 'https://api.netatmo.com', gapMs: 200, complaint });

const inTurn = takeTurns();

/**
 * A refresh voids the pair that it replaces. So there is one at a time, a caller who waited takes the
 * pair that the other got, and the new pair is saved before it is used.
 */
const renewed = (credentials: Credentials, expired: Secret): Promise<Secret> =>
  inTurn(async () => {
    const secret = await credentials.read();
    if (secret.accessToken !== expired.accessToken) return secret;
    const answer = await ask('/oauth2/token', {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: formEncoded({
        grant_type: 'refresh_token',
        refresh_token: secret.refreshToken,
        client_id: secret.clientId,
        client_secret: secret.clientSecret,
      }),
    });
    const next = { ...secret, ...parseTokens(answer) };
    await credentials.rotate(next);
    return next;
  });

const stationsFor = async ({ accessToken }: Secret): Promise<ListedStation[]> =>
  parseStations(await ask('/api/getstationsdata', { headers: { Authorization: `Bearer ${accessToken}` } }));

async function list(credentials: Credentials): Promise<ListedStation[]> {
  const secret = await credentials.read();
  try {
    if (secret.accessToken) return await stationsFor(secret);
  } catch (error) {
    if (asStationError(error).problem !== 'refused') throw error;
  }
  return stationsFor(await renewed(credentials, secret));
}

export const netatmo: StationSource = {
  beta: true,
  fields: ['clientId', 'clientSecret', 'refreshToken'],
  pollEvery: 2 * MINUTE,
  list,
  read: async (credentials, ref) => reportIn(await list(credentials), ref),
};
