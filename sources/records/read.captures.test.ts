import { captureText, hasCaptures } from '@/testing/captures';

import { readRecords } from './read';

const read = (name) => readRecords(Buffer.from(captureText(`fire/${name}`)), { now: Date.UTC(2027, 0) });

(hasCaptures ? describe : describe.skip)('recorded agency files', () => {
  test.each([
    [
      'bc-incidents-2026-08-22.geojson',
      'incident',
      135,
      { name: 'Bowers Lake', stage: 'underControl', dateOnly: true },
    ],
    [
      'calfire-incidents-2024-12-21.geojson',
      'incident',
      609,
      { name: 'Palmas Fire', acres: 239, active: false },
    ],
    ['calfire-incidents-2025-01-15.geojson', 'incident', 14, { name: 'Oak Fire', containmentPct: 100 }],
    ['cwfis-activefires-2023.csv', 'incident', 585, { name: 'EWF-015-2023', stage: 'underControl' }],
    ['cwfis-activefires-2025-08-15.csv', 'incident', 905, { name: 'COC_FIRE_016', stage: 'outOfControl' }],
    [
      'cwfis-perimeters-2023-09-04.geojson',
      'perimeter',
      791,
      { name: null, mappedAt: Date.parse('2023-07-25T20:46Z') },
    ],
    ['firms-modis-2025-03-25.csv', 'hotspot', 1049, { satellite: 'Terra', confidence: 45 }],
    ['firms-viirs-noaa20-2021-12-08.geojson', 'hotspot', 807, { satellite: 'NOAA-20', powerMw: 1.62 }],
    ['firms-viirs-noaa21-api.csv', 'hotspot', 3, { detectedAt: Date.parse('2026-09-29T06:48Z') }],
    [
      'firms-viirs-snpp-2024-04-24.geojson',
      'hotspot',
      446,
      { satellite: 'Suomi NPP', confidence: 'Nominal' },
    ],
    ['frap-river-2018.geojson', 'burnScar', 1, { name: 'RIVER', year: 2018, acres: null }],
    ['frap-thomas-2017.geojson', 'burnScar', 1, { acres: 281790.9, detectedAt: Date.parse('2017-12-04') }],
    ['hms-fire-points-2024-04-30.csv', 'hotspot', 4939, { detectedAt: Date.parse('2024-04-30T05:32Z') }],
    [
      'hms-smoke-2026-07-30.geojson',
      'smoke',
      79,
      { density: 'Light', validUntil: Date.parse('2026-07-30T14:30Z') },
    ],
    ['wfigs-incidents-2026-07-30.geojson', 'incident', 14, { acres: 2265, containmentPct: 97 }],
    ['wfigs-incidents-history.csv', 'incident', 884, { name: 'Cedar', acres: 5985.9, active: false }],
    ['wfigs-perimeters-2024-04-30.geojson', 'perimeter', 40, { acres: 1084, cause: 'human' }],
    ['wfigs-perimeters-2025-01-15.geojson', 'perimeter', 7, { name: 'Horton', containmentPct: 89 }],
  ])('%s', async (name, kind, count, props) => {
    const { features, unread } = await read(name);
    expect([features.length, unread.count]).toEqual([count, 0]);
    expect(features[0]).toMatchObject({ kind, props });
  });

  test('the Eaton Fire on 15 January 2025', async () => {
    const { features } = await read('wfigs-perimeters-2025-01-15.geojson');
    expect(features.find(({ props }) => props.name === 'EATON').props).toMatchObject({
      acres: 14117,
      containmentPct: 45,
    });
  });

  test('the River Fire, saved in metres, lies east of Ukiah', async () => {
    const [{ geometry }] = (await read('frap-river-2018.geojson')).features;
    expect(geometry.coordinates[0][0][0]).toEqual([expect.closeTo(-123.1, 1), expect.closeTo(39.1, 1)]);
  });

  test.each([
    ['arcgis-error.json', 'serviceError'],
    ['hms-smoke-2022-03-20.geojson', 'unknownFields'],
    ['mtbs-centroids-1984-2025.json', 'notGeoJson'],
  ])('%s is refused', (name, reason) => expect(read(name)).rejects.toMatchObject({ reason }));
});
