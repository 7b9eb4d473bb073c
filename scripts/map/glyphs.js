const fs = require('node:fs');
const { promisify } = require('node:util');

const fontnik = require('fontnik');

const FONT = require.resolve('@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf');

/** Every range, even the empty ones: a missing range would cost a source all of its labels. */
function glyphFiles() {
  const font = fs.readFileSync(FONT);
  return Promise.all(
    Array.from({ length: 256 }, async (_, range) => {
      const [start, end] = [range * 256, range * 256 + 255];
      return [`glyphs/PublicSans/${start}-${end}.pbf`, await promisify(fontnik.range)({ font, start, end })];
    }),
  );
}

module.exports = { glyphFiles };
