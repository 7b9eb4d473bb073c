import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { test as base, expect } from '@playwright/test';

import { Computer, ROOT, stop } from './computer';

const CONTROLS = 'button, input, a, [role=button], [role=tab], [role=link], [role=radio], [role=switch]';

function centreOf(selector, name) {
  const nameOf = (control) => control.getAttribute('aria-label') ?? control.innerText;
  for (const control of document.querySelectorAll(selector)) {
    if (!nameOf(control).includes(name)) continue;
    control.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const centre = [Math.round(x + width / 2), Math.round(y + height / 2)];
    if (control.contains(document.elementFromPoint(...centre))) return centre;
  }
  return null;
}

/** Runs the built command and drives its window with real clicks and keys. Providers are `answer`'s mocks. */
class Desktop {
  requests = [];
  handlers = [];
  output = '';
  probe = new EventEmitter();
  server = createServer((request, response) => this.#serve(request, response));

  constructor(computer) {
    this.computer = computer;
  }

  async #serve(request, response) {
    const body = await text(request);
    if (request.url === '/script') {
      this.idleProbe = response;
      return this.probe.emit('ready', body);
    }
    const url = new URL(decodeURIComponent(request.url.replace('/provider/', '')), this.address);
    const sent = { url: url.href, method: request.method, headers: request.headers, body };
    this.requests.push(sent);
    for (const handler of this.handlers) {
      const reply = await handler(url, sent);
      if (reply === 'hang') return;
      if (!reply) continue;
      response.writeHead(reply.status ?? 200, reply.headers);
      return response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body ?? {}));
    }
    response.destroy();
  }

  get address() {
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  /** Takes the same mocks as the browser tests. With none, the app is offline. */
  answer(...handlers) {
    this.handlers = handlers;
  }

  launch({ command = `${ROOT}/dist/desktop/main.mjs`, args = [], env } = {}) {
    const probe = { NODE_OPTIONS: `--require "${__dirname}/probe.js"`, PROBE_SERVER: this.address };
    this.child = this.computer.start(command, args, { ...probe, ...env });
    for (const stream of [this.child.stdout, this.child.stderr])
      stream.on('data', (data) => (this.output += data));
    return this.child;
  }

  async open(options) {
    this.idleProbe = null;
    this.launch(options);
    await expect.poll(() => this.output || Boolean(this.idleProbe)).toBe(true);
    await expect.poll(() => this.text()).toMatch(/\w/);
  }

  async close() {
    const windowEnded = once(this.idleProbe, 'close');
    await stop(this.child);
    await windowEnded;
  }

  async evaluate(script, ...args) {
    const answered = once(this.probe, 'ready');
    this.idleProbe.end(`(${script})(...${JSON.stringify(args)})`);
    const [result] = await answered;
    return result ? JSON.parse(result) : null;
  }

  /** For a script that returns a promise. Gives `{ value }` or `{ error }`. */
  async settle(script, ...args) {
    await this.evaluate(
      `(...args) => { window.outcome = null; (${script})(...args).then(
        (value) => (window.outcome = { value }), (error) => (window.outcome = { error: error.message })); }`,
      ...args,
    );
    let outcome;
    await expect.poll(async () => (outcome = await this.evaluate(() => window.outcome))).toBeTruthy();
    return outcome;
  }

  async text() {
    return (await this.evaluate(() => document.body?.innerText)) ?? '';
  }

  see(words) {
    return expect.poll(() => this.text()).toMatch(words);
  }

  /** With no window manager, the page starts at the screen's corner. */
  async click(name) {
    let centre;
    await expect
      .poll(async () => (centre = await this.evaluate(centreOf, CONTROLS, name)), name)
      .toBeTruthy();
    this.computer.run('xdotool', 'mousemove', ...centre, 'click', 1);
  }

  async fill(name, value) {
    await this.click(name);
    await expect.poll(() => this.evaluate(() => document.activeElement.tagName)).toBe('INPUT');
    this.computer.run('xdotool', 'type', '--delay', 40, value);
    await expect.poll(() => this.evaluate(() => document.activeElement.value)).toBe(value);
  }

  screenshot(file) {
    this.computer.run('import', '-window', 'root', file);
  }
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  computer: async ({}, provide) => {
    const computer = new Computer();
    await computer.boot();
    await provide(computer);
    await computer.shutDown();
  },
  desktop: async ({ computer }, provide, testInfo) => {
    const desktop = new Desktop(computer);
    await once(desktop.server.listen(0, '127.0.0.1'), 'listening');
    await provide(desktop);
    // The screen is painted a moment after the page changes.
    await setTimeout(1500);
    desktop.screenshot(testInfo.outputPath('window.png'));
    desktop.server.close();
    desktop.server.closeAllConnections();
  },
});

export { expect };
