import { create } from 'zustand';

/** The present time as screens see it. The scheduler moves it on each minute and after each answer. */
export const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

export const useNow = (): number => useClock((clock) => clock.now);

/** A step redraws every place, so a burst of answers takes only one. */
const SMALLEST_STEP = 15_000;

export function advanceClock(): number {
  const now = Date.now();
  if (Math.abs(now - useClock.getState().now) >= SMALLEST_STEP) useClock.setState({ now });
  return now;
}
