import { MINUTE } from '@/domain/time';

/** A page has no background task, but its timers go on while it is hidden. */
export function runInBackground(work: () => Promise<void>): void {
  setInterval(() => document.hidden && work(), 30 * MINUTE);
}
