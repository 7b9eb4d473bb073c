export type Measurement = number | null;

export const known = (values: readonly Measurement[]): number[] => values.filter((value) => value !== null);

export function highest(values: readonly Measurement[]): Measurement {
  const numbers = known(values);
  return numbers.length > 0 ? Math.max(...numbers) : null;
}

export function lowest(values: readonly Measurement[]): Measurement {
  const numbers = known(values);
  return numbers.length > 0 ? Math.min(...numbers) : null;
}

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Adding 0 turns -0 into 0. */
export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals + 0;
