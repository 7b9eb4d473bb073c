import type * as z from 'zod/mini';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readRecord, recordKeys } from '@/device/storage';
import type { Location } from '@/domain/location';
import { isOlderThan, MINUTE } from '@/domain/time';
import { NoCoverageError, type SourceContext } from '@/sources/types';

import { advanceClock } from './clock';
import { removeRecord, saveRecord } from './persistence';
import { findPlace, updatePlace, usePlaces } from './places';

/** Who wants fresh data: the user, the timer of the open app, or the OS. */
export type Trigger = 'user' | 'timer' | 'background';

export interface Cached<T> {
  data: T | null;
  /** The stored copy has been read. */
  loaded: boolean;
  fetching: boolean;
  /** How the last attempt ended, if not well. The data stays. */
  problem: 'failed' | 'noCoverage' | null;
  failures: number;
  /** Null until the first attempt since launch. */
  attemptedAt: number | null;
}

export interface FetchContext<T> extends SourceContext {
  /** The data held at this moment. */
  held(): T | null;
  /** Shows and stores part of an answer. */
  keep(data: T): void;
}

interface CacheRules<T> {
  prefix: string;
  schema: z.ZodMiniType<T>;
  isDue(cached: Cached<T>, trigger: Trigger, now: number): boolean;
  fetch(place: Location, context: FetchContext<T>): Promise<T>;
}

export interface PlaceCache<T> {
  useStore: UseBoundStore<StoreApi<Partial<Record<string, Cached<T>>>>>;
  get(id: string): Cached<T>;
  use(id: string): Cached<T>;
  load(id: string): Promise<void>;
  /** Whether new data came. Never rejects: a failure is kept in `problem`. */
  refresh(id: string, trigger: Trigger): Promise<boolean>;
  /** Drops the data, and any answer still on its way. */
  forget(id: string): void;
  /** Removes records that outlived their place because the app was killed while deleting it. */
  sweep(): Promise<void>;
}

const EMPTY = { data: null, loaded: false, fetching: false, problem: null, failures: 0, attemptedAt: null };

/** The timer waits 1, 2, 4, then 5 minutes after failures, so that an outage is not hammered. */
function isBackingOff({ problem, failures, attemptedAt }: Cached<unknown>, now: number): boolean {
  const minutes = problem === 'noCoverage' ? 60 : Math.min(2 ** (failures - 1), 5);
  return problem !== null && !isOlderThan(attemptedAt, (minutes - 0.5) * MINUTE, now);
}

/** Fetched data for each place: stored, shown at once, and kept through any failure. */
export function createPlaceCache<T>({
  prefix,
  schema,
  isDue,
  fetch: fetchData,
}: CacheRules<T>): PlaceCache<T> {
  const useStore: PlaceCache<T>['useStore'] = create(() => ({}));
  const loads = new Map<string, Promise<void>>();
  const requests = new Map<string, { done?: Promise<boolean> }>();

  const get = (id: string): Cached<T> => useStore.getState()[id] ?? EMPTY;
  const set = (id: string, change: Partial<Cached<T>>): void =>
    useStore.setState({ [id]: { ...get(id), ...change } });

  function load(id: string): Promise<void> {
    const loading: Promise<void> =
      loads.get(id) ??
      readRecord(prefix + id, schema).then(({ value }) => {
        if (loads.get(id) === loading) set(id, { data: value, loaded: true });
      });
    loads.set(id, loading);
    return loading;
  }

  async function fetchFor(place: Location, now: number, isWanted: () => boolean): Promise<boolean> {
    const { id } = place;
    const keep = (data: T, change?: Partial<Cached<T>>): Promise<unknown> | undefined => {
      if (!isWanted()) return;
      advanceClock();
      set(id, { ...change, data });
      return saveRecord(prefix + id, data, { disposable: true });
    };
    set(id, { fetching: true, attemptedAt: now });
    try {
      const data = await fetchData(place, {
        now,
        keep,
        held: () => get(id).data,
        learn: (facts) => updatePlace(id, facts),
      });
      await keep(data, { fetching: false, problem: null, failures: 0 });
    } catch (error) {
      const problem = error instanceof NoCoverageError ? 'noCoverage' : 'failed';
      if (isWanted()) set(id, { fetching: false, problem, failures: get(id).failures + 1 });
    }
    return isWanted() && requests.delete(id) && get(id).problem === null;
  }

  async function refresh(id: string, trigger: Trigger): Promise<boolean> {
    if (findPlace(id)) await load(id);
    const place = findPlace(id);
    const now = Date.now();
    if (!place || requests.has(id)) return requests.get(id)?.done ?? false;
    if (trigger === 'timer' && isBackingOff(get(id), now)) return false;
    // Only a successful fetch counts toward a limit.
    if (!get(id).problem && !isDue(get(id), trigger, now)) return false;
    const request: { done?: Promise<boolean> } = {};
    requests.set(id, request);
    request.done = fetchFor(place, now, () => requests.get(id) === request);
    return request.done;
  }

  function forget(id: string): void {
    requests.delete(id);
    loads.delete(id);
    useStore.setState(({ [id]: forgotten, ...others }) => others, true);
    void removeRecord(prefix + id);
  }

  async function sweep(): Promise<void> {
    const keys = await recordKeys('').catch((): string[] => []);
    for (const key of keys.filter((candidate) => candidate.startsWith(prefix))) {
      const id = key.slice(prefix.length);
      // A place that is stored but could not be read keeps its cache.
      if (!findPlace(id) && !keys.includes(`place/${id}`)) forget(id);
    }
  }

  usePlaces.subscribe(({ places }, before) => {
    for (const { id } of before.places) if (!places.some((place) => place.id === id)) forget(id);
  });

  return {
    useStore,
    get,
    use: (id) => useStore((entries) => entries[id] ?? EMPTY),
    load,
    refresh,
    forget,
    sweep,
  };
}
