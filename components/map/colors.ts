import { AQI_BAND_STARTS } from '@/domain/air';
import type { Density } from '@/domain/features';
import { t } from '@/locales/i18n';

import { aqiColor } from '../air/AqiReading';
import { DARK, type Palette } from '../kit/theme';

// Shared by the marks on the map and their legends.

export const fireColors = ({ level, muted }: Palette): Record<'active' | 'prescribed' | 'out', string> => ({
  active: level.Critical,
  prescribed: level.Moderate,
  out: muted,
});

export const scarColor = (palette: Palette): string => (palette === DARK ? '#C9A27E' : '#7A5230');

export const SMOKE_OPACITY: Record<Density, number> = { Light: 0.12, Medium: 0.22, Heavy: 0.36 };

/** The two worst bands share a colour, so the legend leaves out the last. */
export const aqiSteps = (palette: Palette): { from: number; color: string; label: string }[] =>
  AQI_BAND_STARTS.slice(0, -1).map((from) => ({
    from,
    color: aqiColor(from, palette),
    label: t('map.legend.andUp', { from }),
  }));
