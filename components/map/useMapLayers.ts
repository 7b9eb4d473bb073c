import { useMemo } from 'react';

import { FEATURE_KINDS, type FeatureKind } from '@/domain/features';
import type { Location } from '@/domain/location';
import { baseLayerOf, isOverlayOn } from '@/domain/mapLayers';
import type { BaseLayer } from '@/domain/settings';
import { type FeatureLayers, useFeatureLayers } from '@/stores/featureLayers';
import { type ImageryState, useImagery } from '@/stores/imagery';
import { useMapPrefs } from '@/stores/mapPrefs';
import { useSettings } from '@/stores/settings';
import { useWarningAreas, type WarningAreas } from '@/stores/warningAreas';

/** The user's choices, and the state of every layer, for the picker and the map alike. */
export interface MapLayers {
  base: BaseLayer;
  imagery: ImageryState;
  features: FeatureLayers;
  /** The feature layers that are switched on. */
  kinds: FeatureKind[];
  warnings: WarningAreas;
  warningsOn: boolean;
}

export function useMapLayers(place: Location): MapLayers {
  const prefs = useMapPrefs();
  const base = baseLayerOf(
    prefs,
    useSettings((settings) => settings.defaultLayer),
  );
  const features = useFeatureLayers(place);
  const kinds = useMemo(
    () =>
      FEATURE_KINDS.filter((kind) => {
        const { sample, own, bundled } = features[kind];
        return isOverlayOn(prefs, kind, { place: place.sample, layer: sample || !(own || bundled) });
      }),
    [prefs, features, place.sample],
  );
  const warningsOn = isOverlayOn(prefs, 'warnings', { place: place.sample, layer: false });
  const imagery = useImagery(base, place, prefs.satWindowH);
  return { base, imagery, features, kinds, warnings: useWarningAreas(place, warningsOn), warningsOn };
}
