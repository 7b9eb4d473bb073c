import type { PositionProblem } from './position';

/** A browser asks on any request that it has no standing answer for, so that is looked up first. */
export async function preparePosition(mayAsk: boolean): Promise<PositionProblem | null> {
  if (!navigator.geolocation) return 'unavailable';
  if (mayAsk) return null;
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return ({ granted: null, denied: 'denied', prompt: 'unavailable' } as const)[state];
}
