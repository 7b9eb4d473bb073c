import type { HttpRequest, HttpResponse } from './httpTypes';

/** The system's keyring. Each call rejects while it is locked. */
export interface Keyring {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** What the desktop window can do and a browser cannot. */
export interface DesktopBridge {
  /** Null where the system has none. */
  keyring: Keyring | null;
  /** Replaces the glance snapshot file in one step. */
  writeSnapshot(json: string): Promise<void>;
  /** Free of CORS, and held to the app's allowed hosts. */
  send(request: HttpRequest): Promise<HttpResponse>;
}
