import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatOmissions, formatRecordCount } from '@/locales/recordFiles';
import type { Opening } from '@/stores/records';

import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';

export function OpeningStatus({ opening }: { opening: Opening }): ReactNode {
  const { t } = useTranslation();
  const { ink, faint, level } = usePalette();
  if (opening.step === 'idle') return null;
  const { name } = opening;

  if (opening.step === 'reading') {
    const percent = Math.round(opening.fraction * 100);
    const label = t('records.files.reading', { name });
    return (
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.lines}
      >
        <Txt size="caption">{label}</Txt>
        <View style={{ backgroundColor: faint }}>
          <View style={[styles.bar, { backgroundColor: ink, width: `${percent}%` }]} />
        </View>
      </View>
    );
  }

  const refused = opening.step === 'refused';
  const lines = refused
    ? [opening.cause, t('records.files.unchanged')]
    : [
        ...opening.files.map(({ kind, count }) =>
          t('records.files.read', { records: formatRecordCount(count), layer: t(`records.layer.${kind}`) }),
        ),
        ...opening.replaced.map((earlier) => t('records.files.replaced', { name: earlier })),
        ...formatOmissions(opening.omissions),
      ];
  return (
    <View key={opening.step} accessible testID="opening-outcome" style={styles.lines}>
      <Txt role="alert" color={refused ? level.Critical : ink}>
        {t(`records.files.${opening.step}`, { name })}
      </Txt>
      {lines.map((line, index) => (
        <Txt key={index} size="caption">
          {line}
        </Txt>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  bar: { height: 3 },
});
