import { fetch as nativeFetch } from 'expo/fetch';

import { userAgent } from './appInfo';
import type { Transport } from './httpTypes';

// React Native's own fetch always follows redirects; Expo's can refuse them.
export const transport: Transport = async ({ url, method, headers, body }, signal) => {
  const response = await nativeFetch(url, {
    method,
    headers: { ...headers, 'User-Agent': userAgent },
    body,
    signal,
    credentials: 'omit',
    redirect: 'error',
  });
  return { status: response.status, text: await response.text() };
};
