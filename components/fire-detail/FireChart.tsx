import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRE_LEVELS, POINTS_PER_LEVEL } from '@/domain/fire/level';
import type { FireSpan } from '@/domain/fire/span';
import type { WeatherHour } from '@/domain/weather';
import { describeFireHour, formatSpan } from '@/locales/fireHour';
import { formatLevel } from '@/locales/hazards';
import type { TimeContext } from '@/locales/times';

import { HourChart } from '../chart/HourChart';
import type { Plotted } from '../chart/Lines';
import { type Palette, usePalette } from '../kit/theme';
import { FireChartKey, LevelStrip, OfficialShading } from './chartMarks';

/** The top band is "8 or more", so a higher score is drawn inside it. */
const HIGHEST_DRAWN = FIRE_LEVELS.length * POINTS_PER_LEVEL - 1;

const plotScores = (hours: readonly WeatherHour[], palette: Palette): Plotted => ({
  values: hours.map(({ fire: { model } }) => model && Math.min(model.score, HIGHEST_DRAWN)),
  axis: {
    first: (POINTS_PER_LEVEL - 1) / 2,
    step: POINTS_PER_LEVEL,
    rows: FIRE_LEVELS.map((level) => ({ label: formatLevel(level), color: palette.level[level] })),
    banded: true,
  },
});

interface FireChartProps {
  span: FireSpan;
  hour: WeatherHour;
  times: TimeContext;
  onSelect(time: number): void;
}

/** The model's score as a line over the level bands, with the official windows behind it. */
export function FireChart({ span: { day, hours }, hour, times, onSelect }: FireChartProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const starts = useMemo(() => hours.map(({ time }) => time), [hours]);
  const plotted = useMemo(() => plotScores(hours, palette), [hours, palette]);
  return (
    <>
      <HourChart
        label={t('fireDetail.chartLabel', { span: formatSpan(day, times) })}
        reading={describeFireHour(hour.fire, times)}
        hours={starts}
        plotted={plotted}
        times={times}
        selected={hours.indexOf(hour)}
        onSelect={onSelect}
        height={150}
        backdrop={<OfficialShading hours={hours} />}
        strip={<LevelStrip hours={hours} />}
      />
      <FireChartKey hours={hours} />
    </>
  );
}
