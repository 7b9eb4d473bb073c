import type { Shared } from './share';

/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<Shared> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
