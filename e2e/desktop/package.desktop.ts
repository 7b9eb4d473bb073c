import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { ROOT } from './support/computer';
import { test } from './support/desktop';

test.describe.configure({ timeout: 20 * 60_000 });

/** npm as a user runs it, without the settings that `npm run` hands down. */
function npm(cwd, ...args) {
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')));
  return execFileSync('npm', [...args, '--loglevel', 'error'], { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

async function expectAppFrom(desktop, command) {
  await desktop.open({ command });
  await desktop.click('Try sample places');
  await desktop.see(/Red Flag Warning/);
}

test('installed from npm pack, fire-weather opens the app', async ({ desktop, computer: { home } }) => {
  const [{ filename }] = JSON.parse(npm(ROOT, 'pack', '--json', '--pack-destination', home));
  npm(home, 'install', '--global', '--prefix', home, `./${filename}`);
  await expectAppFrom(desktop, 'fire-weather');
});

// This one installs the last commit, not the working files.
test('installed from a git URL, fire-weather opens the app', async ({ desktop, computer: { home } }) => {
  const folder = `${home}/apps`;
  mkdirSync(folder);
  npm(folder, 'install', '--prefix', folder, `git+file://${ROOT}`);
  await expectAppFrom(desktop, `${folder}/node_modules/.bin/fire-weather`);
});
