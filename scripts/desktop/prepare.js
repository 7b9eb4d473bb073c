// npm's `prepare` hook. It builds the app for a package, and does nothing when a checkout is only being installed.
const { execSync } = require('node:child_process');
const path = require('node:path');

const root = path.join(__dirname, '..', '..');
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
// From a git URL, npm runs this in a clone of its own, on behalf of another folder.
const isForAnotherFolder = path.resolve(process.env.npm_config_local_prefix ?? root) !== root;

if (isPacking || isForAnotherFolder) {
  execSync('npm run -s build:desktop', {
    cwd: root,
    stdio: ['ignore', 2, 2],
    // The build's own installs belong in the clone, even when the app's is global.
    env: { ...process.env, npm_config_global: 'false' },
  });
}
