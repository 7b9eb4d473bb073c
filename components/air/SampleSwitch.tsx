import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AirQuality } from '@/domain/air';
import type { Location } from '@/domain/location';
import { showSampleAir } from '@/stores/air';

import { Action } from '../kit/Action';

/** Offered for a real place while no station gives it an AQI. */
export function SampleSwitch({ place, air }: { place: Location; air: AirQuality | null }): ReactNode {
  const { t } = useTranslation();
  if (place.sample || air?.stationBasis) return null;
  return (
    <Action
      size="body"
      label={t(air ? 'hideSample' : 'showSample')}
      onPress={() => showSampleAir(place.id, !air)}
    />
  );
}
