import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { RefreshControl } from 'react-native';

import { addPlace, allPlaces, deletePlace } from '@/stores/places';
import { refreshNow } from '@/stores/scheduler';
import { anAlert, aPlace, aSnapshot, aWeather, NOW } from '@/testing/builders';
import { settle } from '@/testing/launch';
import { network } from '@/testing/network';
import { nwsAlert, nwsMock } from '@/testing/nwsMock';

import { FireCard } from '../fire/FireCard';
import { DayList } from './DayList';
import { HomeScreen } from './HomeScreen';
import { HourStrip } from './HourStrip';

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => act(() => allPlaces().forEach(({ id }) => deletePlace(id))));

async function showHome(draft) {
  const place = addPlace(aPlace(draft));
  render(<HomeScreen place={place} />);
  await act(() => jest.advanceTimersByTimeAsync(50));
  await act(() => settle(refreshNow('user')));
}

test('a red-flag day shows the banner, the reading and an official level', async () => {
  network.answer(nwsMock({ alerts: [nwsAlert()] }));
  await showHome();

  expect(screen.getByRole('button', { name: /^Red Flag Warning, Severe, Until 7 PM/ })).toBeOnTheScreen();
  expect(screen.getByTestId('temperature')).toHaveTextContent('86°');
  expect(screen.getByRole('button', { name: /^Fire risk today, Critical, Official/ })).toBeOnTheScreen();
  expect(screen.getAllByTestId('day')).toHaveLength(7);
});

test('pulling down checks the alerts again', async () => {
  network.answer(nwsMock());
  await showHome();
  expect(screen.getByText('No alerts as of 1:30 PM')).toBeOnTheScreen();

  network.answer(
    nwsMock({
      alerts: [nwsAlert(), nwsAlert({ id: 'go', event: 'Evacuation Immediate', severity: 'Unknown' })],
    }),
  );
  await act(() => settle(fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')));
  expect(screen.getByText('Also: Evacuation Immediate')).toBeOnTheScreen();
});

test('with the forecast down, the warning still sets the fire card', async () => {
  network.answer((url) =>
    url.pathname.startsWith('/gridpoints') ? { status: 503 } : nwsMock({ alerts: [nwsAlert()] })(url),
  );
  await showHome();

  expect(
    within(screen.getByTestId('no-forecast')).getByRole('button', { name: 'Unavailable — tap to retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Fire risk today, Critical, Official/ })).toBeOnTheScreen();
});

test('no level appears without saying who set it', () => {
  const LEVEL = /\b(Low|Moderate|Elevated|Critical|Extreme)\b/;
  const spike = fc.record({
    hour: fc.integer({ min: -10, max: 60 }),
    rh: fc.nat(40),
    windMs: fc.option(fc.nat(14)),
  });
  const alert = fc.record({ event: fc.constantFrom('Red Flag Warning', 'Fire Weather Watch') }).map(anAlert);
  fc.assert(
    fc.property(fc.array(spike), fc.array(alert, { maxLength: 1 }), (spikes, alerts) => {
      const weather = aWeather({
        alerts,
        snapshot: aSnapshot({ vary: (hour) => spikes.find((one) => one.hour === hour) }),
      });
      render([FireCard, HourStrip, DayList].map((Part, index) => <Part key={index} weather={weather} />));

      const spokenLevels = screen
        .getAllByLabelText(LEVEL)
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
      for (const words of spokenLevels)
        expect(words).toMatch(new RegExp(`${LEVEL.source}, (Official|Modelled estimate)`));
      const tag = weather.today.fire.source === 'model' ? 'Modelled estimate' : 'Official';
      expect(within(screen.getByTestId('fire-card')).getByText(tag)).toBeOnTheScreen();
      for (const list of ['hours', 'days'])
        expect(screen.getByTestId(list)).toHaveTextContent(/levels are modelled estimates/);
      screen.unmount();
    }),
    { seed: 6, numRuns: 10 },
  );
});
