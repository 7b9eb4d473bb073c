// Expo's web export, plus what the development server must not have: the content policy and the service worker.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { REGISTER_WORKER, writeServiceWorker } from './offline';
import { contentSecurityPolicy } from './policy';
import { withoutSharedScript } from './sharedCode';

const FOLDER = 'dist/web';
const PAGE = `${FOLDER}/index.html`;

const { status } = spawnSync(
  process.execPath,
  ['scripts/expo.js', 'export', '--platform', 'web', '--output-dir', FOLDER, ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
if (status !== 0) process.exit(status ?? 1);

const additions = `<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy(REGISTER_WORKER)}" />
    <script>${REGISTER_WORKER}</script>`;
writeFileSync(
  PAGE,
  withoutSharedScript(readFileSync(PAGE, 'utf8')).replace('<title>', `${additions}\n    <title>`),
);
writeServiceWorker(FOLDER);
