import { FOSBERG_SIGNIFICANT, fosbergIndex } from '@/domain/fire/fosberg';
import type { FireHour } from '@/domain/fire/hours';
import { type FireNote, liftedByWind } from '@/domain/fire/notes';
import { compassPoint } from '@/domain/geo';
import { localDate, timeAt } from '@/domain/time';
import type { Weather, WeatherDay, WeatherHour } from '@/domain/weather';

import { formatDayHour } from './chartTimes';
import { formatLevel } from './hazards';
import { t } from './i18n';
import { formatDate, formatDay, formatHour, formatMoment, formatWeekday, type TimeContext } from './times';
import { dotted, formatPercent, spoken } from './values';

/** "Thu, Aug 13", or without a day "Next 48 hours". */
export const formatSpan = (day: WeatherDay | null, times: TimeContext): string =>
  day
    ? t('fireDetail.dayTitle', {
        day: formatDay(day.date, times),
        date: formatDate(timeAt(day.date, 12, times.zone), times),
      })
    : t('home.next48');

/** "Extreme, 8 points" */
export function formatModel({ model, windKnown }: FireHour): string {
  if (!model) return formatLevel(null);
  const reading = t('fireDetail.modelReading', { level: formatLevel(model.level), count: model.score });
  return dotted(reading, !windKnown && t('fire.windNotIncluded'));
}

/** The whole hour for a screen reader, with each level after who set it. */
export function describeFireHour(hour: FireHour, times: TimeContext): string {
  const { official } = hour;
  return spoken(
    formatDayHour(hour.time, times),
    official && spoken(t('fire.source.official'), formatLevel(official.level), official.alert.event),
    t('fire.source.model'),
    formatModel(hour),
  );
}

/** What the rows of points cannot say for themselves. */
export function scoreCaveats(hour: FireHour, { current }: Weather): string[] {
  if (!hour.model) return [t('fireDetail.unscored')];
  const air = liftedByWind(hour);
  return [
    !hour.windKnown && t('fireDetail.windMissing'),
    air && t(`fireDetail.windAlone.${air}`),
    hour.estimated.length > 0 && t('fireDetail.estimatedMeans'),
    current.stationBlended && t(`fireDetail.scoredFrom.${hour.basis}`),
  ].filter((line) => typeof line === 'string');
}

/** From the same values as the score, so that a sheltered station does not lower it either. */
export function formatFosberg(hour: WeatherHour, { snapshot }: Weather, times: TimeContext): string {
  const scored =
    hour.fire.basis === 'station' ? hour : snapshot?.hourly.find(({ time }) => time === hour.time);
  const index = scored ? fosbergIndex(scored) : null;
  const time = formatMoment(hour.time, times, formatHour);
  if (index === null) return t('fireDetail.fosbergUnknown', { time });
  return t('fireDetail.fosberg', { time, index: Math.round(index), limit: FOSBERG_SIGNIFICANT });
}

export function formatFireNote(note: FireNote, times: TimeContext): string {
  const moment = (time: number): string => formatMoment(time, times, formatHour);
  const direction = (degrees: number): string => t(`direction.${compassPoint(degrees)}`);
  switch (note.kind) {
    case 'poorRecovery':
      return t(note.estimated ? 'fireDetail.poorRecoveryEstimated' : 'fireDetail.poorRecovery', {
        night: formatWeekday(localDate(note.from, times.zone)),
        value: formatPercent(note.maxRh),
      });
    case 'windShift':
      return t('fireDetail.windShift', {
        time: moment(note.from),
        from: direction(note.fromDeg),
        to: direction(note.toDeg),
      });
    case 'dryThunder':
      return t('fireDetail.dryThunder', { from: moment(note.from), to: moment(note.to) });
  }
}
