import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIRE_LEVELS, levelRank } from '@/domain/fire/level';
import type { FireRating } from '@/locales/hazards';

import { ratingColor, usePalette } from '../kit/theme';

type Rated = Pick<FireRating, 'level'> & Partial<FireRating>;

export function LevelMeter({ rating, large }: { rating: Rated; large?: boolean }): ReactNode {
  const palette = usePalette();
  const color = ratingColor(rating, palette);
  return (
    <View style={styles.meter}>
      {FIRE_LEVELS.map((level, step) => (
        <View
          key={level}
          style={[
            large ? styles.largeStep : styles.step,
            { backgroundColor: step <= levelRank(rating.level) ? color : palette.faint },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 2 },
  step: { width: 10, height: 4 },
  largeStep: { width: 21, height: 8 },
});
