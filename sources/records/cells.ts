import type { Measurement } from '@/domain/numbers';
import { DAY, HOUR, localDate, timeAt } from '@/domain/time';

import { type DateOrder, parseClock, parseDate, type Written } from './dates';
import type { Field } from './formats';
import type { Layout, RawRecord } from './layout';
import { type DecimalMark, markOf, parseNumber } from './numbers';
import { excerpt } from './refusal';
import type { Vocabulary } from './vocabulary';

export interface Cell {
  row: number;
  column: string;
  value: string;
}

/** What reading one file has found out so far. */
export interface Findings {
  now: number;
  assumedOrder?: DateOrder;
  /** The orders that dates such as 25/12/2026 have proved. */
  orders: Set<DateOrder>;
  /** The first date that could be in either. */
  doubtfulDate?: Cell;
  /** Values that are not possible or cannot be read, and so count as not reported. */
  unread: { count: number; first?: Cell };
  /** Detections share a few dates among many thousands of rows. */
  lastDate?: { cell: unknown; written: Written | null };
}

const BLANK = /^(|-+|null|none|nan|n\/?a|#n\/a|unnamed)$/i;
const MAX_TEXT_LENGTH = 120;
/** Converters write a blank date as a day in 1899 or 1900, or as 0. */
const isFiller = ({ date }: Written): boolean => date < Date.UTC(1901, 0) || date === 0;

/** Reads one record's fields. Every method gives null for a value that is missing or impossible. */
export class Cells {
  private column = 0;
  private readonly mark: DecimalMark;

  constructor(
    private readonly record: RawRecord,
    private readonly layout: Layout,
    private readonly findings: Findings,
  ) {
    this.mark = record.geometry ? '.' : (markOf(this.raw('lat')) ?? markOf(this.raw('lon')));
  }

  private raw(field: Field): unknown {
    for (const column of this.layout.columns[field] ?? []) {
      const cell = this.record.cells[column];
      const value = typeof cell === 'string' ? cell.trim() : cell;
      this.column = column;
      if (typeof value === 'string' ? !BLANK.test(value) : value != null && typeof value !== 'object')
        return value;
    }
    return null;
  }

  private lastRead(): Cell {
    const { row, cells } = this.record;
    return { row, column: excerpt(this.layout.header[this.column]), value: excerpt(cells[this.column]) };
  }

  private unread(): null {
    this.findings.unread.count += 1;
    this.findings.unread.first ??= this.lastRead();
    return null;
  }

  text(field: Field): string | null {
    const cell = this.raw(field);
    return cell === null ? null : excerpt(cell, MAX_TEXT_LENGTH);
  }

  word<T>(field: Field, vocabulary: Vocabulary<T>): T | null {
    const cell = this.raw(field);
    return cell === null ? null : (vocabulary.find(([words]) => words.test(String(cell)))?.[1] ?? null);
  }

  /** The agencies write -1 or -999 for "not known". */
  amount(field: Field, most: number): Measurement {
    const cell = this.raw(field);
    if (cell === null) return null;
    const amount = parseNumber(cell, this.mark);
    if (amount < 0) return null;
    return amount <= most ? amount + 0 : this.unread();
  }

  position(): [number, number] {
    const degrees = (cell: unknown): number => parseNumber(cell, markOf(cell));
    return [degrees(this.raw('lon')), degrees(this.raw('lat'))];
  }

  private written(field: Field): Written | null {
    const cell = this.raw(field);
    if (cell === null) return null;
    const { findings } = this;
    if (findings.lastDate?.cell !== cell)
      findings.lastDate = { cell, written: parseDate(cell, findings.assumedOrder) };
    const written = findings.lastDate?.written;
    if (!written) return this.unread();
    if (written.order === 'either') findings.doubtfulDate ??= this.lastRead();
    else if (written.order) findings.orders.add(written.order);
    if (isFiller(written)) return null;
    return written.date > findings.now + DAY ? this.unread() : written;
  }

  private instant({ date, clock, offset }: Written): number {
    const { zone } = this.layout.format;
    if (!zone || offset !== 0) return date + (clock ?? 0) - offset;
    return Math.round(
      timeAt(localDate(date, 'UTC'), Math.floor((clock ?? 0) / HOUR), zone) + ((clock ?? 0) % HOUR),
    );
  }

  time(field: Field): Measurement {
    const written = this.written(field);
    return written && this.instant(written);
  }

  /** The start, whose time of day may be in a column of its own, or not given. */
  start(): { detectedAt: Measurement; dateOnly: boolean } {
    const written = this.written('start');
    if (!written) return { detectedAt: null, dateOnly: false };
    const cell = this.raw('clock');
    let clock = cell === null ? written.clock : parseClock(cell);
    if (Number.isNaN(clock)) clock = this.unread();
    return clock === null || this.layout.format.dateOnly
      ? { detectedAt: written.date, dateOnly: true }
      : { detectedAt: this.instant({ ...written, clock }), dateOnly: false };
  }
}
