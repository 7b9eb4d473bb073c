import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapFeature } from '@/domain/features';
import { boundsOf, whereabouts, wrapped } from '@/domain/features/geometry';
import type { Coordinates } from '@/domain/geo';
import type { Location } from '@/domain/location';
import { kmPerPoint, revealBounds, type Size, type Viewpoint, visibleBounds } from '@/domain/mapView';
import { featuresAt, featuresInView } from '@/stores/featureLayers';

import { openAlert } from '../alerts/openAlert';
import { FeatureSheet } from '../features/FeatureSheet';
import { TARGET, useLayout, usePalette } from '../kit/theme';
import { InViewPanel } from './InViewPanel';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapNotices } from './MapNotices';
import { type Opening, openingView } from './openingView';
import { useCamera } from './useCamera';
import type { MapLayers } from './useMapLayers';

export interface MapWithPanelProps {
  place: Location;
  layers: MapLayers;
  opening: Opening;
  space: Size;
  onPickLayers(left: Viewpoint): void;
}

const PANEL_WIDTH = 380;
const PANEL_SHARE = 0.58;

/** The map, and below or beside it a feature's sheet or the list of those in view. */
export function MapWithPanel({ place, layers, opening, space, onPickLayers }: MapWithPanelProps): ReactNode {
  const { wide } = useLayout();
  const { page, faint } = usePalette();
  const panel = wide ? { width: PANEL_WIDTH } : { height: Math.round(space.height * PANEL_SHARE) };
  const besidePanel = { width: space.width - (panel.width ?? 0), height: space.height - (panel.height ?? 0) };

  const camera = useCamera(() => openingView(opening, layers, place, opening.feature ? besidePanel : space));
  const [listed, setListed] = useState<readonly MapFeature[] | null>(null);
  const [sheet, setSheet] = useState<{ features: readonly MapFeature[]; index: number } | null>(
    opening.feature ? { features: [opening.feature], index: 0 } : null,
  );
  const open = Boolean(sheet ?? listed);
  const areas = layers.warningsOn ? layers.warnings.areas : [];

  function show(index: number, features: readonly MapFeature[]): void {
    const feature = features[index];
    setSheet(feature ? { features, index } : null);
    const goal = feature && revealBounds(boundsOf(feature.geometry), camera.viewpoint, besidePanel);
    if (goal) camera.moveTo(goal);
  }

  function tap({ lat, lon }: Coordinates): void {
    const point = { lat, lon: wrapped(lon) };
    const touched = featuresAt(layers.kinds, point, (TARGET / 2) * kmPerPoint({ ...camera.viewpoint, lat }));
    if (touched.length > 0 || sheet) return show(0, touched);
    const area = areas.find(
      ({ geometry }) => geometry.coordinates.length > 0 && whereabouts(geometry, point).inside,
    );
    if (area) openAlert(area.alert.id);
  }

  function list(): void {
    setListed(
      featuresInView(layers.kinds, visibleBounds(camera.viewpoint, open ? besidePanel : space), place),
    );
    setSheet(null);
  }

  return (
    <View style={[styles.fill, wide && styles.row]}>
      <MapCanvas
        place={place}
        layers={layers}
        camera={camera}
        highlighted={sheet?.features[sheet.index]}
        bare={open && !wide}
        onTap={tap}
      >
        <MapNotices place={place} layers={layers} brief={open && !wide} />
        <MapControls
          place={place}
          camera={camera}
          brief={open && !wide}
          onList={list}
          onPickLayers={() => onPickLayers(camera.viewpoint)}
        />
      </MapCanvas>
      {open && (
        <View style={[panel, { backgroundColor: page, borderColor: faint }, wide && styles.beside]}>
          {sheet ? (
            <FeatureSheet
              {...sheet}
              place={place}
              onChange={show}
              onClose={() => setSheet(null)}
              style={styles.fill}
            />
          ) : (
            <InViewPanel
              features={listed ?? []}
              place={place}
              onSelect={(feature) => show(0, [feature])}
              onClose={() => setListed(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  beside: { borderLeftWidth: 1 },
});
