import type { Trigger } from './placeCache';

export async function refreshCurrentPosition(trigger: Trigger): Promise<void> {}
