// The only module that touches the keystore.
import * as z from 'zod/mini';

import {
  CREDENTIAL_REFS,
  type CredentialField,
  type CredentialRef,
  type Station,
  StationError,
} from '@/domain/station';

import { takeTurns } from './inTurn';
import { keystore } from './keystore';

export type Secret = Partial<Record<CredentialField | 'accessToken', string>>;

/** What a provider's client is given. It shows nothing when printed or serialised. */
export interface Credentials {
  read(): Promise<Secret>;
  /** Resolves once the new secret is safe, and may be used. */
  rotate(secret: Secret): Promise<void>;
}

type Owner = Pick<Station, 'id' | 'provider' | 'credentialRef'>;

export const keystoreKind = keystore.kind;

const entrySchema = z.object({ owner: z.string(), secret: z.record(z.string(), z.string()) });

/** Stored with the secret, so that a leftover is never sent for another station or to another provider. */
const ownerTag = ({ id, provider }: Owner): string => `${provider}/${id}`;

/** Rotated secrets that the keystore would not take. The provider has voided the stored ones. */
const unsaved = new Map<CredentialRef, string>();

const inTurn = takeTurns();

/** A keystore that throws is locked or busy. Its own error is dropped, as it may quote the value. */
const withKeystore = <T>(task: () => Promise<T>): Promise<T> =>
  inTurn(task).catch((error: unknown) => {
    throw error instanceof StationError ? error : new StationError('locked');
  });

const encode = (owner: Owner, secret: Secret): string => JSON.stringify({ owner: ownerTag(owner), secret });

function decode(owner: Owner, text: string | null): Secret {
  try {
    const entry = entrySchema.parse(JSON.parse(text ?? ''));
    if (entry.owner === ownerTag(owner)) return entry.secret;
  } catch {
    // A damaged entry is as good as none.
  }
  throw new StationError('missing');
}

async function write(ref: CredentialRef, text: string): Promise<void> {
  await keystore.set(ref, text);
  unsaved.delete(ref);
}

/** Counts the times each entry was replaced or erased, so that a late rotation cannot bring it back. */
const generations: Record<CredentialRef, number> = { 'station.a': 0, 'station.b': 0 };

export const storeSecret = (owner: Owner, ref: CredentialRef, secret: Secret): Promise<void> =>
  withKeystore(async () => {
    await write(ref, encode(owner, secret));
    generations[ref]++;
  });

export const eraseSecretsExcept = (kept: CredentialRef | null): Promise<void> =>
  withKeystore(async () => {
    for (const ref of CREDENTIAL_REFS.filter((other) => other !== kept)) {
      await keystore.remove(ref);
      // On iOS a failed delete is not reported.
      if ((await keystore.get(ref)) !== null) throw new StationError('locked');
      unsaved.delete(ref);
      generations[ref]++;
    }
  });

/** For keys that have not passed their test yet, and so are stored nowhere. */
export function heldCredentials(typed: Secret): Credentials {
  let secret = typed;
  return { read: async () => secret, rotate: async (next) => void (secret = next) };
}

export function storedCredentials(owner: Owner): Credentials {
  const ref = owner.credentialRef;
  if (!ref) return heldCredentials({});
  const generation = generations[ref];
  return {
    read: () =>
      withKeystore(async () => {
        const waiting = unsaved.get(ref);
        if (waiting) await write(ref, waiting);
        return decode(owner, await keystore.get(ref));
      }),
    rotate: (secret) =>
      withKeystore(async () => {
        if (generations[ref] !== generation) throw new StationError('missing');
        const text = encode(owner, secret);
        unsaved.set(ref, text);
        await write(ref, text);
      }),
  };
}
