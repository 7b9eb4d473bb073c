import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Measure } from '@/domain/forecast';
import type { Weather } from '@/domain/weather';
import {
  dotted,
  formatDistance,
  formatIndex,
  formatPercent,
  formatPressure,
  formatSpeed,
  formatTemp,
  formatWind,
} from '@/locales/values';

import { Fact } from '../kit/Fact';
import { Section } from '../kit/Section';
import { useUnits } from '../kit/useWording';

export function DetailTiles({ weather: { current, hours } }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();

  // The line under the temperature names its source; a tile speaks up only where it differs or is an estimate.
  const originOf = (measure: Measure): string | null => {
    const origin = current.origins[measure];
    return origin && (origin !== current.origins.tempC || origin === 'estimated')
      ? t(`home.origin.${origin}`)
      : null;
  };
  const gusts = current.gustMs !== null && t('fire.gusts', { value: formatSpeed(current.gustMs, units) });

  const tiles = [
    ['humidity', formatPercent(current.rh), originOf('rh')],
    ['wind', formatWind(current, units), dotted(gusts, originOf('windMs'))],
    ['pressure', formatPressure(current.pressureHpa, units), originOf('pressureHpa')],
    ['uv', formatIndex(current.uv), originOf('uv')],
    ['visibility', formatDistance(current.visKm, units), originOf('visKm')],
    ['dewPoint', formatTemp(current.dewC, units), originOf('dewC')],
    ['precipitation', formatPercent(hours[0]?.precipPct ?? null), t('home.chanceThisHour')],
  ] as const;

  return (
    <Section title={t('home.details')} testID="tiles">
      <View style={styles.tiles}>
        {tiles.map(([metric, value, note]) => (
          <Fact
            key={metric}
            name={t(`measure.${metric}`)}
            value={value}
            note={note || null}
            size="value"
            onPress={() => router.push({ pathname: '/chart', params: { metric } })}
            style={styles.tile}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 18, paddingTop: 4 },
  tile: { minWidth: '50%', maxWidth: '100%', justifyContent: 'flex-start', paddingRight: 8 },
});
