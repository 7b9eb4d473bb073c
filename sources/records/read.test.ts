import fc from 'fast-check';

import { NOW } from '@/testing/builders';
import { aPoint, aSquare, aWildfire, geoJson, hotspotCsv } from '@/testing/records';

import { readRecords } from './read';
import { Refusal } from './refusal';

const read = (text) => readRecords(typeof text === 'string' ? Buffer.from(text) : text, { now: NOW });
const propsOf = async (text) => (await read(text)).features.map(({ props }) => props);
const fires = (...overrides) => geoJson(overrides.map((each) => aPoint(aWildfire(each))));
const FIRMS = 'latitude,longitude,acq_date,acq_time,confidence\n';
const CWFIS = 'agency, firename, lat, lon, startdate, hectares, stage_of_control, timezone\n';

describe('values', () => {
  test('missing containment is not 0, and a missing size is the mapped area', async () => {
    const perimeter = { attr_IncidentName: 'A', attr_IncidentSize: null, poly_GISAcres: 61.5 };
    const text = geoJson(
      [null, -1, 0].map((attr_PercentContained) => aSquare({ ...perimeter, attr_PercentContained })),
    );
    expect(await propsOf(text)).toMatchObject(
      [null, null, 0].map((containmentPct) => ({ acres: 61.5, containmentPct })),
    );
  });

  test('detection times without leading zeros, and each way to give confidence', async () => {
    const rows = ['648,0', '5,n', '0005,nominal'].map((end) => `40,-121,2026-08-12,${end}`);
    expect(await propsOf(FIRMS + rows.join('\n'))).toMatchObject([
      { detectedAt: Date.parse('2026-08-12T06:48Z'), confidence: 0 },
      { detectedAt: Date.parse('2026-08-12T00:05Z'), confidence: 'Nominal' },
      { detectedAt: Date.parse('2026-08-12T00:05Z'), confidence: 'Nominal' },
    ]);
  });

  test('CAL FIRE times are Pacific, and an earthquake is left out', async () => {
    const fire = {
      Name: 'A ',
      Started: '2025-01-07T18:18:00Z',
      AcresBurned: 5,
      IsActive: 'N',
      Type: 'Wildfire',
    };
    const reading = await read(geoJson([aPoint(fire), aPoint({ ...fire, Type: 'Earthquake' })]));
    expect(reading.features).toMatchObject([
      { props: { name: 'A', active: false, detectedAt: Date.parse('2025-01-08T02:18Z') } },
    ]);
    expect(reading.skipped).toEqual({ notFire: { count: 1, firstRow: 2 } });
  });

  test('a prescribed burn, a fire that is out, and one only contained', async () => {
    expect(
      await propsOf(
        fires({ IncidentTypeCategory: 'RX' }, { FireOutDateTime: NOW }, { PercentContained: 100 }),
      ),
    ).toMatchObject([{ prescribed: true }, { active: false }, { active: true, prescribed: false }]);
  });

  test('a Canadian stage is no percentage, and a row one column short is kept', async () => {
    const [fire] = await propsOf(`${CWFIS}mb, NO1, 53.9, -94.7, 2026-07-12 05:00:00, 100, BH`);
    expect(fire).toMatchObject({ acres: expect.closeTo(247.1, 1), stage: 'beingHeld', containmentPct: null });
  });

  test('smoke with a numeric density and a day of the year', async () => {
    expect(
      await propsOf(geoJson([aSquare({ Density: 27, Start: '2026211 1200', End_: '2026211 1500' })])),
    ).toMatchObject([{ density: 'Heavy', validUntil: Date.parse('2026-07-30T15:00Z') }]);
  });

  test('impossible values are counted and not shown', async () => {
    const { features, unread } = await read(
      fires({ IncidentSize: 282e6, FireDiscoveryDateTime: Date.UTC(2029, 0) }),
    );
    expect(features[0].props).toMatchObject({ acres: null, detectedAt: null });
    expect(unread).toMatchObject({ count: 2, first: { column: 'IncidentSize' } });
  });

  test('metres are reprojected, even when the file names its system last', async () => {
    const crs = { properties: { name: 'urn:ogc:def:crs:EPSG::3005' } };
    const { features } = await read(geoJson([aPoint(aWildfire(), [1_000_000, 0])], { crs }));
    expect(features[0].geometry.coordinates).toEqual([expect.closeTo(-126, 5), expect.closeTo(45, 5)]);
  });

  test('a service that left records out is reported', async () => {
    const text = geoJson([aPoint(aWildfire())], { properties: { exceededTransferLimit: true } });
    expect((await read(text)).partial).toBe(true);
  });
});

describe('a CSV saved again by a spreadsheet', () => {
  const clean = `${CWFIS}bc,A,50.712,-120.412,2026-07-02 22:54:00,1330.5,OC,\nbc,B,51.5,-121.5,2026-07-16 05:00:00,1.234,UC,\n`;
  const header = 'FIRENAME;Lat;Lon;Start Date;Hectares;Stage of control';
  test.each([
    [
      'dots and decimal commas',
      `\ufeffFires\r\n\r\n${header}\r\nA;50,712;-120,412;02.07.2026 22:54;1.330,5;OC\r\n;;;;;\r\nB;51,5;-121,5;16.07.2026 05:00;1,234;UC`,
    ],
    [
      'US dates',
      `${header}\nA;50.712;-120.412;7/2/26 10:54 PM;1,330.5;OC\nB;51.5;-121.5;7/16/26 5:00 AM;1.234;UC\n`,
    ],
    [
      'the day first',
      `${header}\nA;50.712;-120.412;02/07/2026 22:54;1 330.5;OC\nB;51.5;-121.5;16/07/2026 05:00;1.234;UC\n`,
    ],
    [
      'serial dates',
      `${header}\nA;50.712;-120.412;46205.954167;1330.5;OC\nB;51.5;-121.5;46219.208333;1.234;UC\n`,
    ],
  ])('%s', async (_, text) => expect(await propsOf(text)).toEqual(await propsOf(clean)));

  test('rows that straddle chunks are all read', async () => {
    const { features, skipped } = await read(
      hotspotCsv(3000).replaceAll('N21', '"N21"').replaceAll('\n', '\r\n'),
    );
    expect([features.length, features.at(-1).id, skipped]).toEqual([3000, 'hotspot-3001', {}]);
  });

  test('a last row that was cut off is skipped', async () => {
    expect((await read(`${FIRMS}40.1,-121.5,2026-08-12,648,n\n40.2,-12`)).skipped).toEqual({
      columns: { count: 1, firstRow: 3 },
    });
  });
});

test.each([
  ['empty', ''],
  ['empty', geoJson([])],
  ['markup', '<!doctype html><title>Busy</title>'],
  ['brokenJson', fires({}).slice(0, -9)],
  ['serviceError', '{"error":{"code":400,"details":["Invalid field"]}}'],
  ['notGeoJson', '[1,2]'],
  ['unknownFields', 'city,lat,lon\nChico,39.7,-121.8'],
  ['noPositionColumns', 'IncidentName,IncidentSize,FireCause\nA,1,Human'],
  ['notText', Buffer.from([0x50, 0x4b, 0xff, 0xfe])],
  ['brokenQuote', `${FIRMS}40,-121,"2026-08-12,648,n\n41,-121,2026-08-12,648,n\n`],
  ['doubtfulDate', `${FIRMS}40,-121,3/4/2026,648,n`],
  ['allSkipped', geoJson([aPoint(aWildfire(), [-265771, 129084])])],
  ['projection', geoJson([aPoint(aWildfire(), [5, 6])], { crs: { properties: { name: 'EPSG:26910' } } })],
  ['tooMany', FIRMS + '40,-121,2026-08-12,648,n\n'.repeat(251_000)],
  ['tooLarge', new Uint8Array(51 * 2 ** 20)],
])('refuses with the cause %s (%#)', (reason, text) => expect(read(text)).rejects.toMatchObject({ reason }));

test('damage gives a refusal or sound records, never a crash or NaN', async () => {
  const whole = fc.constantFrom(hotspotCsv(3), geoJson([aSquare(aWildfire()), aPoint(aWildfire())]));
  const spliced = fc
    .tuple(whole, fc.nat(700), fc.nat(12), fc.string({ maxLength: 6 }))
    .map(([text, at, cut, noise]) => text.slice(0, at) + noise + text.slice(at + cut));
  const mistyped = fc
    .tuple(fc.jsonValue(), fc.jsonValue(), fc.constantFrom(...Object.keys(aWildfire())))
    .map(([value, coordinates, field]) =>
      geoJson([aPoint(aWildfire({ [field]: value })), aPoint(aWildfire(), coordinates), value]),
    );
  const isSound = async (text) => {
    const outcome = await read(text).catch((error) => error);
    if (outcome instanceof Error) return expect(outcome).toBeInstanceOf(Refusal);
    const values = outcome.features.flatMap(({ props, geometry }) => [
      ...Object.values(props),
      ...geometry.coordinates.flat(3),
    ]);
    expect(values.filter((value) => typeof value === 'number' && !Number.isFinite(value))).toEqual([]);
  };
  await fc.assert(fc.asyncProperty(fc.oneof(spliced, mistyped), isSound), { seed: 5, numRuns: 400 });
});
