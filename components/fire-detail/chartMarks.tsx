import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { isLowerBound } from '@/domain/fire/hours';
import { FIRE_LEVELS, levelRank } from '@/domain/fire/level';
import { officialWindows } from '@/domain/fire/span';
import type { WeatherHour } from '@/domain/weather';
import { hourRating } from '@/locales/hazards';

import { KeyEntry, LineSwatch } from '../chart/ChartKey';
import { Note } from '../kit/Note';
import { Line } from '../kit/Section';
import { ratingColor, usePalette } from '../kit/theme';

interface MarksProps {
  hours: readonly WeatherHour[];
}

const share = (part: number, whole: number): DimensionValue => `${(100 * part) / whole}%`;

/** Shades each alert's hours, most strongly in the band of the level that it sets. */
export const OfficialShading = memo(function OfficialShading({ hours }: MarksProps): ReactNode {
  const palette = usePalette();
  return officialWindows(hours).map(({ start, length, level }) => {
    const backgroundColor = palette.level[level];
    const bands = FIRE_LEVELS.length;
    return (
      <View
        key={start}
        testID="official-window"
        style={[styles.window, { left: share(start, hours.length), width: share(length, hours.length) }]}
      >
        <View style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor }]} />
        <View
          style={[
            styles.band,
            { backgroundColor, bottom: share(levelRank(level), bands), height: share(1, bands) },
          ]}
        />
      </View>
    );
  });
});

/** The level that stands for each hour: the official one where there is one. */
export const LevelStrip = memo(function LevelStrip({ hours }: MarksProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.strip}>
      {hours.map(({ time, fire }) => (
        <View
          key={time}
          style={[
            styles.cell,
            { borderColor: palette.page },
            fire.level && { backgroundColor: ratingColor(hourRating(fire), palette) },
          ]}
        />
      ))}
    </View>
  );
});

export const FireChartKey = memo(function FireChartKey({ hours }: MarksProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const alerts = new Map(officialWindows(hours).map(({ alert, level }) => [level, alert.event]));
  return (
    <Line>
      <KeyEntry swatch={<LineSwatch />}>{t('fire.source.model')}</KeyEntry>
      {[...alerts].map(([level, event]) => (
        <KeyEntry
          key={level}
          swatch={<View style={[styles.swatch, { backgroundColor: palette.level[level] }]} />}
        >
          {t('fireDetail.officialKey', { event })}
        </KeyEntry>
      ))}
      {hours.some(({ fire }) => isLowerBound(fire)) && <Note>{t('fire.key.lowerBound')}</Note>}
    </Line>
  );
});

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, bottom: 0 },
  wash: { opacity: 0.12 },
  band: { position: 'absolute', left: 0, right: 0, opacity: 0.4 },
  swatch: { width: 14, height: 14, opacity: 0.5 },
  strip: { flexDirection: 'row', height: 8, marginTop: 4, marginBottom: 2 },
  cell: { flex: 1, borderRightWidth: 1 },
});
