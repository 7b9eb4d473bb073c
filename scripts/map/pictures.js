const fs = require('node:fs');

const sharp = require('sharp');

const { COLOR_SCALES } = require('../../domain/mapImagery');
const { sampleTempC, sampleWindMs } = require('../../sources/tiles/sampleFields');
const { fractal, ramp } = require('./noise');

const CLEAR = [0, 0, 0, 0];
const rgb = (hex) => [...Buffer.from(hex.slice(1), 'hex')];
const mix = (from, to, share) => from.map((channel, index) => channel + (to[index] - channel) * share);
const banded = (scale, value) => rgb((scale.findLast(([from]) => value >= from) ?? scale[0])[1]);
const vignette = (x, y) => 1 - ramp(Math.hypot(x, y), 0.8, 1);

/** `colorAt` gets x east and y north from -1 to 1, and returns red, green, blue and alpha. */
function paint(side, colorAt) {
  const pixels = new Uint8ClampedArray(side * side * 4);
  for (let row = 0; row < side; row++)
    for (let column = 0; column < side; column++)
      pixels.set(colorAt((2 * column) / side - 1, 1 - (2 * row) / side), (row * side + column) * 4);
  return sharp(pixels, { raw: { width: side, height: side, channels: 4 } });
}

const encode = (picture) => picture.png({ palette: true, dither: 0, compressionLevel: 9 }).toBuffer();

/** A front with storm cells along it, just west of the middle. */
function radar(x, y) {
  const front = Math.exp(-(((x - 0.45 * y + 0.07 + 0.08 * Math.sin(5 * y)) / 0.13) ** 2));
  const dbz =
    (30 * front + 15 * fractal([3 * x, 3 * y, 5], 2) + 22 * fractal([13 * x, 9 * y], 5)) * vignette(x, y);
  return dbz < 12 ? CLEAR : [...banded(COLOR_SCALES.radar, dbz), 255];
}

/** Cloud wound around a low to the northwest. */
function satellite(x, y) {
  const [east, north] = [x + 0.16, y - 0.2];
  const turn = 3.2 * Math.exp(-Math.hypot(east, north) / 0.16);
  const [u, v] = [
    east * Math.cos(turn) + north * Math.sin(turn),
    north * Math.cos(turn) - east * Math.sin(turn),
  ];
  const cover = fractal([3 * u, 5 * v, 9], 2) * 0.8 + 0.55 * fractal([16 * x, 16 * y, 3], 5, 0.66);
  return [250, 250, 252, Math.round(20 * ramp(cover, -0.05, 0.75) * vignette(x, y)) * 12];
}

const field = (scale, valueAt) => (x, y) => [
  ...banded(scale, valueAt(x, y)),
  Math.round(15 * vignette(x, y)) * 17,
];

function imageryFiles() {
  const pictures = {
    radar: paint(1536, radar),
    satellite: paint(1536, satellite),
    wind: paint(1024, field(COLOR_SCALES.wind, sampleWindMs)),
    temperature: paint(1024, field(COLOR_SCALES.temperature, sampleTempC)),
  };
  return Promise.all(
    Object.entries(pictures).map(async ([name, picture]) => [`imagery/${name}.png`, await encode(picture)]),
  );
}

/** Forest and dry grass. Noise taken around two circles repeats without a seam. */
function ground(x, y) {
  const point = [x, y].flatMap((part) => [0.6 * Math.cos(part * Math.PI), 0.6 * Math.sin(part * Math.PI)]);
  const dryness = Math.round(24 * ramp(fractal(point, 7, 0.7), -1, 1)) / 24;
  return [...mix(rgb('#25401F'), rgb('#86744A'), dryness), 255];
}

const GROUND = 512;
const ICON = 48;
const ICONS = { arrow: 'north', bolt: 'bolt', flame: 'local_fire_department' };

async function spriteFiles() {
  const index = { ground: { x: 0, y: 0, width: GROUND, height: GROUND, pixelRatio: 1 } };
  const icons = Object.entries(ICONS).map(async ([name, file], column) => {
    index[name] = { x: column * ICON, y: GROUND, width: ICON, height: ICON, pixelRatio: 3 };
    const drawing = fs.readFileSync(require.resolve(`@material-design-icons/svg/filled/${file}.svg`), 'utf8');
    // White with a black edge reads on any ground.
    const outlined = drawing.replace(
      '<svg',
      '<svg fill="#fff" stroke="#000" stroke-width="2.5" paint-order="stroke"',
    );
    const input = await sharp(Buffer.from(outlined)).resize(ICON).toBuffer();
    return { input, left: column * ICON, top: GROUND };
  });
  const sheet = paint(GROUND, ground)
    .extend({ bottom: ICON, background: '#0000' })
    .composite(await Promise.all(icons));
  const [picture, json] = [await encode(sheet), Buffer.from(JSON.stringify(index))];
  // MapLibre asks for "@2x" on a dense screen; each entry states its own ratio.
  return ['sprite', 'sprite@2x'].flatMap((name) => [
    [`${name}.png`, picture],
    [`${name}.json`, json],
  ]);
}

module.exports = { imageryFiles, spriteFiles };
