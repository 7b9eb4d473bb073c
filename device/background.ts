import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh';
const INTERVAL_MINUTES = 30;

/** Call from the entry file: the OS can start the task with no screen mounted, and picks when. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Refused where the user has turned background refresh off; the app still refreshes when open.
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
}
