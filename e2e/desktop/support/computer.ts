import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

export const ROOT = path.resolve(__dirname, '../../..');

// It starts no service on demand, so there is a keyring only when a test starts one.
const busConfig = (folder) => `<busconfig><type>session</type><listen>unix:dir=${folder}</listen>
  <policy context="default"><allow send_destination="*"/><allow receive_sender="*"/><allow own="*"/></policy>
</busconfig>`;

const firstLine = async (child) => String((await once(child.stdout, 'data'))[0]).trim();

export async function stop(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill();
  await once(child, 'close');
}

/** A user's desktop of the test's own: a home folder, a display, a session bus, and a browser that notes its links. */
export class Computer {
  home = mkdtempSync(path.join(tmpdir(), 'fire-weather-'));
  dataFolder = `${this.home}/.local/share/fire-weather`;
  children = [];
  env = {
    HOME: this.home,
    XDG_RUNTIME_DIR: this.home,
    PATH: `${this.home}/bin:${ROOT}/node_modules/.cache/desktop-test/bin:${process.env.PATH}`,
    LANG: 'en_US.UTF-8',
    NO_AT_BRIDGE: '1',
  };

  async boot() {
    mkdirSync(`${this.home}/bin`);
    writeFileSync(`${this.home}/links`, '');
    writeFileSync(`${this.home}/bin/xdg-open`, '#!/bin/sh\necho "$1" >> "$HOME/links"\n', { mode: 0o755 });
    writeFileSync(`${this.home}/bus.conf`, busConfig(this.home));
    const display = this.start('Xvfb', ['-displayfd', '1', '-screen', '0', '1180x800x24', '-noreset']);
    this.env.DISPLAY = `:${await firstLine(display)}`;
    const bus = this.start('dbus-daemon', ['--config-file', 'bus.conf', '--print-address']);
    this.env.DBUS_SESSION_BUS_ADDRESS = await firstLine(bus);
  }

  start(command, args = [], env = {}) {
    const child = spawn(command, args, { cwd: this.home, env: { ...this.env, ...env } });
    this.children.unshift(child);
    return child;
  }

  run(command, ...args) {
    return execFileSync(command, args.map(String), { env: this.env, encoding: 'utf8', stdio: 'pipe' });
  }

  /** Without the password, the keyring starts locked. */
  async startKeyring({ locked = false } = {}) {
    if (this.keyring) await stop(this.keyring);
    const options = ['--foreground', '--components=secrets', ...(locked ? [] : ['--unlock'])];
    this.keyring = this.start('gnome-keyring-daemon', options);
    this.keyring.stdin.end('login password');
    const ping = ['--print-reply', '--dest=org.freedesktop.secrets', '/', 'org.freedesktop.DBus.Peer.Ping'];
    await expect.poll(() => spawnSync('dbus-send', ping, { env: this.env }).status).toBe(0);
  }

  keyringContents() {
    return this.run('secret-tool', 'search', '--all', 'service', 'Fire Weather');
  }

  openedLinks() {
    return readFileSync(`${this.home}/links`, 'utf8').split('\n').filter(Boolean);
  }

  /** WebKit stores some text as UTF-16. */
  filesContaining(text) {
    return readdirSync(this.home, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .filter((file) =>
        ['utf8', 'utf16le'].some((encoding) => readFileSync(file).includes(text, 0, encoding)),
      );
  }

  async shutDown() {
    for (const child of this.children) await stop(child);
    rmSync(this.home, { recursive: true, force: true, maxRetries: 10 });
  }
}
