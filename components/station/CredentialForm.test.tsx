import { fireEvent, render, screen } from '@testing-library/react-native';

import { StationError } from '@/domain/station';

import { CredentialForm } from './CredentialForm';

function submit(token, failure = null) {
  const onSubmit = jest.fn();
  render(<CredentialForm provider="tempest" failure={failure} onEdit={jest.fn()} onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Access token'), token);
  fireEvent.press(screen.getByRole('button', { name: 'Test and connect' }));
  return onSubmit;
}

test.each(['ab-12 ', 'ab-12\r\n', '"ab-12"', '\u200Bab-\n12'])('a key pasted as %j works', (pasted) => {
  expect(submit(pasted)).toHaveBeenCalledWith({ token: 'ab-12' });
});

test.each([
  [' ', /Fill this in/],
  ['ab…12', /a character that no key/],
  ['a'.repeat(257), /over 256 characters/],
])('bad key %# is refused beside its field', (typed, message) => {
  expect(submit(typed)).not.toHaveBeenCalled();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a key is masked and never corrected, and the form says where it is kept and what failed', () => {
  submit('ab-12', new StationError('timeout'));
  expect(screen.getByLabelText('Access token').props).toMatchObject({
    secureTextEntry: true,
    autoCorrect: false,
  });
  expect(screen.getByText(/this phone's secure keystore/)).toBeOnTheScreen();
  expect(screen.getByText('Tempest did not answer within 10 seconds.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Show Access token' }));
  expect(screen.getByLabelText('Access token').props.secureTextEntry).toBe(false);
});
