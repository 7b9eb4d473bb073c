// Rebuilds assets/map/map.zip. In this folder: npm ci && npm run build
const fs = require('node:fs');

const { zipSync } = require('fflate');

const { glyphFiles } = require('./glyphs');
const { imageryFiles, spriteFiles } = require('./pictures');
const { tileFiles } = require('./tiles');
const { ARCHIVE } = require('./unpack');

async function main() {
  const parts = await Promise.all([tileFiles(), glyphFiles(), imageryFiles(), spriteFiles()]);
  // With a fixed date, the same data gives the same bytes.
  const archive = zipSync(Object.fromEntries(parts.flat()), { level: 9, mtime: '2000-01-01T00:00' });
  fs.writeFileSync(ARCHIVE, archive);
  console.log(`${parts.flat().length} files, ${Math.round(archive.length / 1024)} KB`);
}

void main();
