import type { Credentials } from '@/device/credentials';
import type { Coordinates } from '@/domain/geo';
import type { CredentialField, StationReport } from '@/domain/station';

export interface ListedStation {
  ref: string;
  name: string | null;
  position: Coordinates | null;
  /** Someone else's, shared with this account. */
  shared: boolean;
  /** Where the list carries it, which saves a request. */
  report?: StationReport;
}

/** Both calls reject with a `StationError`. */
export interface StationSource {
  beta: boolean;
  /** What the owner types in. */
  fields: readonly CredentialField[];
  /** Well inside the provider's hourly or daily limit, with room for the owner's other devices. */
  pollEvery: number;
  list(credentials: Credentials): Promise<ListedStation[]>;
  read(credentials: Credentials, ref: string): Promise<StationReport>;
}
