#!/usr/bin/env node
import { fork } from 'node:child_process';
import { parseArgs } from 'node:util';

import { expo } from '@/app.json';

import { DEFAULT_PORT, openInBrowser } from './browser.mts';
import type { WindowReport } from './window.mts';

const USAGE = `Usage: fire-weather [options]

Opens ${expo.name} in a window, or in your browser where the window cannot start.

  --browser      Use the browser
  --port NUMBER  The browser's port (${DEFAULT_PORT}). Each port keeps its own places
  --version
  --help`;

/** Resolves to why the window could not start, or null. It has its own process, since a native failure ends one. */
function startWindow(): Promise<string | null> {
  const child = fork(new URL('window.mjs', import.meta.url), {
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  return new Promise((resolve) => {
    child.once('exit', (code) =>
      resolve(code === 0 ? null : 'the display or the system’s web view did not answer'),
    );
    child.once('message', ({ failure }: WindowReport) => {
      resolve(failure);
      if (failure) child.kill();
      else
        child.once('exit', (code, signal) => code === 0 || fail(`The window stopped (${signal ?? code}).`));
    });
  });
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      browser: { type: 'boolean' },
      port: { type: 'string' },
      version: { type: 'boolean', short: 'v' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(expo.version);
  const port = Number(values.port ?? DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65535)
    return fail('--port takes a number from 1 to 65535.');

  if (!values.browser) {
    const failure = await startWindow();
    if (!failure) return;
    console.log(`Using your browser, because the window cannot start: ${failure}.`);
  }
  await openInBrowser(port);
}

main().catch((error: Error) => fail(error.message));
