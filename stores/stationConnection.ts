import { randomUUID } from 'expo-crypto';

import { type Credentials, heldCredentials, type Secret } from '@/device/credentials';
import type { Coordinates } from '@/domain/geo';
import { MAX_NAME_LENGTH, tidyName } from '@/domain/location';
import {
  needsCredentials,
  NO_REPORT,
  type Station,
  StationError,
  type StationProvider,
  type StationReport,
  withReport,
} from '@/domain/station';
import { STATION_SOURCES } from '@/sources/stations';
import type { ListedStation } from '@/sources/stations/types';

import { adoptStation, connectedStation } from './stationRecord';

/** What the owner must do next. Each call rejects with a `StationError`, and can then be made again. */
export type ConnectionStep =
  | { next: 'choose'; stations: ListedStation[]; choose(station: ListedStation): Promise<ConnectionStep> }
  | { next: 'locate'; locate(position: Coordinates): Promise<ConnectionStep> }
  | { next: 'done' | 'cancelled' };

export interface Connection {
  test(typed: Secret): Promise<ConnectionStep>;
  /** A test still under way will save nothing. */
  cancel(): void;
}

export const stationLabel = ({ name, ref }: ListedStation): string =>
  [...tidyName(name ?? ref)].slice(0, MAX_NAME_LENGTH).join('');

/** The connected station, if it is waiting for new keys from this provider. */
export function stationToRenew(provider: StationProvider): Station | null {
  const station = connectedStation();
  return station?.provider === provider && needsCredentials(station) ? station : null;
}

/** One visit to the form. The keys stay inside it, and nothing is saved until a station has answered. */
export function openConnection(provider: StationProvider): Connection {
  const source = STATION_SOURCES[provider];
  // Netatmo's test spends the typed token, so a second try must go on from the pair that the first got.
  const tried = new Map<string, Credentials>();
  let cancellations = 0;

  async function test(typed: Secret): Promise<ConnectionStep> {
    const began = cancellations;
    const fingerprint = JSON.stringify(typed);
    const credentials = tried.get(fingerprint) ?? heldCredentials(typed);
    tried.set(fingerprint, credentials);
    const renewing = stationToRenew(provider);

    async function save(
      listed: ListedStation,
      report: StationReport,
      { lat, lon }: Coordinates,
    ): Promise<ConnectionStep> {
      if (began !== cancellations) return { next: 'cancelled' };
      const earlier = renewing?.stationRef === listed.ref ? renewing : null;
      const station: Station = {
        id: randomUUID(),
        provider,
        label: stationLabel(listed),
        stationRef: listed.ref,
        credentialRef: null,
        lat,
        lon,
        blend: earlier?.blend ?? true,
        report: earlier?.report ?? NO_REPORT,
        lastReportAt: earlier?.lastReportAt ?? null,
        checkedAt: Date.now(),
        problem: null,
        failures: 0,
      };
      await adoptStation(
        withReport(station, report),
        source.fields.length > 0 ? await credentials.read() : null,
      );
      tried.clear();
      return { next: 'done' };
    }

    async function choose(listed: ListedStation): Promise<ConnectionStep> {
      const report = listed.report ?? (await source.read(credentials, listed.ref));
      const position = listed.position ?? (renewing?.stationRef === listed.ref ? renewing : null);
      return position
        ? save(listed, report, position)
        : { next: 'locate', locate: (given) => save(listed, report, given) };
    }

    const stations = (await source.list(credentials)).sort((a, b) => Number(a.shared) - Number(b.shared));
    const [first, second] = stations;
    if (!first) throw new StationError('noStations');
    const obvious = second ? stations.find(({ ref }) => ref === renewing?.stationRef) : first;
    return obvious ? choose(obvious) : { next: 'choose', stations, choose };
  }

  return {
    test,
    cancel() {
      cancellations++;
      tried.clear();
    },
  };
}
