const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { unzipSync } = require('fflate');

const ARCHIVE = path.join(__dirname, '../../assets/map/map.zip');

/** Writes the map's tiles, glyphs and pictures into `folder`, unless it already holds this edition. */
function unpackMap(folder) {
  const archive = fs.readFileSync(ARCHIVE);
  const stamp = path.join(
    folder,
    `edition-${createHash('sha256').update(archive).digest('hex').slice(0, 12)}`,
  );
  if (fs.existsSync(stamp)) return;
  fs.rmSync(folder, { recursive: true, force: true });
  for (const [name, bytes] of Object.entries(unzipSync(archive))) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), bytes);
  }
  fs.writeFileSync(stamp, '');
}

module.exports = { ARCHIVE, unpackMap };
