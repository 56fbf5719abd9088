// The guard against double taps.

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function renderPendingButton() {
  const pending = {};
  const onPress = jest.fn(
    () => new Promise(resolve => (pending.resolve = resolve))
  );
  render(<Button label="Pay" onPress={onPress} />);
  return {
    onPress,
    pending,
    button: screen.getByRole('button', { name: 'Pay' }),
  };
}

test('a second press is ignored while the first is pending', () => {
  const { onPress, button } = renderPendingButton();

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a press is accepted again once the first has finished', async () => {
  const { onPress, pending, button } = renderPendingButton();
  fireEvent.press(button);
  await act(async () => pending.resolve());

  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});
