import Papa from 'papaparse';

import { type Batch, CHUNK_BYTES, chunksOf } from './chunks';
import { type Layout, type RawRecord, recognise } from './layout';
import { excerpt, MAX_RECORDS, Refusal } from './refusal';

const DELIMITERS = [',', ';', '\t', '|'];
/** Room for a title and notes above the header. */
const HEADER_WITHIN = 30;
const LONGEST_ROW = 16 * CHUNK_BYTES;
const [LINE_FEED, QUOTE] = [10, 34];
const SHORTEST_RECORD = 16;

interface Table {
  delimiter: string;
  headerRow: number;
  layout: Layout;
}

function findTable(text: string): Table {
  const tables = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_WITHIN });
    return data.flatMap((cells, index) => {
      const layout = cells.length > 2 && recognise(cells);
      return layout ? [{ delimiter, headerRow: index + 1, layout }] : [];
    });
  });
  const table = tables.find(({ layout: { columns } }) => columns.lat?.length && columns.lon?.length);
  if (table) return table;
  if (tables.length > 0) throw new Refusal('noPositionColumns');
  throw new Refusal('unknownFields', { fields: excerpt(text.trimStart().split('\n', 1)[0]) });
}

/** Without quotes every line of some length is a record, so too many show at a glance. */
function hasTooManyLines(bytes: Uint8Array): boolean {
  if (bytes.length < MAX_RECORDS * SHORTEST_RECORD || bytes.includes(QUOTE)) return false;
  let lines = 0;
  for (let start = 0, end; (end = bytes.indexOf(LINE_FEED, start)) >= 0; start = end + 1)
    if (end - start >= SHORTEST_RECORD) lines += 1;
  return lines > MAX_RECORDS + HEADER_WITHIN;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

function* textsOf(bytes: Uint8Array): Generator<{ text: string; bytesRead: number; last: boolean }> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let afterReturn = false;
  for (const { chunk, bytesRead, last } of chunksOf(bytes)) {
    let text: string;
    try {
      text = decoder.decode(chunk, { stream: !last });
    } catch {
      throw new Refusal('notText');
    }
    // A chunk can end in the middle of a CRLF.
    if (afterReturn && text.startsWith('\n')) text = text.slice(1);
    afterReturn = text.endsWith('\r');
    yield { text: text.replace(/\r\n?/g, '\n'), bytesRead, last };
  }
}

export function* csvBatches(bytes: Uint8Array): Generator<Batch> {
  let table: Table | undefined;
  let unparsed = '';
  let row = 0;
  for (const { text, bytesRead, last } of textsOf(bytes)) {
    if (!table) {
      table = findTable(text);
      if (hasTooManyLines(bytes)) throw new Refusal('tooMany');
    }
    const { delimiter, headerRow, layout } = table;
    const input = unparsed + text;
    const parsed: Papa.ParseResult<string[]> = new Papa.Parser({ delimiter, newline: '\n' }).parse(
      input,
      0,
      !last,
    );
    unparsed = input.slice(parsed.meta.cursor);
    // An open quote swallows the rows after it, so they cannot just be skipped.
    const broken = parsed.errors.find((error) => (error.row ?? 0) < parsed.data.length)?.row;
    if (broken !== undefined || unparsed.length > LONGEST_ROW)
      throw new Refusal('brokenQuote', { row: row + (broken ?? parsed.data.length) + 1 });

    const records: RawRecord[] = [];
    for (const cells of parsed.data) {
      row += 1;
      if (row <= headerRow || !cells.some(isFilled)) continue;
      const width = layout.header.length;
      // Agencies leave out a last column. Losing more on a line with no end means a cut-off download.
      const cutOff = last && cells === parsed.data.at(-1) && cells.length < width - 1;
      const overflows = cells.length > width && cells.slice(width).some(isFilled);
      records.push({ layout, cells, row, misaligned: cutOff || overflows });
    }
    yield { records, bytesRead };
  }
}
