import { fetch as nativeFetch } from 'expo/fetch';

import { userAgent } from './appInfo';
import type { Transport } from './httpTypes';

// Expo's fetch has no `cache` option, and both phones give it a disk cache keyed by URL. Android's obeys
// this header. iOS does not promise to, so plugins/withoutHttpCache.js takes its cache away.
const NO_STORE = { 'Cache-Control': 'no-store' };

// React Native's own fetch always follows redirects; Expo's can refuse them.
export const transport: Transport = async ({ url, method, headers, body, secret }, signal) => {
  const response = await nativeFetch(url, {
    method,
    headers: { ...headers, 'User-Agent': userAgent, ...(secret && NO_STORE) },
    body,
    signal,
    credentials: 'omit',
    redirect: 'error',
  });
  return { status: response.status, text: await response.text() };
};
