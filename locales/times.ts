import type { Settings } from '@/domain/settings';
import { addDays, DAY, HOUR, localDate, MINUTE, wallClock } from '@/domain/time';

import { t } from './i18n';

/** How to word a time: in the place's zone, on the user's clock, relative to the present. */
export interface TimeContext {
  zone: string;
  clock: Settings['clock'];
  now: number;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function clockTime(time: number, { zone, clock }: TimeContext, bareHour: boolean): string {
  const { hour, minute } = wallClock(time, zone);
  if (clock === 'h24') return `${twoDigits(hour)}:${twoDigits(minute)}`;
  const minutes = bareHour && minute === 0 ? '' : `:${twoDigits(minute)}`;
  return t(hour < 12 ? 'time.am' : 'time.pm', { time: `${hour % 12 || 12}${minutes}` });
}

/** "4:00 PM" */
export const formatTime = (time: number, context: TimeContext): string => clockTime(time, context, false);

/** "4 PM", with minutes only where there are some. */
export const formatHour = (time: number, context: TimeContext): string => clockTime(time, context, true);

export const formatWeekday = (date: string): string =>
  t('time.weekdays', { returnObjects: true })[new Date(date).getUTCDay()] ?? '';

/** "Today" or "Thu". */
export const formatDay = (date: string, { zone, now }: TimeContext): string =>
  date === localDate(now, zone) ? t('time.today') : formatWeekday(date);

/** "Aug 12", with the year when it is not this one. */
export function formatDate(time: number, { zone, now }: TimeContext): string {
  const { year, month, day } = wallClock(time, zone);
  const parts = { year, day, month: t('time.months', { returnObjects: true })[month] };
  return t(year === wallClock(now, zone).year ? 'time.monthDay' : 'time.monthDayYear', parts);
}

/** The time alone today; with the weekday within five days; otherwise with the date. */
export function formatMoment(time: number, context: TimeContext, format = formatTime): string {
  const today = localDate(context.now, context.zone);
  const date = localDate(time, context.zone);
  if (date === today) return format(time, context);
  const near = date >= addDays(today, -5) && date <= addDays(today, 5);
  return t('time.dayAndTime', {
    day: near ? formatWeekday(date) : formatDate(time, context),
    time: format(time, context),
  });
}

/** "2 h ago" */
export function formatAge(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE) return t('time.justNow');
  if (age < HOUR) return t('time.minutesAgo', { count: Math.floor(age / MINUTE) });
  return age < 2 * DAY
    ? t('time.hoursAgo', { count: Math.floor(age / HOUR) })
    : t('time.daysAgo', { count: Math.floor(age / DAY) });
}
