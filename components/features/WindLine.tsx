import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapFeature } from '@/domain/features';
import { windRelation } from '@/domain/features/fires';
import type { Location } from '@/domain/location';
import { formatHour, formatMoment } from '@/locales/times';
import { formatWind } from '@/locales/values';
import { useWeather } from '@/stores/weather';

import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext, useUnits } from '../kit/useWording';

const HOURS_AHEAD = 12;

interface WindLineProps {
  fire: MapFeature;
  bearingDeg: number;
  place: Location;
}

/** Whether the forecast wind at the place comes from the fire, now or soon. */
export function WindLine({ fire, bearingDeg, place }: WindLineProps): ReactNode {
  const { t } = useTranslation();
  const { level } = usePalette();
  const units = useUnits();
  const times = useTimeContext(place.zone);
  const weather = useWeather(place);
  // Made-up wind says nothing of a real fire, nor real wind of a made-up one.
  if (weather.sample !== (fire.origin === 'sample')) return null;

  const [present, ...later] = weather.stale ? [] : weather.hours.slice(0, HOURS_AHEAD + 1);
  const relation = present ? windRelation(present, bearingDeg) : 'unknown';
  const turning =
    relation !== 'fromFire' && later.find((hour) => windRelation(hour, bearingDeg) === 'fromFire');
  const sentences = [
    t(`records.wind.${relation}`, { place: place.name, wind: present ? formatWind(present, units) : '' }),
    turning
      ? t('records.wind.turns', { time: formatMoment(turning.time, times, formatHour) })
      : relation === 'notFromFire' && t('records.wind.mayTurn'),
  ];
  return (
    <Txt size="caption" color={relation === 'fromFire' ? level.Elevated : undefined}>
      {sentences.filter(Boolean).join(' ')}
    </Txt>
  );
}
