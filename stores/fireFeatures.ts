import type { Trigger } from './placeCache';

export async function refreshFireFeatures(trigger: Trigger): Promise<void> {}
