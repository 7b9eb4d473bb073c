const alea = require('alea');
const { createNoise4D } = require('simplex-noise');

const noise = createNoise4D(alea('fire weather'));

/** Cloudy noise from about -1 to 1, at a point of up to four dimensions. */
function fractal([x, y, z = 0, w = 0], octaves, roughness = 0.55) {
  let sum = 0;
  for (let octave = 0; octave < octaves; octave++) {
    const scale = 2 ** octave;
    sum += roughness ** octave * noise(x * scale, y * scale, z * scale + octave, w * scale);
  }
  return sum * 0.75;
}

/** 0 up to `from`, 1 from `to`, and smooth between. */
function ramp(value, from, to) {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

module.exports = { fractal, ramp };
