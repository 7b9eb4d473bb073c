import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from './support/desktop';

async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

const exitCode = async (child) => (await once(child, 'close'))[0];

test('with no display, one line says why, and the browser build opens', async ({ desktop, computer }) => {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}/`;
  desktop.launch({ args: ['--port', port], env: { DISPLAY: '' } });

  await expect.poll(() => computer.openedLinks()).toEqual([url]);
  expect(desktop.output.trim().split('\n')).toEqual([
    expect.stringMatching(/^Using your browser, because the window cannot start: the display/),
    expect.stringContaining(url),
  ]);
  expect(await (await fetch(`${url}settings`)).text()).toContain('<title>Fire Weather</title>');

  expect(await exitCode(desktop.launch({ args: ['--browser', '--port', port] }))).toBe(0);
  expect(desktop.output).toContain(`already running at ${url}`);
  await expect.poll(() => computer.openedLinks()).toEqual([url, url]);
});

test('a port that is taken or mistyped is refused, and nothing opens', async ({ desktop, computer }) => {
  const { port } = new URL(desktop.address);
  expect(await exitCode(desktop.launch({ args: ['--browser', '--port', port] }))).toBe(1);
  expect(await exitCode(desktop.launch({ args: ['--port', 'eighty'] }))).toBe(1);

  expect(desktop.output).toBe(
    `Another program has port ${port}. Choose one with --port.\n--port takes a number from 1 to 65535.\n`,
  );
  expect(computer.openedLinks()).toEqual([]);
});
