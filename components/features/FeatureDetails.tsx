import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapFeature } from '@/domain/features';
import { incidentOf, isCurrentFire } from '@/domain/features/fires';
import { whereabouts } from '@/domain/features/geometry';
import type { Location } from '@/domain/location';
import { featureFacts } from '@/locales/featureFacts';
import {
  formatForSharing,
  formatMeaning,
  formatSource,
  formatStaleness,
  formatTitle,
  formatWhere,
} from '@/locales/features';
import { useLoadedLayer } from '@/stores/featureLayers';

import { Action } from '../kit/Action';
import { Fact } from '../kit/Fact';
import { Disclaimer, Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { ems, useLayout, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useTimeContext, useUnits } from '../kit/useWording';
import { ShareAction } from './ShareAction';
import { WindLine } from './WindLine';

interface FeatureDetailsProps {
  feature: MapFeature;
  place: Location;
  onShow(feature: MapFeature): void;
}

export function FeatureDetails({ feature, place, onShow }: FeatureDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { level } = usePalette();
  const { fontScale } = useLayout();
  const units = useUnits();
  const times = useTimeContext(place.zone);
  const { asOf } = useLoadedLayer(feature.kind);
  const incidents = useLoadedLayer('incident').index.features;
  const where = useMemo(() => whereabouts(feature.geometry, place), [feature, place]);
  const incident = useMemo(
    () => feature.kind === 'perimeter' && incidentOf(feature, incidents),
    [feature, incidents],
  );
  const staleness = formatStaleness(feature, times.now);
  const current = isCurrentFire(feature, asOf, times.now);

  return (
    <>
      <View>
        <Txt size="row" role="heading" aria-level={2}>
          {formatTitle(feature)}
        </Txt>
        <Txt size="caption" color={where.inside && current ? level.Critical : undefined}>
          {formatWhere(feature, where, place.name, units)}
        </Txt>
      </View>
      {staleness && <Txt size="caption">{staleness}</Txt>}
      <View style={styles.facts}>
        {featureFacts(feature, { units, times }).map((fact) => (
          <Fact
            key={fact.name}
            {...fact}
            size="header"
            style={[styles.fact, { flexBasis: ems(132, fontScale) }]}
          />
        ))}
      </View>
      {current && !where.inside && <WindLine fire={feature} bearingDeg={where.bearingDeg} place={place} />}
      <Txt size="caption" muted>
        {formatMeaning(feature)}
      </Txt>
      <View style={styles.actions}>
        {incident && (
          <Action size="body" label={t('records.sheet.incident')} onPress={() => onShow(incident)} />
        )}
        <ShareAction text={() => formatForSharing(feature, { units, times })} />
      </View>
      <Section>
        <Note>{formatSource(feature, times.now)}</Note>
        <Disclaimer />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  fact: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 24,
    marginVertical: -8,
  },
});
