import { expo } from '@/app.json';
import { ALLOWED_HOSTS, isOnHost } from '@/device/hosts';
import { HttpError, type HttpRequest, type HttpResponse, REQUEST_TIMEOUT } from '@/device/httpTypes';

const USER_AGENT = `FireWeatherForecast/${expo.version} (${expo.ios.bundleIdentifier})`;

/** Checks the host again, since this side has no CORS to fall back on. Node's fetch keeps no cookies or cache. */
export async function send({ url, method, headers, body }: HttpRequest): Promise<HttpResponse> {
  if (!isOnHost(url, ALLOWED_HOSTS)) throw new HttpError('blocked');
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT);
  try {
    const response = await fetch(url, {
      method,
      headers: { ...headers, 'User-Agent': USER_AGENT },
      body,
      signal,
      redirect: 'error',
    });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new HttpError(signal.aborted ? 'timeout' : 'network');
  }
}
