// Brings dist/web and dist/desktop up to date. Together they are the desktop app, and need no node_modules.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const NOT_IN_WEB_BUILD =
  /^(\..*|node_modules|dist|desktop|docs|e2e|ios|android|test-results|.*\.(tgz|md|tsbuildinfo))$/;
const ADDON_SUFFIXES: Partial<Record<NodeJS.Platform, string>> = { linux: '-gnu', win32: '-msvc' };

// Progress goes to stderr, since `npm pack` prints the name of its file.
const run = (command: string, cwd = '.') => execSync(command, { cwd, stdio: ['ignore', 2, 2] });

const changedAt = (file: string): number => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const lastChangeIn = (folder: string): number =>
  Math.max(
    0,
    ...readdirSync(folder, { withFileTypes: true })
      .filter(({ name }) => !NOT_IN_WEB_BUILD.test(name))
      .map((entry) => {
        const file = path.join(folder, entry.name);
        return Math.max(changedAt(file), entry.isDirectory() ? lastChangeIn(file) : 0);
      }),
  );

/** Before Node 24, npm skips the window's native part unless it is asked for by name. */
function installLibraries(): void {
  const { dependencies } = JSON.parse(readFileSync('desktop/package.json', 'utf8'));
  const addon = `@webviewjs/webview-${process.platform}-${process.arch}${ADDON_SUFFIXES[process.platform] ?? ''}`;
  const installedAt = changedAt('desktop/node_modules/.package-lock.json');
  if (changedAt(`desktop/node_modules/${addon}`) && installedAt >= changedAt('desktop/package-lock.json'))
    return;
  const install = 'npm install --no-save --loglevel error';
  try {
    run(`${install} ${addon}@${dependencies['@webviewjs/webview']}`, 'desktop');
  } catch {
    // This system has no window, but can still use the browser.
    run(install, 'desktop');
  }
}

installLibraries();
if (changedAt('dist/web/sw.js') < lastChangeIn('.')) run('npm run -s build:web');

rmSync('dist/desktop', { recursive: true, force: true });
buildSync({
  entryPoints: ['desktop/main.mts', 'desktop/window.mts'],
  outdir: 'dist/desktop',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  loader: { '.node': 'copy' },
  // The native libraries are CommonJS.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  logLevel: 'error',
});
