// npm's `prepare` hook. It builds the app for a package, and does nothing when a checkout is only being installed.
const { execSync } = require('node:child_process');
const path = require('node:path');

const root = path.join(__dirname, '..', '..');
const { npm_command: command, npm_config_local_prefix: startedIn = root } = process.env;

// From a git URL, npm runs this in a clone of its own, on behalf of another folder.
if (['pack', 'publish'].includes(command) || path.resolve(startedIn) !== root) {
  execSync('npm run -s build:desktop', {
    cwd: root,
    stdio: ['ignore', 2, 2],
  });
}
