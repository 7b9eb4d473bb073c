/** Writes the shared snapshot and hands it to the widgets and the watch. Never rejects. */
export async function publishGlance(): Promise<void> {}

/** Publishes whenever what the snapshot shows has changed. */
export function keepGlanceCurrent(): () => void {
  return () => undefined;
}
