import { DAY, HOUR, MINUTE } from '@/domain/time';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date as it was written. */
export interface Written {
  /** Midnight UTC of the date. */
  date: number;
  /** Since midnight; null for a date alone. */
  clock: number | null;
  /** Ahead of UTC; 0 where none is given. */
  offset: number;
  /** For 3/4/2026 and its like: the order that it can only be in, or "either". */
  order?: DateOrder | 'either';
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const CLOCK = /^(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))? ?([ap]m)?$|^(\d{1,4})(?:[.,]0+)?$/;
/** A spreadsheet can take 2130 for a quantity and write 2,130. */
const GROUPED_CLOCK = /^([12])[.,\s'](?=\d{3}$)/;
const OFFSET = / ?(?:z|(?:utc|gmt)? ?([+-])(\d\d):?(\d\d)?|utc|gmt)$/;

/** "6:48 pm", or HHMM with or without its leading zeros. NaN for anything else. */
export function parseClock(cell: unknown): number {
  const [, hours, minutes, seconds = '0', half, packed] =
    CLOCK.exec(String(cell).toLowerCase().replace(GROUPED_CLOCK, '$1')) ?? [];
  const hour = packed ? Math.floor(Number(packed) / 100) : Number(hours);
  const minute = packed ? Number(packed) % 100 : Number(minutes);
  if (!(hour < (half ? 13 : 24) && minute < 60)) return NaN;
  const dayHour = half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour;
  return dayHour * HOUR + minute * MINUTE + Math.round(Number(seconds.replace(',', '.')) * 1000);
}

function calendar(year = '', month = '', day = ''): number {
  const fullYear = Number(year) + (year.length > 2 ? 0 : Number(year) < 70 ? 2000 : 1900);
  const monthIndex = /^\d/.test(month) ? Number(month) - 1 : MONTHS.indexOf(month.slice(0, 3));
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? date.getTime() : NaN;
}

function dayOfYear(year = '', day = ''): number {
  const date = Date.UTC(Number(year), 0, Number(day));
  return new Date(date).getUTCFullYear() === Number(year) ? date : NaN;
}

function yearLast(
  [first, mark, second, year]: string[],
  assumed?: DateOrder,
): Pick<Written, 'date' | 'order'> {
  const dayFirst = calendar(year, second, first);
  const monthFirst = calendar(year, first, second);
  if (dayFirst === monthFirst || (mark === '.' && !Number.isNaN(dayFirst))) return { date: dayFirst };
  if (Number.isNaN(monthFirst)) return { date: dayFirst, order: 'dayFirst' };
  if (Number.isNaN(dayFirst)) return { date: monthFirst, order: 'monthFirst' };
  return { date: assumed === 'dayFirst' ? dayFirst : monthFirst, order: 'either' };
}

const SPELLINGS: [RegExp, (parts: string[], assumed?: DateOrder) => Pick<Written, 'date' | 'order'>][] = [
  [/^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/, ([year, month, day]) => ({ date: calendar(year, month, day) })],
  [/^(\d{4})(\d\d)(\d\d)(?!\d)/, ([year, month, day]) => ({ date: calendar(year, month, day) })],
  [/^(\d{4})(\d{3})(?!\d)/, ([year, day]) => ({ date: dayOfYear(year, day) })],
  [/^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)/, yearLast],
  [
    /^(\d\d?)[- ]([a-z]{3,9})[.,]?[- ](\d{4}|\d\d)(?!\d)/,
    ([day, month, year]) => ({ date: calendar(year, month, day) }),
  ],
  [
    /^([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})(?!\d)/,
    ([month, day, year]) => ({ date: calendar(year, month, day) }),
  ],
];

/** A spreadsheet cell that has lost its date format shows the days since this one. */
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function fromEpoch(time: number): Written {
  const date = Math.floor(time / DAY) * DAY;
  return { date, clock: time - date, offset: 0 };
}

/** The agencies' spellings and those of spreadsheets. `Date.parse` would guess, and differently on each engine. */
export function parseDate(cell: unknown, assumed?: DateOrder): Written | null {
  const text = String(cell)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /, '');
  if (/^(-?\d{11,13}|0)$/.test(text)) return fromEpoch(Number(text));
  if (/^[12]\d{9}$/.test(text)) return fromEpoch(Number(text) * 1000);
  if (/^[2-6]\d{4}$/.test(text))
    return { date: SPREADSHEET_EPOCH + Number(text) * DAY, clock: null, offset: 0 };
  if (/^[2-6]\d{4}[.,]\d+$/.test(text))
    return fromEpoch(SPREADSHEET_EPOCH + Math.round((Number(text.replace(',', '.')) * DAY) / 1000) * 1000);
  for (const [spelling, read] of SPELLINGS) {
    const match = spelling.exec(text);
    if (!match) continue;
    const rest = text.slice(match[0].length).replace(/^(t|,? )/, '');
    const [zone = '', sign, hours = 0, minutes = 0] = OFFSET.exec(rest) ?? [];
    const time = rest.slice(0, rest.length - zone.length);
    const written = {
      ...read(match.slice(1), assumed),
      clock: time === '' ? null : parseClock(time),
      offset: (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE),
    };
    return Number.isNaN(written.date + (written.clock ?? 0)) ? null : written;
  }
  return null;
}
