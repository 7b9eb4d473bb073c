/** What a file puts before decimals, where that is known. */
export type DecimalMark = '.' | ',' | null;

const PLAIN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** 1,234 or 1.234: a thousand to some, and just over one to others. */
const EITHER = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** NaN for anything but a number that can be read only one way. */
export function parseNumber(cell: unknown, mark: DecimalMark): number {
  if (typeof cell !== 'string') return typeof cell === 'number' ? cell : NaN;
  if (mark !== ',' && PLAIN.test(cell)) return Number(cell);
  let text = cell
    .replace(/[\s'’]/g, '')
    .replace('−', '-')
    .replace(/[%°]$/, '');
  const doubtful = EITHER.exec(text)?.[1];
  if (doubtful === ',' && mark === null) return NaN;
  const separator = doubtful && doubtful === (mark ?? '.') ? undefined : GROUPED.exec(text)?.[1];
  if (separator) text = text.replaceAll(separator, '');
  text = text.replace(',', '.');
  return PLAIN.test(text) ? Number(text) : NaN;
}

/** A coordinate is never in the thousands, so either mark in it is the decimal one. */
export const markOf = (coordinate: unknown): DecimalMark =>
  typeof coordinate !== 'string'
    ? null
    : coordinate.includes(',')
      ? ','
      : coordinate.includes('.')
        ? '.'
        : null;
