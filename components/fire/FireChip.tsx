import Higher from '@material-design-icons/svg/filled/arrow_upward.svg';
import Flag from '@material-design-icons/svg/filled/flag.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FireLevel } from '@/domain/fire/level';
import { type FireRating, formatLevel } from '@/locales/hazards';

import { Icon } from '../kit/Icon';
import { ratingColor, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { LevelMeter } from './LevelMeter';

interface FireChipProps {
  rating: FireRating;
  modelHigher?: FireLevel | null;
  centered?: boolean;
}

/** A level in a list. The list must end with a `ChipKey`, which says that unflagged levels are modelled. */
export function FireChip({ rating, modelHigher, centered }: FireChipProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.chip, centered && styles.centered]}>
      <View style={styles.words}>
        {rating.source === 'official' && <Icon glyph={Flag} size={14} />}
        <Txt size="fine" color={ratingColor(rating, palette)}>
          {formatLevel(rating.level)}
        </Txt>
        {modelHigher && <Icon glyph={Higher} size={14} color={palette.level[modelHigher]} />}
      </View>
      <LevelMeter rating={rating} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'flex-end', gap: 2 },
  centered: { alignItems: 'center' },
  words: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
