// Puts what the browser's map loads by address into public/, which Expo serves and exports as it is.
const fs = require('node:fs');
const path = require('node:path');

require('../ensure-installed');

const { unpackMap } = require('./unpack');

const PUBLIC = path.join(__dirname, '../../public');

unpackMap(path.join(PUBLIC, 'map'));
// As ".js", since not every static server knows that ".mjs" is a script.
fs.cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(PUBLIC, 'maplibre/worker.js'),
);
