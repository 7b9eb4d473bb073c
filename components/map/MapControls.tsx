import ZoomIn from '@material-design-icons/svg/filled/add.svg';
import List from '@material-design-icons/svg/filled/format_list_bulleted.svg';
import Layers from '@material-design-icons/svg/filled/layers.svg';
import Locate from '@material-design-icons/svg/filled/my_location.svg';
import ZoomOut from '@material-design-icons/svg/filled/remove.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/domain/location';
import { MAX_ZOOM, MIN_ZOOM, PLACE_ZOOM } from '@/domain/mapView';
import { clamp } from '@/domain/numbers';

import { IconButton } from '../kit/Icon';
import { usePalette } from '../kit/theme';
import type { Camera } from './useCamera';

interface MapControlsProps {
  place: Location;
  camera: Camera;
  /** The map is too short for them all. */
  brief: boolean;
  onList(): void;
  onPickLayers(): void;
}

export function MapControls({ place, camera, brief, onList, onPickLayers }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const { page, ink } = usePalette();
  const { viewpoint, moveTo } = camera;
  const zoomBy = (levels: number): void =>
    moveTo({ ...viewpoint, zoom: clamp(viewpoint.zoom + levels, MIN_ZOOM, MAX_ZOOM) });
  const recentre = (): void => moveTo({ lat: place.lat, lon: place.lon, zoom: PLACE_ZOOM });
  const controls = [
    { glyph: Layers, label: t('map.layers'), onPress: onPickLayers },
    { glyph: List, label: t('map.inView'), onPress: onList },
    { glyph: Locate, label: t('map.recentre', { place: place.name }), onPress: recentre },
    { glyph: ZoomIn, label: t('map.zoomIn'), onPress: () => zoomBy(1) },
    { glyph: ZoomOut, label: t('map.zoomOut'), onPress: () => zoomBy(-1) },
  ];
  return (
    <View style={styles.controls}>
      {controls.slice(0, brief ? 2 : undefined).map((control) => (
        <IconButton
          key={control.label}
          {...control}
          size={24}
          style={[styles.control, { backgroundColor: page, borderColor: ink }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, flexWrap: 'wrap-reverse', pointerEvents: 'box-none' },
  control: { borderWidth: 1 },
});
