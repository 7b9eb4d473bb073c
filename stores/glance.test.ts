import { HOUR, MINUTE } from '@/domain/time';
import { aCheck, aPlace, aSnapshot, NOW } from '@/testing/builders';

const mockSend = jest.fn();
jest.mock('@/device/glance/send', () => ({ sendGlance: mockSend }));

const CHICO = aPlace({ id: 'chico', name: 'Chico, CA', order: 1 });
const shown = () => mockSend.mock.lastCall[0].entries[0];

let app;
let stop;

/** A fresh start with two saved places; Home is on the first and the widgets on the second. */
beforeEach(async () => {
  jest.resetModules();
  jest.useFakeTimers({ now: NOW });
  mockSend.mockReset();
  const { writeRecord } = jest.requireActual('@/device/storage');
  const stores = ['./glance', './places', './settings', './startup', './clock', './alerts'];
  app = Object.assign({}, ...stores.map(jest.requireActual));
  for (const place of [aPlace(), CHICO]) {
    await writeRecord(`place/${place.id}`, place);
    await writeRecord(
      `forecast/${place.id}`,
      aSnapshot({ vary: () => ({ tempC: place === CHICO ? 30 : 20 }) }),
    );
    await writeRecord(`alerts/${place.id}`, aCheck());
  }
  await app.loadStoredState();
  app.changeSettings({ glanceId: 'chico' });
  stop = app.keepGlanceCurrent();
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

const settle = () => jest.advanceTimersByTimeAsync(3000);

it('waits for the first screen, then publishes the chosen place from its cache', async () => {
  await jest.advanceTimersByTimeAsync(500);
  expect(mockSend).not.toHaveBeenCalled();
  await settle();
  expect(mockSend).toHaveBeenCalledTimes(1);
  expect(shown()).toMatchObject({ title: 'Chico, CA', weather: { temperature: '86°' } });
});

it('follows units and names, once for a burst of changes', async () => {
  await settle();
  app.changeSettings({ tempUnit: 'C' });
  app.renamePlace('chico', 'Home');
  await settle();
  expect(mockSend).toHaveBeenCalledTimes(2);
  expect(shown()).toMatchObject({ title: 'Home', weather: { temperature: '30°' } });
});

it('does not publish again when nothing shown has changed', async () => {
  await settle();
  app.changeSettings({ windUnit: 'kt', selectedId: 'chico' });
  app.renamePlace('paradise', 'Cabin');
  await settle();
  await jest.advanceTimersByTimeAsync(HOUR + MINUTE);
  app.updatePlace('chico', { gridRef: 'STO/1,1' });
  await settle();
  expect(mockSend).toHaveBeenCalledTimes(1);
});

it('falls back to the first place, and then to "Add a place"', async () => {
  app.deletePlace('chico');
  await settle();
  expect(shown()).toMatchObject({ title: 'Paradise, CA', weather: { temperature: '68°' } });
  app.deletePlace('paradise');
  await settle();
  expect(shown()).toMatchObject({ status: 'Add a place', weather: null });
});

it('says so when a check for alerts fails', async () => {
  void app.alertChecks.refresh('chico', 'user');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(shown().weather.alertStatus).toBe('Could not check alerts');
});

it('tries again on the next tick after a failure', async () => {
  mockSend.mockRejectedValueOnce(new Error('Disk full'));
  await settle();
  app.advanceClock();
  await settle();
  expect(mockSend).toHaveBeenCalledTimes(2);
});

it('publishes at once when the app is left', async () => {
  const [, onChange] = jest.requireActual('react-native').AppState.addEventListener.mock.lastCall;
  onChange('background');
  await jest.advanceTimersByTimeAsync(100);
  expect(shown().title).toBe('Chico, CA');
});
