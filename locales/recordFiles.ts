import type { Reading, SkipReason } from '@/sources/records/read';

import { t } from './i18n';
import { formatNumber } from './values';

export const formatRecordCount = (count: number): string =>
  t('records.files.count', { count, total: formatNumber(count) });

/** What was left out of a file, and why: one sentence a cause. */
export function formatOmissions({ skipped, unread, partial }: Omit<Reading, 'features'>): string[] {
  const skips = Object.entries(skipped).map(([reason, { count, firstRow }]) =>
    t('records.files.skipped', {
      count,
      total: formatNumber(count),
      row: firstRow,
      reason: t(`records.skipped.${reason as SkipReason}`),
    }),
  );
  const values =
    unread.first &&
    t('records.files.unread', { count: unread.count, total: formatNumber(unread.count), ...unread.first });
  return [...(partial ? [t('records.files.partial')] : []), ...skips, ...(values ? [values] : [])];
}
