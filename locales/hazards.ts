import type { Alert } from '@/domain/alerts';
import type { FireRisk } from '@/domain/fire/days';
import { type FireHour, isLowerBound } from '@/domain/fire/hours';
import type { FireLevel, FireSource } from '@/domain/fire/level';

import { t } from './i18n';
import { formatHour, formatMoment, type TimeContext } from './times';
import { spoken } from './values';

/** A level as it may be shown: never without who set it. */
export interface FireRating {
  level: FireLevel | null;
  source: FireSource;
  /** Wind is unknown, so the level may be higher. Shown grey. */
  lowerBound: boolean;
}

export const hourRating = (hour: FireHour): FireRating => ({
  level: hour.level,
  source: hour.source,
  lowerBound: isLowerBound(hour),
});

export const dayRating = (risk: FireRisk): FireRating => ({
  level: risk.maxLevel,
  source: risk.source,
  lowerBound: risk.source === 'model' && risk.windMissing,
});

export const formatLevel = (level: FireLevel | null): string =>
  level ? t(`fire.level.${level}`) : t('fire.noData');

/** "Critical, Official" or "Low, Modelled estimate, Wind not included". */
export const describeRating = ({ level, source, lowerBound }: FireRating): string =>
  spoken(formatLevel(level), level && t(`fire.source.${source}`), lowerBound && t('fire.windNotIncluded'));

/** "From 11 AM" until the hazard starts, then "Until Thu 6 PM". */
export function formatAlertTiming({ effective, expires }: Alert, context: TimeContext): string {
  if (effective > context.now)
    return t('alerts.from', { time: formatMoment(effective, context, formatHour) });
  if (expires === null) return t('alerts.untilFurtherNotice');
  return t('alerts.until', { time: formatMoment(expires, context, formatHour) });
}
