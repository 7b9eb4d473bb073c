import { localDate } from '@/domain/time';

import { t } from './i18n';
import { formatDay, formatHour, type TimeContext } from './times';

/** "Today, 4 PM". A chart can cross midnight, so its hours always name their day. */
export const formatDayHour = (time: number, times: TimeContext): string =>
  t('charts.dayHour', { day: formatDay(localDate(time, times.zone), times), time: formatHour(time, times) });
