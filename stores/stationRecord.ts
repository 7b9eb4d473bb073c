// The stored station, and the order of steps that keeps it and its secret in agreement through a crash.
import { create } from 'zustand';

import { eraseSecretsExcept, type Secret, storedCredentials, storeSecret } from '@/device/credentials';
import { takeTurns } from '@/device/inTurn';
import {
  asStationError,
  CREDENTIAL_REFS,
  needsCredentials,
  type Station,
  StationError,
  stationSchema,
} from '@/domain/station';

import { advanceClock } from './clock';
import { loadRecord, removeRecord, saveRecord } from './persistence';

const KEY = 'station';

export const useStation = create<{ station: Station | null; checking: boolean }>(() => ({
  station: null,
  checking: false,
}));

export const connectedStation = (): Station | null => useStation.getState().station;

const inTurn = takeTurns();

/** A record that could not be read may own a secret, so until it can, the keystore is left alone. */
let recordIsKnown = false;
let mayHaveLeftovers = false;

async function sweep(): Promise<void> {
  mayHaveLeftovers = await eraseSecretsExcept(connectedStation()?.credentialRef ?? null).then(
    () => false,
    () => true,
  );
}

/** Tries again to erase what an earlier install or an interrupted change left in the keystore. */
export const sweepLeftovers = (): Promise<void> =>
  inTurn(async () => (mayHaveLeftovers ? sweep() : undefined));

export async function loadStation(): Promise<void> {
  const { state, value } = await loadRecord(KEY, stationSchema);
  useStation.setState({ station: value });
  recordIsKnown = state !== 'unreadable' && state !== 'newer';
  if (recordIsKnown) void inTurn(sweep);
  if (value && !needsCredentials(value))
    storedCredentials(value)
      .read()
      .catch((error: unknown) => noteIfMissing(value, error));
}

/** A station restored without its secret asks for it at once, and not when its next check is due. */
function noteIfMissing({ id }: Station, error: unknown): void {
  const { problem } = asStationError(error);
  if (problem === 'missing' && connectedStation()?.id === id)
    void changeStation((station) => ({ ...station, problem }));
}

export function changeStation(change: (station: Station) => Station): Promise<void> {
  const station = connectedStation();
  if (station) useStation.setState({ station: change(station) });
  return inTurn(async () => {
    // By now the station may have been replaced or disconnected.
    const latest = connectedStation();
    if (latest) await saveRecord(KEY, latest);
  });
}

/** The new secret goes beside the old one. Saving the record switches over; only then is the old erased. */
export const adoptStation = (draft: Omit<Station, 'credentialRef'>, secret: Secret | null): Promise<void> =>
  inTurn(async () => {
    if (!recordIsKnown) throw new StationError('unsaved');
    const [first, second] = CREDENTIAL_REFS;
    const spare = connectedStation()?.credentialRef === first ? second : first;
    const station = { ...draft, credentialRef: secret && spare };
    try {
      if (secret) await storeSecret(station, spare, secret);
      if (!(await saveRecord(KEY, station))) throw new StationError('unsaved');
      advanceClock();
      useStation.setState({ station, checking: false });
    } finally {
      await sweep();
    }
  });

/** The secret goes first: cut short, this leaves a station that asks for its keys, and no stray secret. */
export const disconnectStation = (): Promise<void> =>
  inTurn(async () => {
    if (connectedStation()?.credentialRef) await eraseSecretsExcept(null);
    if (!(await removeRecord(KEY))) throw new StationError('unsaved');
    useStation.setState({ station: null, checking: false });
  });
