import { fileURLToPath } from 'node:url';

import envPaths from 'env-paths';

/** This code runs from dist/desktop, beside dist/web. */
export const WEB_FOLDER = fileURLToPath(new URL('../web', import.meta.url));

export const DATA_FOLDER = envPaths('fire-weather', { suffix: '' }).data;
