// The Magnus formula over water.
const A = 17.62;
const B = 243.12;

const magnus = (celsius: number): number => (A * celsius) / (B + celsius);

export const relativeHumidity = (tempC: number, dewC: number): number =>
  Math.min(100, 100 * Math.exp(magnus(dewC) - magnus(tempC)));

export function dewPoint(tempC: number, rh: number): number {
  const gamma = Math.log(Math.max(rh, 1) / 100) + magnus(tempC);
  return (B * gamma) / (A - gamma);
}
