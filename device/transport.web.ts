import type { Transport } from './httpTypes';

// No User-Agent here: setting it has failed the weather service's preflight.
export const transport: Transport = async ({ url, method, headers, body, secret }, signal) => {
  const response = await window.fetch(url, {
    method,
    headers,
    body,
    signal,
    credentials: 'omit',
    redirect: 'error',
    referrerPolicy: 'no-referrer',
    cache: secret ? 'no-store' : 'default',
  });
  return { status: response.status, text: await response.text() };
};
