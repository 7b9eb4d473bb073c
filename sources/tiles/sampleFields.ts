// Made-up weather over a square, where x runs east and y north from -1 to 1. The bundled pictures are
// painted from these, so the numbers written on the map agree with the colours under them.

const swell = (x: number, y: number): number =>
  0.55 * Math.sin(7 * x + 2 * Math.sin(5 * y)) +
  0.3 * Math.sin(11 * y - 3 * Math.cos(8 * x) + 2) +
  0.15 * Math.sin(23 * x + 17 * y + 2 * Math.sin(19 * y));

export const sampleTempC = (x: number, y: number): number => 27 - 11 * y + 7 * swell(x + 0.2, y);

export const sampleWindMs = (x: number, y: number): number => 8 + 7.5 * swell(y + 0.15, -x);

export const sampleWindFromDeg = (x: number, y: number): number =>
  (405 + 70 * Math.sin(4 * x) + 50 * Math.sin(5 * y)) % 360;
