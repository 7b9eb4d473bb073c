import { roundCoordinate } from '@/domain/geo';

import { AGENCY_HOSTS, ALLOWED_HOSTS, isOnHost } from './hosts';
import { HttpError, type HttpRequest, type HttpResponse, REQUEST_TIMEOUT } from './httpTypes';
import { transport } from './transport';

const RETRY_DELAY = 1000;

const withRoundedCoordinates = (url: string): string =>
  url.replace(/([/=,])(-?\d{1,3}\.\d{5,})/g, (_, before: string, degrees: string) => {
    return before + roundCoordinate(Number(degrees));
  });

/** The app's one way to the network. Resolves for any status. */
export async function send(
  url: string,
  { method = 'GET', headers = {}, body }: Partial<Pick<HttpRequest, 'method' | 'headers' | 'body'>> = {},
): Promise<HttpResponse> {
  if (!isOnHost(url, ALLOWED_HOSTS)) throw new HttpError('blocked');
  const secret = !isOnHost(url, AGENCY_HOSTS);
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT);
  try {
    const request = { url: secret ? url : withRoundedCoordinates(url), method, headers, body, secret };
    return await transport(request, deadline.signal);
  } catch {
    throw new HttpError(deadline.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}

/** The body of a successful GET. The agencies' 500s and 502s come and go, so those get one more try. */
export async function getText(url: string, headers?: Record<string, string>): Promise<string> {
  let response = await send(url, { headers });
  if (response.status === 500 || response.status === 502) {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY));
    response = await send(url, { headers });
  }
  if (response.status !== 200) throw new HttpError('status', response.status);
  return response.text;
}

/** The parser's own error quotes the text, so it is replaced. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError('malformed');
  }
}

export const getJson = async (url: string, headers?: Record<string, string>): Promise<unknown> =>
  parseJson(await getText(url, headers));
