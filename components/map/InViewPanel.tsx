import Close from '@material-design-icons/svg/filled/close.svg';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { onDismiss } from '@/device/panel';

import { FeatureList, type FeatureListProps } from '../features/FeatureList';
import { Header } from '../kit/Header';
import { IconButton } from '../kit/Icon';
import { usePalette } from '../kit/theme';

export function InViewPanel({ onClose, ...list }: FeatureListProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const focused = useIsFocused();
  useEffect(() => (focused ? onDismiss(onClose) : undefined), [focused, onClose]);
  return (
    <View style={[styles.panel, { borderColor: ink }]}>
      <Header
        title={t('map.inView')}
        right={<IconButton glyph={Close} size={24} label={t('close')} onPress={onClose} />}
      />
      <FeatureList {...list} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, borderTopWidth: 1 } });
