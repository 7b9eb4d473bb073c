import { ratingColor, type Palette, severityColor } from '@/domain/palette';
import type { AlertCheck } from '@/domain/alertCheck';
import { eventsToName } from '@/domain/alerts';
import { FIRE_LEVELS, levelRank } from '@/domain/fire/level';
import type { GlanceEntry, GlanceWeather } from '@/domain/glance';
import { isCheckOld } from '@/domain/glanceMoments';
import type { Settings } from '@/domain/settings';
import type { Weather } from '@/domain/weather';
import { dayRating, type FireRating, formatAlertTiming, formatLevel, hourRating } from '@/locales/hazards';
import { t } from '@/locales/i18n';
import { formatHour, formatMoment, type TimeContext } from '@/locales/times';
import { dotted, formatCondition, formatTemp, spoken } from '@/locales/values';

const STRIP_HOURS = 4;
/** Every entry repeats the headline, and the whole snapshot must fit in one message to the watch. */
const HEADLINE_LENGTH = 160;

export interface EntryContext {
  settings: Settings;
  palette: Palette;
  alertCheck: AlertCheck | null;
  /** How the last check for alerts ended, if not well. */
  alertProblem: 'failed' | 'noCoverage' | null;
}

/** An old estimate may be too low by now, so it is grey like any other lower bound. */
const colorOf = (rating: FireRating, { stale }: Weather, palette: Palette): string =>
  stale && rating.source === 'model' ? palette.muted : ratingColor(rating, palette);

const levelOf = ({ level, lowerBound }: FireRating): string =>
  lowerBound ? t('glance.atLeast', { level: formatLevel(level) }) : formatLevel(level);

function fireOf(weather: Weather, palette: Palette): GlanceWeather['fire'] {
  const rating = dayRating(weather.today.fire);
  const { modelHigher, partial } = weather.today.fire;
  const color = colorOf(rating, weather, palette);
  return {
    label: rating.level ? t('glance.fire', { level: levelOf(rating) }) : t('glance.fireUnknown'),
    source: dotted(
      rating.level && t(`fire.source.${rating.source}`),
      rating.lowerBound && t('fire.windNotIncluded'),
      // An official level does not depend on which hours the forecast covers.
      partial && rating.source === 'model' && t('glance.partOfDay'),
      modelHigher && t('glance.modelHigher', { level: formatLevel(modelHigher) }),
    ),
    color,
    meter: FIRE_LEVELS.map((_, step) => (step <= levelRank(rating.level) ? color : palette.faint)),
  };
}

function hoursOf(weather: Weather, context: EntryContext, times: TimeContext): GlanceWeather['hours'] {
  if (!weather.snapshot) return [];
  return weather.hours.slice(1, 1 + STRIP_HOURS).map((hour) => {
    const rating = hourRating(hour.fire);
    return {
      label: formatHour(hour.time, times),
      temperature: formatTemp(hour.tempC, context.settings),
      level: levelOf(rating),
      source: rating.level ? t(`glance.hourSource.${rating.source}`) : '',
      color: colorOf(rating, weather, context.palette),
    };
  });
}

const truncated = (text: string | null): string | null =>
  text && text.length > HEADLINE_LENGTH
    ? t('glance.cut', { text: [...text].slice(0, HEADLINE_LENGTH).join('') })
    : text;

function alertOf({ alerts }: Weather, palette: Palette, times: TimeContext): GlanceWeather['alert'] {
  const [top] = alerts;
  if (!top) return null;
  const named = [top.event, ...eventsToName(alerts)];
  const [events, more] = [spoken(...named), alerts.length - named.length];
  return {
    title: more > 0 ? t('glance.moreAlerts', { events, more }) : events,
    timing: formatAlertTiming(top, times),
    headline: truncated(top.headline ?? top.summary),
    color: severityColor(top.severity, palette),
  };
}

/** Only a recent, complete check may say "No alerts". */
function alertStatusOf({ alerts }: Weather, context: EntryContext, times: TimeContext): string | null {
  const { alertCheck, alertProblem } = context;
  const checkedAt = alertCheck?.checkedAt;
  if (alertProblem === 'noCoverage' && !checkedAt) return t('alerts.notAvailable');
  if (alertProblem) return t('glance.couldNotCheck');
  if (!checkedAt) return alerts.length > 0 ? null : t('glance.notChecked');
  if (isCheckOld(alertCheck, times.now)) return t('glance.checkOld');
  return alerts.length > 0 ? null : t('alerts.none', { time: formatMoment(checkedAt, times) });
}

function ageOf({ snapshot, stale }: Weather, times: TimeContext): string {
  if (!snapshot) return t('glance.noForecast');
  const time = formatMoment(snapshot.fetchedAt, times);
  return stale ? dotted(t('glance.outOfDate'), time) : t('glance.updated', { time });
}

export function weatherEntry(weather: Weather, context: EntryContext): GlanceEntry {
  const { place, current, now } = weather;
  const times = { zone: place.zone, clock: context.settings.clock, now };
  const status = dotted(weather.sample && t('sample'), ageOf(weather, times));
  const shown: GlanceWeather = {
    temperature: formatTemp(current.tempC, context.settings),
    condition: dotted(formatCondition(current), current.stationBlended && t('home.station')),
    stale: weather.stale,
    fire: fireOf(weather, context.palette),
    hours: hoursOf(weather, context, times),
    alert: alertOf(weather, context.palette, times),
    alertStatus: alertStatusOf(weather, context, times),
  };
  const { temperature, condition, fire, alert, alertStatus } = shown;
  return {
    time: now,
    title: place.name,
    status,
    weather: shown,
    spoken: spoken(
      place.name,
      status,
      alert && spoken(alert.title, alert.timing),
      current.tempC !== null && temperature,
      condition,
      fire.label,
      fire.source,
      alertStatus,
    ),
  };
}

export const messageEntry = (time: number, title: string, status: string): GlanceEntry => ({
  time,
  title,
  status,
  weather: null,
  spoken: spoken(title, status),
});
