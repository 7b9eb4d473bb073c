// Carries calls from the page to Node. The library's own `expose` is not used: it is lost when the page reloads.
import type { DesktopBridge } from '@/device/desktopTypes';

type Call = { id: string; name: string; args: unknown[] };
type Reply = { id: string; value?: unknown; failed?: true };

declare const ipc: { postMessage(message: string): void };

/** Runs in the page, from its source text, so it can use nothing outside itself. */
function defineBridge(hasKeyring: boolean): void {
  const waiting = new Map<string, (reply: Reply) => void>();
  const remote =
    <Result,>(name: string) =>
    (...args: unknown[]) =>
      new Promise<Result>((resolve, reject) => {
        const id = crypto.getRandomValues(new Uint32Array(4)).join();
        waiting.set(id, ({ value, failed }) =>
          failed ? reject(new Error(`The desktop's ${name} failed`)) : resolve(value as Result),
        );
        ipc.postMessage(JSON.stringify({ id, name, args } satisfies Call));
      });
  const fireWeatherDesktop: DesktopBridge = {
    send: remote('send'),
    writeSnapshot: remote('writeSnapshot'),
    keyring: hasKeyring
      ? { get: remote('keyring.get'), set: remote('keyring.set'), remove: remote('keyring.remove') }
      : null,
  };
  const fireWeatherReply = (reply: Reply) => {
    waiting.get(reply.id)?.(reply);
    waiting.delete(reply.id);
  };
  Object.assign(globalThis, { fireWeatherDesktop, fireWeatherReply });
}

export const preloadScript = (bridge: DesktopBridge): string =>
  `(${defineBridge})(${bridge.keyring !== null})`;

/** Makes the call in `message`, and returns the script that hands its result to the page. */
export async function answer(
  { send, writeSnapshot, keyring }: DesktopBridge,
  message: string,
): Promise<string> {
  const { id, name, args } = JSON.parse(message) as Call;
  const methods = new Map<string, ((...args: never[]) => Promise<unknown>) | undefined>([
    ['send', send],
    ['writeSnapshot', writeSnapshot],
    ['keyring.get', keyring?.get],
    ['keyring.set', keyring?.set],
    ['keyring.remove', keyring?.remove],
  ]);
  const method = methods.get(name) ?? (() => Promise.reject());
  const reply = await method(...(args as never[])).then(
    (value): Reply => ({ id, value }),
    // The error is dropped: its text could quote an address or a secret.
    (): Reply => ({ id, failed: true }),
  );
  return `fireWeatherReply(${JSON.stringify(reply)})`;
}
