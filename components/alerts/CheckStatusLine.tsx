import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Weather } from '@/domain/weather';
import { spoken } from '@/locales/values';
import { alertChecks } from '@/stores/alerts';

import { Note } from '../kit/Note';
import { Press } from '../kit/Press';
import { Txt } from '../kit/Txt';
import { useCheckStatus } from './useCheckStatus';

/** Says nothing only when there are alerts and they are up to date. */
export function CheckStatusLine({ weather: { place, alerts } }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { state, words, busy } = useCheckStatus(place);
  if (state === 'checked' && alerts.length > 0) return null;

  const status = (
    <Txt size="caption" centered>
      {words}
    </Txt>
  );
  if (state !== 'failed') {
    return (
      <View style={styles.line} testID="alert-status">
        {status}
        {state === 'checked' && <Note centered>{t('alerts.noAllClear')}</Note>}
      </View>
    );
  }
  const action = t(busy ? 'alerts.checking' : 'retry');
  return (
    <Press
      testID="alert-status"
      label={spoken(words, action)}
      onPress={() => alertChecks.refresh(place.id, 'user')}
      style={styles.line}
    >
      {status}
      <Txt size="caption" centered style={styles.underlined}>
        {action}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 24, paddingTop: 8 },
  underlined: { textDecorationLine: 'underline' },
});
