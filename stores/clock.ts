import { create } from 'zustand';

/** The present time as screens see it. The scheduler moves it on each minute and after each answer. */
export const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

export const useNow = (): number => useClock((clock) => clock.now);

export function advanceClock(): number {
  const now = Date.now();
  useClock.setState({ now });
  return now;
}
