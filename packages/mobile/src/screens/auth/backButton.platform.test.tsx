// The system's back action on the first profile.

import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { applyChange, createNewUser, renderApp } from '../../../test/support';

test('going back does not skip the first profile', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({
    routes: [{ name: 'Tabs' }, { name: 'CompleteProfile' }],
    arrange({ backend }) {
      backend.data.user = createNewUser();
    },
  });
  const listeners = addListener.mock.calls.map(([, listener]) => listener);

  await applyChange(() => listeners.findLast(listener => listener()));

  expect(listeners).not.toHaveLength(0);
  expect(screen.getByText('Nice to meet you')).toBeOnTheScreen();
});
