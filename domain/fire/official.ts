import { type Alert, hazardEnd } from '../alerts';
import { HOUR } from '../time';
import { type FireLevel, levelRank } from './level';

export interface OfficialLevel {
  level: FireLevel;
  alert: Alert;
}

const EXTREMELY_CRITICAL = /extremely\s+critical/i;
// Only the summary counts: a description can be shared with other zones, or say that this has ended.
const PARTICULARLY_DANGEROUS = /particularly\s+dangerous\s+situation/i;

export function officialLevel(alert: Alert): FireLevel | null {
  if (alert.source !== 'US') return null;
  if (/fire weather watch/i.test(alert.event)) return 'Elevated';
  if (!/red flag warning/i.test(alert.event)) return null;
  const { event, headline, summary, description } = alert;
  const extreme =
    [event, headline, summary, description].some((text) => EXTREMELY_CRITICAL.test(text ?? '')) ||
    PARTICULARLY_DANGEROUS.test(summary ?? '');
  return extreme ? 'Extreme' : 'Critical';
}

/** The alerts that set a fire level, highest first. */
export function officialLevels(alerts: readonly Alert[]): OfficialLevel[] {
  return alerts
    .flatMap((alert) => {
      const level = officialLevel(alert);
      return level ? [{ level, alert }] : [];
    })
    .sort((a, b) => levelRank(b.level) - levelRank(a.level) || hazardEnd(b.alert) - hazardEnd(a.alert));
}

export const officialForHour = (highestFirst: readonly OfficialLevel[], time: number): OfficialLevel | null =>
  highestFirst.find(({ alert }) => alert.effective < time + HOUR && hazardEnd(alert) > time) ?? null;
