import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { Action } from './Action';
import { COLUMN_WIDTH, usePalette } from './theme';
import { Txt } from './Txt';

interface ConfirmProps {
  question: string;
  detail?: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that cannot be undone. Mount it to show it. */
export function Confirm({ question, detail, confirmLabel, onConfirm, onCancel }: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  const { page } = usePalette();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      animationType="none"
      aria-label={question}
      onRequestClose={onCancel}
    >
      <ScrollView style={{ backgroundColor: page }} contentContainerStyle={styles.dialog}>
        <Txt size="row" role="heading">
          {question}
        </Txt>
        {detail && <Txt muted>{detail}</Txt>}
        <Action label={t('cancel')} onPress={onCancel} />
        <Action label={confirmLabel} onPress={onConfirm} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    padding: 28,
    gap: 20,
  },
});
