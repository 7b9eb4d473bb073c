import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Action } from '../kit/Action';
import { usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useColumn } from './useColumn';

/** Has no timer: it stays until the user leaves the screen. */
export function UndoBar({ name, onUndo }: { name: string; onUndo(): void }): ReactNode {
  const { t } = useTranslation();
  const { ink, page } = usePalette();
  const column = useColumn();
  const words = t('places.edit.deleted', { name });
  useEffect(() => AccessibilityInfo.announceForAccessibility(words), [words]);
  return (
    <View style={{ backgroundColor: ink }}>
      <View style={[column, styles.bar]}>
        <Txt size="caption" role="alert" color={page} style={styles.words}>
          {words}
        </Txt>
        <Action size="body" color={page} label={t('places.edit.undo')} onPress={onUndo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1 },
});
