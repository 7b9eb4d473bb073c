import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { timeAt } from '@/domain/time';
import { useClock } from '@/stores/clock';
import { aPlace } from '@/testing/builders';

import { SunSection } from './SunSection';

// The sun sets here at 7:30 PM on 6 September.
const place = aPlace({ lon: -121.76 });

async function showAt(hour) {
  useClock.setState({ now: timeAt('2026-09-06', hour, place.zone) });
  render(<SunSection place={place} />);
  await act(async () => undefined);
}

test.each([
  [4, /^12 h \d+ min of daylight to come$/],
  [16.5, '3 h of daylight left'],
  [19.25, '15 min of daylight left'],
  [21, 'The sun has set'],
])('at hour %p it reads %p', async (hour, words) => {
  await showAt(hour);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a screen reader moves the sun by half hours', async () => {
  await showAt(16.75);
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '5:00 PM, 2 h 30 min of daylight left',
  });
});
