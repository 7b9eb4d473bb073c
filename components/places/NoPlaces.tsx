import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { addSamplePlaces } from '@/stores/places';

import { Action } from '../kit/Action';
import { Note } from '../kit/Note';
import { SECTION_GAP } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { openSection } from '../shell/SectionNav';
import { PositionPrompt } from './PositionPrompt';
import { useColumn } from './useColumn';

function trySamples(): void {
  addSamplePlaces();
  openSection('/');
}

export function NoPlaces(): ReactNode {
  const { t } = useTranslation();
  const column = useColumn();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
      <Txt muted>{t('places.empty')}</Txt>
      <PositionPrompt />
      <View>
        <Action label={t('trySamples')} onPress={trySamples} />
        <Note>{t('places.samplesNote')}</Note>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 16, paddingBottom: SECTION_GAP, gap: 20 },
});
