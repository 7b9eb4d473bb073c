// Lets every command work on a fresh clone, and after a pull that changed the lockfile.
const { execSync } = require('node:child_process');
const { statSync } = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '..');
const changedAt = (file) => statSync(path.join(root, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

const installedAt = changedAt('node_modules/.package-lock.json');
if (installedAt === 0 || installedAt < changedAt('package-lock.json')) {
  // Progress goes to stderr, since `inspect` prints JSON.
  execSync(installedAt === 0 ? 'npm ci --include=dev' : 'npm install --include=dev', {
    cwd: root,
    stdio: ['ignore', 2, 2],
  });
}
