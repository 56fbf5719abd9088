// Operates controls by role and accessible name, as a screen reader does.

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, applyChange, waitUntilSettled } from './renderApp';

/** Presses a control and lets the requests that it causes finish. */
export async function pressControl(
  name: string | RegExp,
  role = 'button'
): Promise<void> {
  await userEvent
    .setup({ advanceTimers: advanceTime })
    .press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export function adjustControl(
  name: string,
  actionName: 'increment' | 'decrement'
): Promise<void> {
  return applyChange(() =>
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    })
  );
}

/** Replaces a field's text at once, as pasting and autofill do. */
export function fillField(label: string, text: string): Promise<void> {
  return applyChange(() =>
    fireEvent.changeText(screen.getByLabelText(label), text)
  );
}

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole('heading', { name });
}
