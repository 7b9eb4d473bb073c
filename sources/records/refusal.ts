import type { en } from '@/locales/en';
import { t } from '@/locales/i18n';
import { formatNumber } from '@/locales/values';

const MAX_MEGABYTES = 50;
export const MAX_RECORDS = 250_000;

type Reason = keyof typeof en.records.refusal;

/** Why a file cannot be opened, in words for the user. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, details: Record<string, string | number> = {}) {
    super(
      t(`records.refusal.${reason}`, {
        megabytes: MAX_MEGABYTES,
        records: formatNumber(MAX_RECORDS),
        ...details,
      }),
    );
    this.reason = reason;
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 2 ** 20) throw new Refusal('tooLarge');
}

/** Text from the file, as one short line. */
export function excerpt(value: unknown, length = 60): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  const line = text.replace(/[\s\u0000-\u001f\u202a-\u202e\u2066-\u2069]+/g, ' ').trim();
  return line.length > length ? `${line.slice(0, length)}…` : line;
}
