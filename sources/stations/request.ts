import { parseJson, send } from '@/device/http';
import { HttpError, type HttpRequest } from '@/device/httpTypes';
import { takeTurns } from '@/device/inTurn';
import { clamp } from '@/domain/numbers';
import { StationError } from '@/domain/station';

import { problemOfStatus } from './answers';

type Fields = Record<string, string | undefined>;

export const formEncoded = (fields: Fields): string =>
  Object.entries(fields)
    .map(([name, value = '']) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

interface Provider {
  origin: string;
  /** The provider's limit on bursts, as the least time between two requests. */
  gapMs: number;
  /** What the answer itself says is wrong, which can be more exact than its status. */
  complaint(body: unknown): StationError | null;
}

export type Ask = (
  path: string,
  options: { query?: Fields } & Partial<Pick<HttpRequest, 'method' | 'headers' | 'body'>>,
) => Promise<unknown>;

/** An error page is no reason to lose the status that came with it. */
function jsonOrNothing(text: string): unknown {
  try {
    return parseJson(text);
  } catch {
    return undefined;
  }
}

/** A client's one way out, tied to its provider's origin. Resolves with the JSON of a successful answer. */
export function askerFor({ origin, gapMs, complaint }: Provider): Ask {
  const inTurn = takeTurns();
  let sentAt = -Infinity;
  const keepGap = async (): Promise<void> => {
    const wait = clamp(sentAt + gapMs - Date.now(), 0, gapMs);
    if (wait > 0) await new Promise((resolve) => setTimeout(resolve, wait));
    sentAt = Date.now();
  };

  return async (path, { query, ...request }) => {
    await inTurn(keepGap);
    const url = origin + path + (query ? `?${formEncoded(query)}` : '');
    const { status, text } = await send(url, request).catch((error: unknown) => {
      throw new StationError(
        error instanceof HttpError && error.failure === 'timeout' ? 'timeout' : 'network',
      );
    });
    if (status === 204) throw new StationError('silent');
    const body = jsonOrNothing(text);
    // In an outage or under throttling, nothing that the body says may cost the owner their connection.
    const stated = status === 429 || status >= 500 ? null : complaint(body);
    if (stated || status !== 200) throw stated ?? new StationError(problemOfStatus(status));
    return body;
  };
}
