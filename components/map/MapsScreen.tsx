import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { FEATURE_KINDS, type MapFeature } from '@/domain/features';
import type { Location } from '@/domain/location';
import type { Overlay } from '@/domain/mapLayers';
import type { Viewpoint } from '@/domain/mapView';
import { findFeature, loadFeatureLayer } from '@/stores/featureLayers';
import { loadMapPrefs, switchOverlay } from '@/stores/mapPrefs';

import { LayerPicker } from './LayerPicker';
import { MapStage } from './MapStage';
import type { Opening } from './openingView';
import { useMapLayers } from './useMapLayers';

/** The map stays open under these screens, which it leads to. */
const STAYS_OPEN = /^\/(maps|alerts)/;

function PlaceMaps({ place }: { place: Location }): ReactNode {
  const layers = useMapLayers(place);
  const link = useLocalSearchParams<{ layer?: string; feature?: string }>();
  const away = !STAYS_OPEN.test(usePathname());
  const [picking, setPicking] = useState(true);
  const [opening, setOpening] = useState<Opening>({});
  const [visit, setVisit] = useState(0);
  const linked = Boolean(link.layer || link.feature);
  if (away && !picking) setPicking(true);

  const follow = useEffectEvent((feature: MapFeature | undefined) => {
    const kind = feature?.kind ?? FEATURE_KINDS.find((name) => name === link.layer);
    if (kind) switchOverlay(place, kind, true);
    setOpening({ picked: kind, feature });
    setVisit(visit + 1);
    setPicking(!kind);
    // Cleared, so that the same link works a second time.
    router.setParams({ layer: undefined, feature: undefined });
  });

  useEffect(() => {
    if (!linked) return;
    let wanted = true;
    void Promise.all(FEATURE_KINDS.map((kind) => loadFeatureLayer(kind, place))).then(
      () => wanted && follow(link.feature ? findFeature(link.feature) : undefined),
    );
    return () => void (wanted = false);
  }, [linked, link.layer, link.feature, place]);

  if (linked) return null;
  if (picking) {
    const pick = (picked: Overlay | 'imagery'): void =>
      setOpening({ ...opening, picked, feature: undefined });
    const show = (): void => {
      setOpening({ ...opening, feature: undefined });
      setPicking(false);
    };
    return <LayerPicker place={place} layers={layers} onPick={pick} onDone={show} />;
  }
  const leave = (left: Viewpoint): void => {
    setOpening({ left });
    setPicking(true);
  };
  return <MapStage key={visit} place={place} layers={layers} opening={opening} onPickLayers={leave} />;
}

const MapsScreen = ({ place }: { place: Location }): ReactNode => <PlaceMaps key={place.id} place={place} />;

export async function loadMapsScreen(): Promise<ComponentType<{ place: Location }>> {
  await loadMapPrefs();
  return MapsScreen;
}
