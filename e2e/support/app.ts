import { test as base, expect } from '@playwright/test';

import { defaultSettings } from '@/domain/settings';
import { NOW } from '@/testing/builders';

const CORS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };

/** Drives the production build. No request leaves this computer: each is answered by `answer`'s mocks, or fails. */
export class App {
  requests = [];
  logs = [];
  errors = [];
  handlers = [];

  constructor(page) {
    this.page = page;
  }

  async attach() {
    this.page.on('console', (message) => this.logs.push(message.text()));
    this.page.on('pageerror', (error) => this.errors.push(error.message));
    await this.page.context().route(/^https?:\/\/(?!127\.0\.0\.1)/, (route) => this.#reply(route));
  }

  async #reply(route) {
    const request = route.request();
    const sent = {
      url: request.url(),
      method: request.method(),
      headers: request.headers(),
      body: request.postData(),
    };
    this.requests.push(sent);
    for (const handler of this.handlers) {
      const reply = await handler(new URL(sent.url), sent);
      if (reply === 'hang') return;
      if (!reply) continue;
      const body = typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body ?? {});
      return route.fulfill({ status: reply.status ?? 200, headers: { ...CORS, ...reply.headers }, body });
    }
    return route.abort('internetdisconnected');
  }

  /** Replaces the mocks. Each is `(url, request) => { status?, body } | 'hang' | undefined`. With none, the app is offline. */
  answer(...handlers) {
    this.handlers = handlers;
  }

  /** Opens the app with the clock set to `now` and running. Timings need `now: 'real'`, as a set clock also replaces the timers. `records` are stored records by key. */
  async open({ path = '/', now = NOW, places = [], settings, records = {} } = {}) {
    if (now !== 'real') await this.page.clock.setSystemTime(now);
    const stored = { ...records, ...Object.fromEntries(places.map((place) => [`place/${place.id}`, place])) };
    if (settings)
      stored.settings = { ...defaultSettings({ code: 'US', uses24HourClock: false }), ...settings };
    await this.page.addInitScript((entries) => {
      if (sessionStorage.seeded) return;
      sessionStorage.seeded = 'yes';
      for (const [key, data] of entries) localStorage.setItem(key, JSON.stringify({ version: 1, data }));
    }, Object.entries(stored));
    await this.page.goto(path);
  }

  async openSamples(options) {
    await this.open(options);
    await this.button('Try sample places').click();
    await expect(this.page.getByTestId('temperature')).toBeAttached();
  }

  button(name) {
    return this.page.getByRole('button', { name });
  }

  goTo(section) {
    return this.page.getByRole('tab', { name: section, exact: true }).click();
  }

  storedKeys() {
    return this.page.evaluate(() => Object.keys(localStorage));
  }
}

export const test = base.extend({
  app: [
    async ({ page }, provide) => {
      const app = new App(page);
      await app.attach();
      await provide(app);
      expect(app.errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
