import type { ReactNode } from 'react';

import { aqiCategory } from '@/domain/air';
import { t } from '@/locales/i18n';
import { spoken } from '@/locales/values';

import { type Palette, type TextSize, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';

export const aqiColor = (aqi: number, { level }: Palette): string =>
  ({
    good: level.Low,
    moderate: level.Moderate,
    sensitive: level.Elevated,
    unhealthy: level.Critical,
    veryUnhealthy: level.Extreme,
    hazardous: level.Extreme,
  })[aqiCategory(aqi)];

const formatCategory = (aqi: number): string => t(`air.category.${aqiCategory(aqi)}`);

export const describeAqi = (aqi: number): string => spoken(t('air.aqi', { value: aqi }), formatCategory(aqi));

/** The number, and its category in colour. */
export function AqiReading({ aqi, size }: { aqi: number; size: TextSize }): ReactNode {
  const palette = usePalette();
  return (
    <Txt size={size}>
      {aqi}{' '}
      <Txt size={size} color={aqiColor(aqi, palette)}>
        {formatCategory(aqi)}
      </Txt>
    </Txt>
  );
}
