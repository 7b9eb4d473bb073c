import { fireEvent, render, screen } from '@testing-library/react-native';

import { allPlaces, usePlaces } from '@/stores/places';
import { anAlert, aPlace, aWeather } from '@/testing/builders';

import { PlaceRow } from './PlaceRow';

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => (props) => props.children);

const chico = aPlace({ id: 'chico', name: 'Chico, CA', order: 1 });
const actionNames = () => screen.getByRole('button').props.accessibilityActions.map(({ name }) => name);
const perform = (actionName) =>
  fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName } });

beforeEach(() => usePlaces.setState({ places: [aPlace(), chico] }));

test('a screen reader can move and delete a place', () => {
  const onDelete = jest.fn();
  render(<PlaceRow weather={aWeather({ place: chico })} onDelete={onDelete} />);
  expect(actionNames()).toEqual(['rename', 'moveUp', 'moveDown', 'delete']);
  perform('moveUp');
  expect(allPlaces().map(({ id }) => id)).toEqual(['chico', 'paradise']);
  perform('delete');
  expect(onDelete).toHaveBeenCalledWith(chico);
});

test('a sample is marked and cannot be renamed, and a modelled level says so', () => {
  render(<PlaceRow weather={aWeather({ place: aPlace({ sample: true }) })} onDelete={jest.fn()} />);
  expect(screen.getByRole('button', { name: /Low, Modelled estimate, Sample/ })).toBeOnTheScreen();
  expect(actionNames()).not.toContain('rename');
});

test('an evacuation is named even when it ranks lower', () => {
  const alerts = [anAlert(), anAlert({ id: 'leave', event: 'Evacuation Immediate', severity: 'Unknown' })];
  render(<PlaceRow weather={aWeather({ alerts })} onDelete={jest.fn()} />);
  expect(screen.getByText('Red Flag Warning • Evacuation Immediate')).toBeOnTheScreen();
});
