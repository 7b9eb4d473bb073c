import Bolt from '@material-design-icons/svg/filled/bolt.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { DENSITIES, type FeatureKind } from '@/domain/features';
import { COLOR_SCALES } from '@/domain/mapImagery';
import type { ImageryLayer } from '@/domain/mapLayers';
import { shownWind } from '@/domain/units';
import { t } from '@/locales/i18n';
import { formatNumber, formatSpeed, formatTemp } from '@/locales/values';
import type { WarningArea } from '@/stores/warningAreas';

import { Icon } from '../kit/Icon';
import { Note } from '../kit/Note';
import { Line } from '../kit/Section';
import { type Palette, severityColor, usePalette } from '../kit/theme';
import { useUnits } from '../kit/useWording';
import { aqiSteps, fireColors, scarColor, SMOKE_OPACITY } from './colors';

/** With no swatch, the mark is the lightning bolt. */
type Entry = [label: string, swatch?: ViewStyle];

const Entries = ({ entries }: { entries: Entry[] }): ReactNode => (
  <Line>
    {entries.map(([label, swatch]) => (
      <View key={label} style={styles.entry}>
        {swatch ? <View style={[styles.swatch, swatch]} /> : <Icon glyph={Bolt} size={14} />}
        <Note style={styles.label}>{label}</Note>
      </View>
    ))}
  </Line>
);

const disc = (backgroundColor: string): ViewStyle => ({ backgroundColor, borderRadius: 6 });
const edge = (borderColor: string): ViewStyle => ({ borderColor, borderWidth: 2 });

function entriesOf(kind: FeatureKind, palette: Palette): Entry[] {
  const fires = (mark: typeof disc): Entry[] =>
    (['active', 'prescribed', 'out'] as const).map((state) => [
      t(`map.legend.${state}`),
      mark(fireColors(palette)[state]),
    ]);
  const entries: Record<FeatureKind, Entry[]> = {
    incident: fires(disc),
    perimeter: fires(edge),
    hotspot: [[t('map.legend.heat'), disc(palette.level.Elevated)]],
    smoke: DENSITIES.map((density) => [
      t(`map.legend.${density}`),
      { backgroundColor: palette.muted, opacity: SMOKE_OPACITY[density] * 2 },
    ]),
    burnScar: [[t('map.legend.scar'), { ...edge(scarColor(palette)), borderRadius: 6 }]],
    lightning: [[t('map.legend.strike')]],
    aqi: aqiSteps(palette).map(({ label, color }) => [label, disc(color)]),
  };
  return entries[kind];
}

export const FeatureLegend = ({ kind }: { kind: FeatureKind }): ReactNode => (
  <Entries entries={entriesOf(kind, usePalette())} />
);

export function WarningLegend({ areas }: { areas: readonly WarningArea[] }): ReactNode {
  const palette = usePalette();
  const byEvent = new Map(
    areas.map(({ alert }) => [alert.event, edge(severityColor(alert.severity, palette))]),
  );
  return <Entries entries={[...byEvent]} />;
}

export function ImageryLegend({ layer }: { layer: ImageryLayer }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { muted } = usePalette();
  if (layer === 'satellite')
    return <Entries entries={[[t('map.legend.cloud'), { ...edge(muted), backgroundColor: 'white' }]]} />;
  const scale = COLOR_SCALES[layer];
  const labelOf = (from: number, step: number): string => {
    if (layer === 'temperature') return formatTemp(from, units);
    return step === scale.length - 1 ? formatSpeed(from, units) : formatNumber(shownWind(from, units));
  };
  return (
    <View>
      <View style={styles.scale}>
        {scale.map(([from, backgroundColor], step) => (
          <View key={from} style={styles.step}>
            <View style={[styles.band, { backgroundColor }]} />
            {layer !== 'radar' && <Note>{labelOf(from, step)}</Note>}
          </View>
        ))}
      </View>
      {layer === 'radar' && (
        <Line spread>
          <Note>{t('map.legend.lightRain')}</Note>
          <Note>{t('map.legend.heavyRain')}</Note>
        </Line>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
  label: { flexShrink: 1 },
  swatch: { width: 12, height: 12 },
  scale: { flexDirection: 'row', paddingTop: 4 },
  step: { flexGrow: 1 },
  band: { height: 5 },
});
