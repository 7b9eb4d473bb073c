import { fireEvent, render, screen } from '@testing-library/react-native';

import { fireSpan } from '@/domain/fire/span';
import { useClock } from '@/stores/clock';
import { aSnapshot, aWeather, NOW } from '@/testing/builders';

import { FireHours } from './FireHours';

test('a screen reader steps through the hours, and the points follow', () => {
  useClock.setState({ now: NOW });
  const vary = (hour) => ({ 3: { rh: 12, windMs: 9, tempC: 33 }, 4: { rh: null } })[hour];
  const weather = aWeather({ snapshot: aSnapshot({ vary }) });
  render(<FireHours weather={weather} span={fireSpan(weather)} />);
  fireEvent(screen.getByTestId('chart-plot', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 260, height: 150 } },
  });
  const chart = screen.getByRole('adjustable');
  expect(chart).toHaveAccessibilityValue({ text: 'Today, 4 PM, Modelled estimate, Critical, 7 points' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ text: 'Today, 5 PM, Modelled estimate, No data' });
  expect(screen.getByText(/cannot be scored/)).toBeOnTheScreen();
});
