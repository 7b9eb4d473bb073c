import { HOUR } from '@/domain/time';

import { NOW } from './builders';

export const aPoint = (properties, coordinates = [-121.5, 39.9]) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});

/** A square `half` degrees each way from its centre. */
export const aSquare = (properties, [lon, lat] = [-121.5, 39.9], half = 0.05) => ({
  type: 'Feature',
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, -1],
      ].map(([x, y]) => [lon + x * half, lat + y * half]),
    ],
  },
  properties,
});

export const geoJson = (features, members = {}) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...members });

/** In NIFC's field names. */
export const aWildfire = (overrides = {}) => ({
  IncidentName: 'Quartz',
  IrwinID: '{A1}',
  IncidentSize: 1250,
  PercentContained: 20,
  IncidentTypeCategory: 'WF',
  FireCause: 'Human',
  FireDiscoveryDateTime: NOW - 50 * HOUR,
  ModifiedOnDateTime_dt: NOW - 2 * HOUR,
  ...overrides,
});

export const HOTSPOT_HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight';

/** In NASA's layout, spread over northern California. */
export function hotspotCsv(count) {
  const rows = Array.from({ length: count }, (_, row) => {
    const [lat, lon] = [38 + ((row * 0.618034) % 4), -123.5 + ((row * 0.414214) % 4)];
    return `${lat.toFixed(5)},${lon.toFixed(5)},331.86,0.39,0.36,2026-08-12,10${10 + (row % 40)},N21,nominal,2.0NRT,291.58,${(row % 900) / 10},N`;
  });
  return [HOTSPOT_HEADER, ...rows, ''].join('\n');
}
