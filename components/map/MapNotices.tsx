import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/domain/location';
import type { Overlay } from '@/domain/mapLayers';
import type { BaseLayer } from '@/domain/settings';
import { retryFeatureLayer } from '@/stores/featureLayers';

import { openAlert } from '../alerts/openAlert';
import { Press } from '../kit/Press';
import { severityColor, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import type { MapLayers } from './useMapLayers';

/** Names the most severe warning area, which smoke can cover, and any layer that is on but has failed. */
export function MapNotices({
  place,
  layers,
  brief,
}: {
  place: Location;
  layers: MapLayers;
  brief: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { base, imagery, kinds, features, warnings, warningsOn } = layers;
  const failure = (layer: BaseLayer | Overlay, status: string, onPress: () => void) =>
    status === 'failed'
      ? [{ label: t('map.layerFailed', { layer: t(`map.layer.${layer}`) }), color: palette.ink, onPress }]
      : [];
  const notices = [
    ...(warningsOn ? warnings.areas.slice(0, 1) : []).map(({ alert }) => ({
      label: alert.event,
      color: severityColor(alert.severity, palette),
      onPress: () => openAlert(alert.id),
    })),
    ...(warningsOn ? failure('warnings', warnings.status, warnings.retry) : []),
    ...failure(base, imagery.status, imagery.retry),
    ...kinds.flatMap((kind) => failure(kind, features[kind].status, () => retryFeatureLayer(kind, place))),
  ];
  return (
    <View style={styles.notices}>
      {!brief &&
        notices.map(({ color, ...press }) => (
          <Press
            key={press.label}
            {...press}
            style={[styles.notice, { backgroundColor: palette.page, borderColor: color }]}
          >
            <Txt size="fine" color={color}>
              {press.label}
            </Txt>
          </Press>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { flex: 1, alignItems: 'flex-start', gap: 6, pointerEvents: 'box-none' },
  notice: { maxWidth: '100%', borderWidth: 1, paddingHorizontal: 10 },
});
