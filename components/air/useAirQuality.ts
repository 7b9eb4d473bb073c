import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { AirQuality } from '@/domain/air';
import type { Weather } from '@/domain/weather';
import { formatTime } from '@/locales/times';
import { airQualityFor, onAirChange } from '@/stores/air';

import { useTimeContext } from '../kit/useWording';

/** The place's air quality, and who measured it. */
export function useAirQuality({ place, now }: Weather): { air: AirQuality | null; origin: string | null } {
  const { t } = useTranslation();
  const times = useTimeContext(place.zone);
  const air = useSyncExternalStore(onAirChange, () => airQualityFor(place, now));
  const origin =
    air?.stationBasis && t(`air.station.${air.stationBasis}`, { time: formatTime(air.time, times) });
  return { air, origin: origin ?? null };
}
