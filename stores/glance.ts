import { AppState } from 'react-native';

import { usePlaces } from './places';
import { useSettings } from './settings';
import { onWeatherChange } from './weather';

/** Lets the first screen paint, and turns a burst of answers into one snapshot. */
const SETTLE_MS = 1000;

let publishing: Promise<void> = Promise.resolve();

/** Writes the shared snapshot and hands it to the widgets and the watch. Never rejects. */
export function publishGlance(): Promise<void> {
  // One at a time, so that an older snapshot cannot land last. After a failure the next call tries again.
  publishing = publishing
    .then(async () => (await import('./glancePublisher')).publishIfChanged())
    .catch(() => undefined);
  return publishing;
}

/** Publishes whenever what the snapshot shows has changed. Returns how to stop. */
export function keepGlanceCurrent(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const publishNow = (): void => {
    clearTimeout(timer);
    timer = undefined;
    void publishGlance();
  };
  const publishSoon = (): void => void (timer ??= setTimeout(publishNow, SETTLE_MS));

  // Timers stop when the app is left, which is just when the widgets come into view.
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && publishNow());
  const stops = [
    onWeatherChange(publishSoon),
    usePlaces.subscribe(publishSoon),
    useSettings.subscribe(publishSoon),
  ];
  publishSoon();

  return () => {
    clearTimeout(timer);
    leaving.remove();
    stops.forEach((stop) => stop());
  };
}
