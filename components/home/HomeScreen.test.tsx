import { act, render, screen } from '@testing-library/react-native';

import { addPlace } from '@/stores/places';
import { refreshNow } from '@/stores/scheduler';
import { aPlace, NOW } from '@/testing/builders';
import { network } from '@/testing/network';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { HomeScreen } from './HomeScreen';

beforeAll(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));

async function showHome(draft) {
  const place = addPlace(aPlace(draft));
  render(<HomeScreen place={place} />);
  await act(() => refreshNow('user'));
}

test('a red-flag day shows the banner, the reading and an official level', async () => {
  network.answer(nwsMock({ alerts: [nwsAlert()] }));
  await showHome();

  expect(screen.getByRole('button', { name: /^Red Flag Warning, Severe, Until 7 PM/ })).toBeOnTheScreen();
  expect(screen.getByTestId('temperature')).toHaveTextContent('86°');
  expect(screen.getByRole('button', { name: /^Fire risk today, Critical, Official/ })).toBeOnTheScreen();
  expect(screen.getAllByTestId('day')).toHaveLength(7);
});
