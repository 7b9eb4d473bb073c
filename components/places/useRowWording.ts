import { useTranslation } from 'react-i18next';

import { eventsToName } from '@/domain/alerts';
import { placeOrFirst } from '@/domain/location';
import type { Weather } from '@/domain/weather';
import { dayRating, describeRating, formatLevel } from '@/locales/hazards';
import { formatAge } from '@/locales/times';
import { dotted, formatTemp, spoken } from '@/locales/values';
import { forecasts } from '@/stores/forecasts';
import { allPlaces } from '@/stores/places';
import { useSettings } from '@/stores/settings';

import { useCheckStatus } from '../alerts/useCheckStatus';
import { useUnits } from '../kit/useWording';

interface RowWording {
  /** It is the place on Home. */
  selected: boolean;
  alertLine: string | null;
  tags: string[];
  /** What is old or missing, so that a quiet row is never taken for an all-clear. */
  note: string;
  /** The whole row, for a screen reader. */
  label: string;
}

export function useRowWording(weather: Weather): RowWording {
  const { t } = useTranslation();
  const units = useUnits();
  const { place, snapshot, current, today, alerts, stale, now } = weather;
  const selected = useSettings(({ selectedId }) => placeOrFirst(allPlaces(), selectedId)?.id === place.id);
  const { problem } = forecasts.use(place.id);
  const check = useCheckStatus(place).state;

  const named = alerts[0] ? [alerts[0].event, ...eventsToName(alerts)] : [];
  const unnamed = alerts.length - named.length;
  const alertLine = dotted(...named, unnamed > 0 && t('alerts.more', { count: unnamed })) || null;
  const tags = [weather.sample && t('sample'), stale && t('home.stale')].filter((tag) => tag !== false);
  const notes = [
    snapshot && (stale || problem) && t('home.lastUpdated', { time: formatAge(snapshot.fetchedAt, now) }),
    !snapshot && problem && t(problem === 'failed' ? 'places.row.forecastUnavailable' : 'noLiveSource'),
    today.fire.partial && t('places.row.partDay'),
    check !== 'checked' && t(`places.row.alerts.${check}`),
  ];
  const { modelHigher } = today.fire;
  const label = spoken(
    place.isCurrent && t('places.position.mine'),
    place.name,
    alertLine,
    current.tempC !== null && formatTemp(current.tempC, units),
    t('places.row.fireToday'),
    describeRating(dayRating(today.fire)),
    modelHigher && `${t('fire.modelHigher')} ${formatLevel(modelHigher)}`,
    ...tags,
    ...notes,
    selected && t('places.row.shown'),
  );
  return { selected, alertLine, tags, note: dotted(...notes), label };
}
