import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIRE_LEVELS, POINTS_PER_LEVEL } from '@/domain/fire/level';
import { formatLevel } from '@/locales/hazards';

import { LevelMeter } from '../fire/LevelMeter';
import { Note } from '../kit/Note';
import { Line, Section } from '../kit/Section';
import { Txt } from '../kit/Txt';

export function LevelLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('fireDetail.levels')} style={styles.legend} testID="legend">
      {FIRE_LEVELS.map((level, rank) => {
        const from = rank * POINTS_PER_LEVEL;
        const range = level === 'Extreme' ? 'rangeOpen' : 'range';
        return (
          <View key={level} accessible>
            <Line>
              <LevelMeter rating={{ level }} />
              <Txt style={styles.name}>{formatLevel(level)}</Txt>
              <Note>{t(`fireDetail.${range}`, { from, to: from + POINTS_PER_LEVEL - 1 })}</Note>
            </Line>
            <Note>{t(`fireDetail.meaning.${level}`)}</Note>
          </View>
        );
      })}
      <Txt size="fine">{t('fireDetail.ownScale')}</Txt>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 10 },
  name: { flexGrow: 1 },
});
