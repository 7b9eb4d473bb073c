import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A device without a vibrator refuses, which is of no consequence. */
export const tick = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
