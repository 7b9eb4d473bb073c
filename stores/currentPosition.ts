import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Fix, PositionProblem } from '@/device/position';
import { distanceKm } from '@/domain/geo';
import { hasMoved, type Location, type PlaceDraft } from '@/domain/location';
import { HOUR, isOlderThan, MINUTE } from '@/domain/time';
import { t } from '@/locales/i18n';

import { alertChecks } from './alerts';
import type { Trigger } from './placeCache';
import { addPlace, allPlaces, deletePlace, updatePlace } from './places';
import { changeSettings, useSettings } from './settings';

// The timer ticks each minute, so this makes it every fifth tick.
const RECHECK_AFTER = 4.5 * MINUTE;
const FIX_LIFE = HOUR;

interface PositionState {
  locating: boolean;
  /** How the last attempt ended, if not well. */
  problem: PositionProblem | null;
  attemptedAt: number | null;
}

const KEEP_OFFLINE_WITHIN_KM = 50;

export const usePosition = create<PositionState>(() => ({
  locating: false,
  problem: null,
  attemptedAt: null,
}));

/** iOS mounts the whole app for a background task, and there refuses a position that it would otherwise give. */
const isInBackground = (): boolean => AppState.currentState === 'background';

const currentPlace = (): Location | undefined => allPlaces().find((place) => place.isCurrent);

export const lastFix = (place: Location): NonNullable<Location['fix']> =>
  place.fix ?? { at: place.createdAt, name: place.name };

export const isLastKnown = (place: Location): boolean => place.name !== lastFix(place).name;

/** The mark goes in the name, so that every screen, widget and watch face carries it. */
function markLastKnown(place: Location): void {
  const fix = lastFix(place);
  if (!isLastKnown(place)) updatePlace(place.id, { fix, name: t('places.lastKnown', { name: fix.name }) });
}

function confirm(place: Location): void {
  const { name } = lastFix(place);
  updatePlace(place.id, { name, fix: { name, at: Date.now() } });
}

/** A new place takes over, so that nothing fetched for the old spot is shown for this one, or kept. */
function moveTo(draft: PlaceDraft): void {
  const place = addPlace({ ...draft, isCurrent: true });
  if (typeof place === 'string') return;
  confirm(place);
  for (const { id, isCurrent } of allPlaces()) {
    if (!isCurrent || id === place.id) continue;
    for (const setting of ['selectedId', 'glanceId'] as const) {
      if (useSettings.getState()[setting] === id) changeSettings({ [setting]: place.id });
    }
    deletePlace(id);
  }
}

async function follow(fix: Fix, mayAdd: boolean): Promise<void> {
  const place = currentPlace();
  if (place && !hasMoved(place, fix)) return confirm(place);
  // With no signal, the warning held for a spot nearby is worth more than nothing for this one.
  const offline = place && alertChecks.get(place.id).problem === 'failed';
  if (offline && !mayAdd && distanceKm(place, fix) < KEEP_OFFLINE_WITHIN_KM) return markLastKnown(place);
  const draft = await (await import('@/sources/places')).draftOfPoint(fix);
  // The user may have removed the place in the meantime.
  if (mayAdd || currentPlace()) moveTo(draft);
}

async function attempt(mayAsk: boolean): Promise<PositionProblem | null> {
  const fix = await (await import('@/device/position')).readPosition({ mayAsk });
  if (typeof fix === 'string') return fix;
  await follow(fix, mayAsk);
  return null;
}

async function locate(mayAsk: boolean): Promise<void> {
  usePosition.setState({ locating: true, attemptedAt: Date.now() });
  const problem = await attempt(mayAsk).catch(() => 'unavailable' as const);
  const place = currentPlace();
  if (place && problem === 'denied' && !isInBackground()) deletePlace(place.id);
  if (place && problem === 'unavailable') markLastKnown(place);
  usePosition.setState({ locating: false, problem });
}

let latest: Promise<void> = Promise.resolve();

/** One at a time, since whether a request may ask for permission is a setting of the whole library. */
const locateInTurn = (mayAsk: boolean): Promise<void> => (latest = latest.then(() => locate(mayAsk)));

/** For "Use my location": the only call that may show the permission question. */
export async function requestCurrentPosition(): Promise<Location | undefined> {
  await locateInTurn(true);
  return usePosition.getState().problem ? undefined : currentPlace();
}

/** Follows the device, once the user has asked for that. In the background the last known place stands. */
export async function refreshCurrentPosition(trigger: Trigger): Promise<void> {
  const place = currentPlace();
  if (!place) return;
  const now = Date.now();
  if (isOlderThan(lastFix(place).at, FIX_LIFE, now)) markLastKnown(place);
  const { locating, attemptedAt } = usePosition.getState();
  const isDue = trigger === 'user' || (trigger === 'timer' && isOlderThan(attemptedAt, RECHECK_AFTER, now));
  if (isDue && !locating && !isInBackground()) await locateInTurn(false);
}
