const SLICE_MS = 30;

/** Await the result between pieces of a long job, and the screen gets its turn every few frames. */
export function createPacer(): (beforePause?: () => void) => Promise<void> {
  let sliceStart = performance.now();
  return async (beforePause) => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    beforePause?.();
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  };
}
