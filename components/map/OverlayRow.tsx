import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Overlay } from '@/domain/mapLayers';
import { spoken } from '@/locales/values';

import { Retry } from '../kit/Action';
import { Note } from '../kit/Note';
import { Line } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { Toggle } from '../kit/Toggle';

interface OverlayRowProps {
  overlay: Overlay;
  on: boolean;
  sample: boolean;
  failed: boolean;
  status: string;
  onChange(on: boolean): void;
  onRetry(): void;
  /** Its legend, shown while it is on. */
  children: ReactNode;
}

export function OverlayRow({
  overlay,
  on,
  sample,
  failed,
  status,
  onChange,
  onRetry,
  children,
}: OverlayRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID={`layer-${overlay}`}>
      <Toggle
        label={t(`map.layer.${overlay}`)}
        on={on}
        muted={failed}
        onChange={onChange}
        hint={spoken(sample && t('sample'))}
      />
      <View style={styles.details}>
        <Line>
          {sample && <Tag>{t('sample')}</Tag>}
          {status !== '' && <Note style={styles.status}>{status}</Note>}
        </Line>
        {on && children}
        {failed && <Retry onPress={onRetry} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lines up with the switch's words.
  details: { paddingLeft: 43, gap: 4 },
  status: { flexShrink: 1 },
});
