import Higher from '@material-design-icons/svg/filled/arrow_upward.svg';
import Flag from '@material-design-icons/svg/filled/flag.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FireRating } from '@/locales/hazards';

import { type Glyph, Icon } from '../kit/Icon';
import { Note } from '../kit/Note';
import { Line } from '../kit/Section';

const Mark = ({ glyph, meaning }: { glyph: Glyph; meaning: string }): ReactNode => (
  <View style={styles.mark}>
    <Icon glyph={glyph} size={14} />
    <Note style={styles.meaning}>{meaning}</Note>
  </View>
);

/** The caption under a list of `FireChip`s. */
export function ChipKey({
  ratings,
  modelHigher,
}: {
  ratings: readonly FireRating[];
  modelHigher?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const official = ratings.some((rating) => rating.source === 'official');
  return (
    <Line style={styles.key}>
      {official && <Mark glyph={Flag} meaning={t('fire.key.official')} />}
      {modelHigher && <Mark glyph={Higher} meaning={t('fire.key.modelHigher')} />}
      <Note style={styles.meaning}>{t(official ? 'fire.key.othersModelled' : 'fire.key.allModelled')}</Note>
      {ratings.some((rating) => rating.lowerBound) && (
        <Note style={styles.meaning}>{t('fire.key.lowerBound')}</Note>
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  key: { rowGap: 0, columnGap: 5 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2, flexShrink: 1 },
  meaning: { flexShrink: 1 },
});
