import type { Density } from '@/domain/features';
import { t } from '@/locales/i18n';

import { DARK, type Palette } from '../kit/theme';

// Shared by the marks on the map and their legends.

export const fireColors = ({ level, muted }: Palette): Record<'active' | 'prescribed' | 'out', string> => ({
  active: level.Critical,
  prescribed: level.Moderate,
  out: muted,
});

export const scarColor = (palette: Palette): string => (palette === DARK ? '#C9A27E' : '#7A5230');

export const SMOKE_OPACITY: Record<Density, number> = { Light: 0.12, Medium: 0.22, Heavy: 0.36 };

/** The US AQI's bands. */
export const aqiSteps = ({ level }: Palette): { from: number; color: string; label: string }[] =>
  (
    [
      [0, level.Low],
      [51, level.Moderate],
      [101, level.Elevated],
      [151, level.Critical],
      [201, level.Extreme],
    ] as const
  ).map(([from, color]) => ({ from, color, label: t('map.legend.andUp', { from }) }));
