import { desktop } from './desktop';
import type { Transport } from './httpTypes';

// No User-Agent here: setting it has failed the weather service's preflight.
const browserTransport: Transport = async ({ url, method, headers, body, secret }, signal) => {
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

export const transport: Transport = (request, signal) =>
  new Promise((resolve, reject) => {
    // A signal cannot cross the desktop bridge, which keeps the same deadline itself.
    signal.addEventListener('abort', reject);
    (desktop ? desktop.send(request) : browserTransport(request, signal)).then(resolve, reject);
  });
