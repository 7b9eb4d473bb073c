import fires from '@/assets/fires/major.json';
import type { Agency, MapFeature } from '@/domain/features';

import type { FireFeatureSource } from './types';

const NONE: MapFeature[] = [];
let markers: MapFeature[] | undefined;

/** Real fires that ship with the app. They are markers: a circle of the same area would not be the scar. */
export const majorFireSource: FireFeatureSource = {
  async features(kind, _place, now) {
    if (kind !== 'burnScar') return NONE;
    return (markers ??= fires.map(({ name, near, year, acres, lat, lon, agency }, index) => ({
      id: `major-${index}`,
      kind,
      geometry: { type: 'Point', coordinates: [lon, lat] },
      props: { name, near, year, acres, prescribed: false },
      origin: 'bundled',
      agency: agency as Agency,
      fetchedAt: now,
    })));
  },
};
