import { type Field, type Format, FORMATS, POSITION_COLUMNS } from './formats';

/** Where a file keeps each field. */
export interface Layout {
  format: Format;
  header: readonly string[];
  columns: Partial<Record<Field, number[]>>;
}

/** One record as the file has it. */
export interface RawRecord {
  /** Null where its fields are those of no known format. */
  layout: Layout | null;
  cells: readonly unknown[];
  /** The CSV row or the GeoJSON feature, counted from 1. */
  row: number;
  geometry?: unknown;
  /** Its cells do not line up with the header. */
  misaligned?: boolean;
}

const plain = (name: string): string =>
  name
    .toLowerCase()
    .replace(/^\s*attr[_ -]/, '')
    .replace(/[^a-z0-9]/g, '');

const namesIn = (list: string): string[] => list.split(' ').map(plain);

/** `assumed` is for a record that has left out the fields which its format is known by. */
export function recognise(header: readonly string[], assumed?: Format): Layout | null {
  const names = header.map(plain);
  const hasAll = (list: string): boolean => namesIn(list).every((name) => names.includes(name));
  const format = FORMATS.find(({ knownBy }) => knownBy.some(hasAll)) ?? assumed;
  if (!format) return null;
  const columns = Object.entries({ ...POSITION_COLUMNS, ...format.columns }).map(([field, list]) => [
    field,
    namesIn(list).flatMap((alias) => names.flatMap((name, column) => (name === alias ? [column] : []))),
  ]);
  return { format, header, columns: Object.fromEntries(columns) };
}
