import { create } from 'zustand';

import type { Obs } from '@/domain/forecast';
import type { Location } from '@/domain/location';
import { isOlderThan, MINUTE } from '@/domain/time';
import { forecastSourceFor } from '@/sources/choice';

import { updatePlace } from './places';

export interface PastObservations {
  /** 'none' where the place's source keeps no history. */
  status: 'loading' | 'ready' | 'failed' | 'none';
  reports: Obs[];
  fetchedAt: number | null;
}

const REFRESH_AFTER = 10 * MINUTE;
const UNASKED: PastObservations = { status: 'loading', reports: [], fetchedAt: null };

// In memory only: they are wanted while a chart is open, and are out of date soon after.
const useStore = create<Partial<Record<string, PastObservations>>>(() => ({}));

// The current-location place keeps its id when it moves.
const keyOf = ({ id, lat, lon }: Location): string => `${id} ${lat} ${lon}`;

export const usePastObservations = (place: Location): PastObservations =>
  useStore((entries) => entries[keyOf(place)] ?? UNASKED);

/** Never rejects, and keeps earlier reports through a failure. */
export async function loadPastObservations(place: Location): Promise<void> {
  const key = keyOf(place);
  const held = useStore.getState()[key];
  const now = Date.now();
  if (held?.status === 'loading' || !isOlderThan(held?.fetchedAt, REFRESH_AFTER, now)) return;
  const set = (change: Partial<PastObservations>): void =>
    useStore.setState({ [key]: { ...UNASKED, ...held, ...change } });

  set({ status: 'loading' });
  try {
    const source = await forecastSourceFor(place)?.();
    const reports = await source?.pastObservations?.(place, {
      now,
      learn: (facts) => updatePlace(place.id, facts),
    });
    set(reports ? { status: 'ready', reports, fetchedAt: now } : { status: 'none' });
  } catch {
    set({ status: 'failed' });
  }
}
