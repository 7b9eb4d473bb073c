import type { DesktopBridge } from './desktopTypes';

export type { DesktopBridge };

/** The window defines this before any script runs. Null on phones and in a plain browser. */
export const desktop: DesktopBridge | null =
  (globalThis as { fireWeatherDesktop?: DesktopBridge }).fireWeatherDesktop ?? null;
