import { create } from 'zustand';

const useFirstFrame = create(() => ({ painted: false }));

/** Work that the first screenful does not need waits for this. */
export const useIsPainted = (): boolean => useFirstFrame((frame) => frame.painted);

/** Call once the first screen has mounted. A timer set from a frame callback fires after that frame is drawn. */
export function noteFirstFrame(): void {
  const done = (): void => useFirstFrame.setState({ painted: true });
  requestAnimationFrame(() => setTimeout(done));
  // A hidden page draws no frames.
  setTimeout(done, 1000);
}
