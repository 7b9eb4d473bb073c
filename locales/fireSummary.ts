import type { FireRisk } from '@/domain/fire/days';
import { levelRank } from '@/domain/fire/level';
import { afterPeak } from '@/domain/fire/outlook';
import { type FireTrends, levelBefore } from '@/domain/fire/trend';
import { HOUR, wallClock } from '@/domain/time';
import type { Units } from '@/domain/units';
import type { Weather } from '@/domain/weather';

import { dayRating, type FireRating, formatLevel, hourRating } from './hazards';
import { t } from './i18n';
import { formatHour, formatMoment, type TimeContext } from './times';
import { dotted, formatPercent, formatSpeed, spoken } from './values';

export interface FireSummary {
  /** What the level rests on: an alert, or the data that was scored. */
  basis: string | null;
  /** An alert in force today that reads lower than the modelled hours outside it. */
  lowerOfficial: string | null;
  when: string | null;
  lines: string[];
  caveats: string | null;
}

function labelled({ level, source, lowerBound }: FireRating): string {
  if (!level) return formatLevel(level);
  const label = spoken(t(`fire.source.${source}`), lowerBound && t('fire.windNotIncluded'));
  return t('home.fire.rating', { level: formatLevel(level), source: label });
}

function spanOf(
  { from, to }: { from: number; to: number },
  times: TimeContext,
): { from: string; to: string } {
  const hourOf = (time: number): string => {
    const { hour, minute } = wallClock(time, times.zone);
    return hour === 0 && minute === 0 ? t('home.fire.midnight') : formatHour(time, times);
  };
  return { from: hourOf(from), to: hourOf(to) };
}

function driversOf({ drivers: { minRh, maxWindMs, gusting, haines } }: FireRisk, units: Units): string {
  return dotted(
    minRh !== null && t('fire.humidity', { value: formatPercent(minRh) }),
    maxWindMs !== null && t(gusting ? 'fire.gusts' : 'fire.wind', { value: formatSpeed(maxWindMs, units) }),
    haines !== null && t('fire.haines', { value: haines }),
  );
}

function changeOf(risk: FireRisk, trends: FireTrends, times: TimeContext): string | null {
  const before = levelBefore(trends, risk);
  if (!before) return null;
  const direction = levelRank(risk.maxLevel) > levelRank(before.level) ? 'up' : 'down';
  return t(`home.fire.${direction}`, {
    level: formatLevel(before.level),
    time: formatMoment(before.at, times, formatHour),
  });
}

function basisOf({ today: { fire }, snapshot }: Weather): string | null {
  if (fire.source === 'official') return fire.official?.alert.event ?? null;
  if (fire.peak?.basis === 'station') return t('home.fire.basisStation');
  return snapshot && t(`home.fire.basis.${snapshot.provider}`);
}

export function summariseFire(
  weather: Weather,
  trends: FireTrends,
  units: Units,
  times: TimeContext,
): FireSummary {
  const risk = weather.today.fire;
  const { official, worst, partial } = risk;
  const tomorrow = weather.days[1]?.fire;
  const tomorrowsChange = tomorrow && changeOf(tomorrow, trends, times);
  const passed = afterPeak(
    risk,
    weather.hours.map((hour) => hour.fire),
  );
  const lastsAllDay = worst && worst.to - worst.from >= weather.today.hours.length * HOUR;
  // A Low day has no danger window.
  const hasWindow = worst && levelRank(risk.maxLevel) > 0;

  const lines = [
    passed && t('home.fire.now', { rating: labelled(hourRating(passed.now)) }),
    passed?.next &&
      t('home.fire.nextPeak', {
        time: formatMoment(passed.next.time, times, formatHour),
        rating: labelled(hourRating(passed.next)),
      }),
    driversOf(risk, units),
    changeOf(risk, trends, times),
    tomorrowsChange &&
      t('home.fire.tomorrowChanged', { rating: labelled(dayRating(tomorrow)), change: tomorrowsChange }),
  ];

  return {
    basis: basisOf(weather),
    lowerOfficial:
      official && risk.source === 'model'
        ? t('home.fire.officialLower', { event: official.alert.event, level: formatLevel(official.level) })
        : null,
    when: hasWindow
      ? t(
          lastsAllDay ? 'home.fire.allDay' : passed ? 'home.fire.worstWas' : 'home.fire.worst',
          spanOf(worst, times),
        )
      : null,
    lines: lines.filter((line): line is string => Boolean(line)),
    caveats:
      dotted(
        risk.windMissing &&
          t(
            weather.today.hours.some((hour) => hour.standIn)
              ? 'home.fire.gustsMissing'
              : 'fire.windNotIncluded',
          ),
        risk.estimated && t('home.fire.estimated'),
        partial && t('home.fire.partial', spanOf(partial, times)),
      ) || null,
  };
}
