// The whole journey as a screen reader makes it: by role and accessible name.

import { screen } from '@testing-library/react-native';

import {
  applyChange,
  createApproachingRide,
  createCompletedRide,
  createOnBoardRide,
  renderApp,
} from './support';
import { adjustControl, pressControl, queryHeading } from './support/controls';

test('a rider gets from Home to a sent rating without the map', async () => {
  const { backend } = await renderApp();

  await pressControl('To, Enter a destination');
  await pressControl(/^Work/);
  await adjustControl('Passengers', 'increment');
  expect(screen.getByRole('radio', { name: /^Pickup in 5/ })).toBeChecked();
  await pressControl('Book');
  await pressControl('Pay & book');
  expect(queryHeading(/^Walk \d/)).toBeOnTheScreen();

  await applyChange(() => backend.updateRide(createApproachingRide()));
  expect(queryHeading(/^Arriving in/)).toBeOnTheScreen();
  await applyChange(() => backend.updateRide(createOnBoardRide()));
  expect(queryHeading(/^Drop-off in/)).toBeOnTheScreen();
  await applyChange(() => backend.updateRide(createCompletedRide()));

  await pressControl('Rate ride');
  await adjustControl('Rating', 'increment');
  await adjustControl('Rating', 'increment');
  await pressControl('Punctual', 'checkbox');
  await pressControl('Send rating');

  expect(queryHeading('Where to?')).toBeOnTheScreen();
  expect(backend.getRequests('POST /rides/{id}/rating')).toMatchObject([
    { body: { stars: 2, tags: ['punctual'] } },
  ]);
});
