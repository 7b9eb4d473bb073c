import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePalette } from './theme';
import { Txt } from './Txt';

/** A full-width line in reversed colours, for what must not be missed. */
export function Band({ children }: { children: string }): ReactNode {
  const { ink, page } = usePalette();
  return (
    <Txt size="fine" centered color={page} style={[styles.band, { backgroundColor: ink }]}>
      {children}
    </Txt>
  );
}

export function SampleBand(): ReactNode {
  const { t } = useTranslation();
  return <Band>{t('sampleBand')}</Band>;
}

const styles = StyleSheet.create({
  band: { paddingVertical: 5, paddingHorizontal: 16 },
});
