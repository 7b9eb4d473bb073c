// Stands in for `expo/fetch` in Jest. It is kept on the global object so that it outlives `jest.resetModules`.

/** A handler returns `{ status?, body }`, 'hang', or nothing for "no route to host". */
const createNetwork = () => ({
  requests: [],
  handler: () => undefined,

  answer(handler) {
    this.handler = handler;
  },

  reset() {
    this.requests = [];
    this.handler = () => undefined;
  },

  async fetch(url, init) {
    this.requests.push({ url, ...init });
    const reply = await this.handler(new URL(url), init);
    if (reply === 'hang')
      await new Promise((_, reject) => init.signal.addEventListener('abort', () => reject(new Error(url))));
    // Like real network errors, this one quotes the URL.
    if (!reply) throw new Error(`Could not reach ${url}`);
    const { status = 200, body } = reply;
    return { status, text: async () => (typeof body === 'string' ? body : JSON.stringify(body ?? {})) };
  },
});

export const network = (globalThis.mockNetwork ??= createNetwork());
