// The gestures of the stack's screens.

import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/support';

test('on a map screen, only a swipe from the edge goes back', async () => {
  await renderApp({
    routes: [
      { name: 'Tabs' },
      { name: 'PinDrop', params: { purpose: 'destination' } },
    ],
  });

  expect(
    screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })
  ).not.toEqual([]);
});
