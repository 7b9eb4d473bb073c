import { aPlace, aSnapshot, NOW } from '@/testing/builders';
import { launch, settle, storage, storeRecord } from '@/testing/launch';
import { network } from '@/testing/network';
import { nwsMock } from '@/testing/nwsMock';

const chico = aPlace({ id: 'chico', name: 'Chico', lat: 39.7285, order: 1 });
const names = (app) => app.allPlaces().map(({ name }) => name);
const problem = (app) => app.useStorageProblem.getState().problem;

async function whileFailing(method, work) {
  const working = storage[method];
  storage[method] = () => Promise.reject(new Error('Storage failed'));
  const result = await work();
  storage[method] = working;
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await storage.clear();
  await storeRecord('place/paradise', aPlace());
  await storeRecord('place/chico', chico);
});

test.each(['getAllKeys', 'getItem'])(
  'when %s fails, adding a place does not overwrite the stored ones',
  async (method) => {
    const app = await whileFailing(method, launch);
    expect([names(app), problem(app)]).toEqual([[], 'unreadable']);
    await settle(app.addPlace(aPlace({ name: 'Magalia', lat: 39.8121 })));
    expect(names(await launch()).sort()).toEqual(['Chico', 'Magalia', 'Paradise, CA']);
  },
);

test.each([
  ['cut off by a kill during the write', '{"version":1,"data":{"id":"chi'],
  ['of the wrong shape', JSON.stringify({ version: 1, data: { ...chico, lat: 'north' } })],
])('a place %s is set aside, and the others open', async (_, text) => {
  await storage.setItem('place/chico', text);
  const app = await launch();
  expect([names(app), problem(app)]).toEqual([['Paradise, CA'], 'damaged']);
  expect(await storage.getItem('set-aside/place/chico')).toBe(text);
  expect(problem(await launch())).toBeNull();
});

test('a damaged forecast is fetched again, and costs no place', async () => {
  await storeRecord('forecast/paradise', { ...aSnapshot(), hourly: 'soon' });
  network.answer(nwsMock());
  const app = await launch();
  await settle(app.refreshNow('timer'));
  expect([names(app).length, problem(app), app.forecasts.get('paradise').data.fetchedAt]).toEqual([
    2,
    null,
    NOW,
  ]);
});

test('what a newer version stored is left untouched', async () => {
  await storeRecord('settings', { future: true }, 2);
  await storeRecord('place/chico', { future: true }, 2);
  const before = await storage.multiGet(['settings', 'place/chico']);
  const app = await launch();
  await settle(app.changeSettings({ inverted: true }));
  expect(problem(app)).toBe('newer');
  expect(await storage.multiGet(['settings', 'place/chico'])).toEqual(before);
});

test('with storage full, the forecast still shows and the user is told', async () => {
  network.answer(nwsMock());
  const app = await launch();
  await whileFailing('setItem', () => settle(app.refreshNow('user')));
  expect([problem(app), app.forecasts.get('paradise')]).toMatchObject([
    'unsaved',
    { problem: null, data: { fetchedAt: NOW } },
  ]);
  expect(names(await launch())).toHaveLength(2);
});

test('a cache that outlived its place is swept up', async () => {
  await storeRecord('forecast/gone', aSnapshot());
  await storeRecord('forecast/chico', aSnapshot());
  await (await launch()).forecasts.sweep();
  expect((await storage.getAllKeys()).filter((key) => key.startsWith('forecast/'))).toEqual([
    'forecast/chico',
  ]);
});
