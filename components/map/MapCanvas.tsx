import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapFeature } from '@/domain/features';
import type { Coordinates } from '@/domain/geo';
import type { Location } from '@/domain/location';
import { usePlaces } from '@/stores/places';

import { deferred } from '../kit/deferred';
import { DARK, useLayout, usePalette } from '../kit/theme';
import { Txt } from '../kit/Txt';
import { useUnits } from '../kit/useWording';
import { baseStyle } from './baseStyle';
import { drawnFeatures, drawnFrame, drawnHighlight, drawnPlaces, drawnWarnings } from './drawn';
import { ScaleBar } from './ScaleBar';
import { Timeline } from './Timeline';
import type { Camera } from './useCamera';
import type { MapLayers } from './useMapLayers';
import { usePlayback } from './usePlayback';

const MapView = deferred(async () => (await import('./MapView')).MapView);

const MAX_TEXT_SCALE = 1.5;

interface MapCanvasProps {
  place: Location;
  layers: MapLayers;
  camera: Camera;
  highlighted: MapFeature | undefined;
  /** There is no room for the timeline. */
  bare: boolean;
  onTap(point: Coordinates): void;
  /** Floats along the top. */
  children: ReactNode;
}

export function MapCanvas({
  place,
  layers,
  camera,
  highlighted,
  bare,
  onTap,
  children,
}: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { base, imagery, features, kinds, warnings, warningsOn } = layers;
  const units = useUnits();
  const { places } = usePlaces();
  const playback = usePlayback(imagery.data, !bare);
  const [failed, setFailed] = useState(false);

  const earth = base === 'satellite';
  const theme = usePalette();
  const palette = earth ? DARK : theme;
  const textScale = Math.min(useLayout().fontScale, MAX_TEXT_SCALE);
  const look = useMemo(() => ({ palette, earth, textScale }), [palette, earth, textScale]);
  const style = useMemo(() => baseStyle(look), [look]);

  // Kept apart, so that a new frame or highlight hands the map nothing else again.
  const overlays = useMemo(
    () => kinds.map((kind) => drawnFeatures(kind, features[kind].data, look)),
    [kinds, features, look],
  );
  const areas = useMemo(
    () => (warningsOn ? [drawnWarnings(warnings.areas, look)] : []),
    [warningsOn, warnings.areas, look],
  );
  const pins = useMemo(() => drawnPlaces(places, look), [places, look]);
  const highlight = useMemo(() => drawnHighlight(highlighted, look), [highlighted, look]);
  const { frame } = playback;
  const picture = useMemo(
    () => (frame ? drawnFrame(base, frame, units, look) : []),
    [base, frame, units, look],
  );

  return (
    <View style={styles.canvas}>
      {failed ? (
        <Txt centered muted style={styles.failure}>
          {t('map.cannotDraw')}
        </Txt>
      ) : (
        <MapView
          key={[base, palette.page, textScale].join()}
          baseStyle={style}
          drawn={[...picture, ...areas, ...overlays, pins, highlight]}
          goal={camera.goal}
          label={t('map.label', { place: place.name })}
          onMove={camera.onMove}
          onTap={onTap}
          onFail={() => setFailed(true)}
        />
      )}
      <View style={styles.floating}>
        <View style={styles.top}>{children}</View>
        <ScaleBar viewpoint={camera.viewpoint} />
        {imagery.data && base !== 'fire' && !bare && (
          <Timeline layer={base} imagery={imagery.data} playback={playback} zone={place.zone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  failure: { margin: 'auto', paddingHorizontal: 64 },
  floating: { position: 'absolute', inset: 0, padding: 10, gap: 8, pointerEvents: 'box-none' },
  top: { flex: 1, flexDirection: 'row', gap: 10, pointerEvents: 'box-none' },
});
