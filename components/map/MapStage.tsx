import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/mapView';

import { Band } from '../kit/Band';
import { MapWithPanel, type MapWithPanelProps } from './MapWithPanel';

/** The band that never leaves the map, over the space in which the map is laid out once its size is known. */
export function MapStage(props: Omit<MapWithPanelProps, 'space'>): ReactNode {
  const { t } = useTranslation();
  const [space, setSpace] = useState<Size>();
  const { imagery, kinds, features } = props.layers;
  const sample = props.place.sample || imagery.data?.sample || kinds.some((kind) => features[kind].sample);
  return (
    <View style={styles.fill}>
      <Band>{t(sample ? 'map.sampleBand' : 'map.noLiveFire')}</Band>
      <View
        testID="map-space"
        style={styles.fill}
        // A hidden screen measures as nothing.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSpace(layout)}
      >
        {space && <MapWithPanel {...props} space={space} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
