import { writeBlob } from '@/device/blobs';
import { pickFile } from '@/device/pickFile';
import { WORLD } from '@/domain/features';
import { MINUTE } from '@/domain/time';
import { releaseRecords } from '@/sources/records';
import { aPlace, NOW } from '@/testing/builders';
import { aPoint, aWildfire, geoJson } from '@/testing/records';

import { featuresInView, loadFeatureLayer } from './featureLayers';
import { refreshFireFeatures, useFireFeatures } from './fireFeatures';
import { openRecordFile, removeRecordFile, useOpening } from './records';

const mockBlobs = new Map();
jest.mock('@/device/pickFile', () => ({ pickFile: jest.fn() }));
jest.mock('@/device/blobs', () => ({
  writeBlob: jest.fn(async (key, bytes) => void mockBlobs.set(key, bytes)),
  readBlob: async (key) => mockBlobs.get(key),
  deleteBlob: async (key) => void mockBlobs.delete(key),
}));

function open(text) {
  pickFile.mockResolvedValue({
    name: 'fires',
    size: text.length,
    read: async () => Buffer.from(text),
    release() {},
  });
  return openRecordFile();
}
const fireNamed = (IncidentName) => geoJson([aPoint(aWildfire({ IncidentName }))]);

async function shown(kind, place = aPlace()) {
  await loadFeatureLayer(kind, place);
  return featuresInView([kind], WORLD, place);
}
const names = async () => (await shown('incident')).map(({ props }) => props.name);

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));

test('a file replaces the samples, outlasts a bad file and a full disk, and can be removed', async () => {
  await open(fireNamed('First'));
  await open(fireNamed('Second'));
  await open('{"features":[');
  expect(useOpening.getState()).toMatchObject({ step: 'refused', cause: expect.stringContaining('cut off') });
  writeBlob.mockRejectedValueOnce(new Error('full'));
  await open(fireNamed('Third'));
  expect(useOpening.getState().cause).toContain('no room');

  releaseRecords('incident');
  expect([await names(), mockBlobs.size]).toEqual([['Second'], 1]);

  await removeRecordFile(useFireFeatures.getState().files.incident);
  expect([await names(), mockBlobs.size]).toEqual([['Sample Ridge Fire', 'Sample Meadow Burn'], 0]);
});

test('a real place has only real burn scars', async () => {
  const origins = async (place) => new Set((await shown('burnScar', place)).map(({ origin }) => origin));
  expect(await origins(aPlace())).toEqual(new Set(['bundled']));
  expect(await origins(aPlace({ sample: true }))).toEqual(new Set(['bundled', 'sample']));
});

test('features are due again after 15 minutes', async () => {
  const refreshedAfter = async (minutes) => {
    Date.now.mockReturnValue(NOW + minutes * MINUTE);
    await refreshFireFeatures('timer');
    return (useFireFeatures.getState().refreshedAt - NOW) / MINUTE;
  };
  expect([await refreshedAfter(0), await refreshedAfter(14), await refreshedAfter(15)]).toEqual([0, 0, 15]);
});
