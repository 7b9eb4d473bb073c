import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import type { Glance } from '@/domain/glance';

const ACTIVATION_POLLS = 5;
const POLL_MS = 200;

let latest = '';
let session: Promise<void> | undefined;

// As one string, because a context cannot hold null. The system delivers the newest when the watch is near.
const send = (): void => updateApplicationContext({ glance: latest });

/** The session refuses a context until it is active. The library signals that only by finding the watch app. */
async function openSession(): Promise<void> {
  watchEvents.addListener('installed', (installed) => installed && send());
  for (let poll = 0; poll < ACTIVATION_POLLS && !(await getIsWatchAppInstalled()); poll++) {
    await new Promise((resume) => setTimeout(resume, POLL_MS));
  }
}

export async function sendToWatch(glance: Glance): Promise<void> {
  latest = JSON.stringify(glance);
  await (session ??= openSession());
  if (await getIsWatchAppInstalled()) send();
}
