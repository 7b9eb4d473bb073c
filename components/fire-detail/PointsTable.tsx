import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FireHour } from '@/domain/fire/hours';
import type { Weather } from '@/domain/weather';
import { scoreCaveats } from '@/locales/fireHour';
import { formatPoints, pointsRows } from '@/locales/firePoints';
import { formatLevel } from '@/locales/hazards';

import { Note } from '../kit/Note';
import { Line, Section } from '../kit/Section';
import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useUnits } from '../kit/useWording';

/** The hour's inputs and their points, as a sum. */
export function PointsTable({ weather, hour }: { weather: Weather; hour: FireHour }): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const units = useUnits();
  const { model } = hour;
  return (
    <Section
      title={model ? t('fireDetail.why', { level: formatLevel(model.level) }) : t('fireDetail.whyNone')}
      testID="points"
    >
      {pointsRows(hour, units).map(({ name, reason, points }, index) => (
        <View key={index} accessible style={styles.row} testID="driver">
          <Line style={styles.words}>
            <Txt size="header" muted={points === null} style={styles.shrinks}>
              {name}
            </Txt>
            <Note style={styles.shrinks}>{reason}</Note>
          </Line>
          <Txt size="header" muted={!points} testID="driver-points">
            {formatPoints(points)}
          </Txt>
        </View>
      ))}
      {model && (
        <View accessible style={[styles.row, styles.sum, { borderColor: ink }]}>
          <Txt size="header" style={styles.words}>
            {t('fireDetail.score')}
          </Txt>
          <Txt size="header" testID="score">
            {model.score}
          </Txt>
        </View>
      )}
      {scoreCaveats(hour, weather).map((caveat) => (
        <Txt key={caveat} size="caption">
          {caveat}
        </Txt>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  words: { flex: 1, alignItems: 'baseline', rowGap: 0 },
  shrinks: { flexShrink: 1 },
  sum: { borderTopWidth: 1, paddingTop: 6 },
});
