import type { Position } from 'geojson';

import type { FeatureGeometry, FeatureKind, FeatureProps } from '@/domain/features';
import { KM_PER_DEGREE } from '@/domain/features/geometry';
import { type Coordinates, distanceKm, radians, roundCoordinate } from '@/domain/geo';
import { DAY, floorHour, HOUR, MINUTE } from '@/domain/time';
import { t } from '@/locales/i18n';

import type { FireFeatureSource } from '../features/types';
import { samplePlaces } from './places';

/** Kilometres east and north of the town. */
type Offset = [number, number];
/** One offset is a point; more are an outline. */
type Sketch = [Offset[], FeatureProps];

// prettier-ignore
const SHAPES = {
  fire: [[9.5, 9.4], [12, 8.6], [14.6, 10], [16.4, 12.2], [17.6, 15], [16.2, 17.4], [13.8, 17], [12.6, 15.2], [10.4, 14.4], [10.6, 12]],
  hotspots: [[9.2, 9], [12.4, 8.8], [15.4, 10.6], [10, 13.4], [17.4, 16.6]],
  scar: [[-19, 9], [-15, 8], [-11.5, 10.5], [-12, 14], [-14.5, 15], [-15.5, 18], [-19, 16.5], [-20.5, 12.5]],
  heavy: [[15, 16], [17, 12], [8, 2], [0, -4], [-5, -1], [-1, 6], [8, 13]],
  medium: [[16, 18], [19, 12], [9, -3], [-5, -15], [-14, -12], [-13, -2], [3, 13]],
  light: [[17, 20], [22, 12], [11, -9], [-9, -28], [-24, -26], [-27, -12], [-15, 2], [2, 17]],
  strikes: [[24, 27], [28, 23], [19, 30], [31, 29]],
  monitors: [[1.5, -2.5], [-13, -8], [-21, -22], [-6, 24]],
} satisfies Record<string, Offset[]>;

function sketches(kind: FeatureKind, canadian: boolean, now: number): Sketch[] {
  const hour = floorHour(now);
  const fire: FeatureProps = {
    name: t('records.samples.fire'),
    fireId: 'sample',
    acres: 10_480,
    containmentPct: canadian ? null : 35,
    stage: canadian ? 'outOfControl' : null,
    active: true,
    prescribed: false,
    cause: 'lightning',
    detectedAt: hour - 3 * DAY - 20 * MINUTE,
    updatedAt: hour - HOUR,
  };
  const burn: FeatureProps = {
    name: t('records.samples.burn'),
    acres: 120,
    containmentPct: null,
    active: true,
    prescribed: true,
    cause: null,
    detectedAt: hour - DAY,
    updatedAt: hour - 5 * HOUR,
  };
  const pass = {
    detectedAt: hour - 2 * HOUR + 12 * MINUTE,
    satellite: 'NOAA-21',
    scanKm: 0.39,
    trackKm: 0.36,
  };
  const analysis = { detectedAt: hour - 3 * HOUR, validUntil: hour, satellite: 'GOES-WEST' };
  const points = (offsets: Offset[], props: (index: number) => FeatureProps): Sketch[] =>
    offsets.map((offset, index) => [[offset], props(index)]);

  const byKind: Record<FeatureKind, Sketch[]> = {
    incident: [
      [[[13.6, 13]], fire],
      [[[17, -14]], burn],
    ],
    perimeter: [[SHAPES.fire, { ...fire, mappedAcres: 10_150, mappedAt: hour - 9 * HOUR }]],
    hotspot: points(SHAPES.hotspots, (index) => ({
      ...pass,
      confidence: index < 2 ? 'High' : 'Nominal',
      powerMw: 86.5 - 19 * index,
    })),
    smoke: [
      [SHAPES.light, { ...analysis, density: 'Light' }],
      [SHAPES.medium, { ...analysis, density: 'Medium' }],
      [SHAPES.heavy, { ...analysis, density: 'Heavy' }],
    ],
    burnScar: [
      [SHAPES.scar, { name: t('records.samples.scar'), year: 2019, acres: 14_600, prescribed: false }],
    ],
    lightning: points(SHAPES.strikes, (index) => ({
      detectedAt: hour - (4 + 9 * index) * MINUTE,
      peakKiloamps: 14 + 7 * index,
    })),
    aqi: points(SHAPES.monitors, (index) => ({ detectedAt: hour, aqi: 158 - 39 * index })),
  };
  return byKind[kind];
}

function placed(offsets: Offset[], town: Coordinates): FeatureGeometry {
  const [first = [], ...rest] = offsets.map(([east, north]): Position => [
    roundCoordinate(town.lon + east / KM_PER_DEGREE / Math.cos(radians(town.lat))),
    roundCoordinate(town.lat + north / KM_PER_DEGREE),
  ]);
  return rest.length === 0
    ? { type: 'Point', coordinates: first }
    : { type: 'Polygon', coordinates: [[first, ...rest, first]] };
}

/** Fixed records at the nearest sample town, so that no made-up fire follows a user home. */
export const sampleFeatureSource: FireFeatureSource = {
  async features(kind, place, now) {
    const town = samplePlaces().reduce((a, b) => (distanceKm(place, a) <= distanceKm(place, b) ? a : b));
    return sketches(kind, town.country === 'CA', now).map(([offsets, props], index) => ({
      id: `sample-${kind}-${index}`,
      kind,
      geometry: placed(offsets, town),
      props,
      origin: 'sample',
      agency: null,
      fetchedAt: now,
    }));
  },
};
