import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Metric, METRICS } from '@/domain/series';

import { Press } from '../kit/Press';
import { Txt } from '../kit/Txt';

export function MetricTabs({ chosen }: { chosen: Metric }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('charts.tabs')} style={styles.tabs}>
      {METRICS.map((metric) => (
        <Press
          key={metric}
          role="tab"
          aria-selected={metric === chosen}
          label={t(`measure.${metric}`)}
          onPress={() => router.setParams({ metric })}
          style={styles.tab}
        >
          <Txt size="caption" muted={metric !== chosen} style={metric === chosen && styles.chosen}>
            {t(`measure.${metric}`)}
          </Txt>
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8, marginVertical: -14 },
  tab: { alignItems: 'center', paddingHorizontal: 8 },
  chosen: { textDecorationLine: 'underline' },
});
