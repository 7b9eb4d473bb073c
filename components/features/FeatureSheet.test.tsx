import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Share } from 'react-native';

import { useClock } from '@/stores/clock';
import { aPlace, NOW } from '@/testing/builders';
import { aPoint } from '@/testing/records';

import { FeatureSheet } from './FeatureSheet';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/device/blobs', () => ({}));

const fire = (props) => ({
  id: 'fire',
  kind: 'incident',
  geometry: aPoint({}).geometry,
  props: { name: 'Quartz', acres: 247.1, containmentPct: null, active: true, prescribed: false, ...props },
  origin: 'own',
  agency: 'cwfis',
  fetchedAt: NOW,
});

function show(feature, onClose = () => {}) {
  useClock.setState({ now: NOW });
  render(
    <FeatureSheet features={[feature]} index={0} place={aPlace()} onChange={() => {}} onClose={onClose} />,
  );
}

test('a Canadian fire shows its stage and no percentage', () => {
  show(fire({ stage: 'beingHeld' }));
  for (const text of ['247 acres', 'Being held', '12 mi northeast of Paradise, CA'])
    expect(screen.getByText(text)).toBeTruthy();
  expect(screen.queryByText('Contained')).toBeNull();
});

test('a prescribed burn is labelled, and what is missing says so', () => {
  show(fire({ prescribed: true }));
  expect(screen.getByText('Prescribed burn')).toBeTruthy();
  expect(screen.getAllByText('Not reported')).toHaveLength(4);
});

test('shared text does not tell where the sender is', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  show(fire());
  await fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  const { message } = share.mock.calls[0][0];
  expect(message).toMatch(/Quartz.*Size: 247 acres.*local authorities/s);
  expect(message).not.toMatch(/Paradise|northeast/);
});

test('Back closes it', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  show(fire(), onClose);
  expect(listen.mock.calls.at(-1)[1]()).toBe(true);
  expect(onClose).toHaveBeenCalled();
});
