export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  /** It carries a credential, so no cache may keep it. */
  secret: boolean;
}

export interface HttpResponse {
  status: number;
  text: string;
}

/** Sends one request, with no cookies, and follows no redirect. */
export type Transport = (request: HttpRequest, signal: AbortSignal) => Promise<HttpResponse>;

export const REQUEST_TIMEOUT = 10_000;

export type HttpFailure = 'blocked' | 'timeout' | 'network' | 'status' | 'malformed';

/** Holds no URL, body or cause: any of them can contain a position or a credential. */
export class HttpError extends Error {
  constructor(
    readonly failure: HttpFailure,
    readonly status?: number,
  ) {
    super(status ? `HTTP ${status}` : `Request failed: ${failure}`);
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof HttpError && statuses.includes(error.status ?? 0);
