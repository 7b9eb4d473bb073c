const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { afterAll } = require('@jest/globals');

const root = path.join(__dirname, '../..');

/** A folder that is removed when the test file ends. */
function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'fire-weather-'));
  afterAll(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs a script as a release build would, offline, and returns what it printed. */
function runNode(script, args, cwd = root) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [script, ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  if (status !== 0) throw new Error(`${script} ${args.join(' ')} failed:\n${stdout}\n${stderr}`);
  return stdout;
}

const expo = (args, cwd) => runNode(require.resolve('expo/bin/cli'), args, cwd);

module.exports = { expo, root, runNode, scratchFolder };
