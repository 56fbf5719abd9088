// The final walk, and the ways in which a ride ends early.

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  createCancelledRide,
  createCompletedRide,
  createNoShowRide,
  createPayment,
  createRating,
  DESTINATION,
  shiftRide,
} from '../../../test/support';
import { queryHeading } from '../../../test/support/controls';
import { renderRideScreen } from '../../../test/support/rideScreen';

describe('dropped off', () => {
  test('"Done" ends the final walk', async () => {
    const { user, context } = await renderRideScreen(createCompletedRide());
    await user.press(screen.getByRole('button', { name: 'Done' }));
    expect(queryHeading('Almost there')).toBeNull();
    expect(context.stores.currentRide.getState().rideId).toBeNull();
  });

  test('the final walk ends after 30 minutes, and not before', async () => {
    const { context } = await renderRideScreen(
      shiftRide(createCompletedRide(), -29.95)
    );
    await advanceTime(2000);
    expect(queryHeading('Almost there')).toBeOnTheScreen();
    await advanceTime(2000);
    expect(queryHeading('Almost there')).toBeNull();
    expect(context.stores.currentRide.getState().rideId).toBeNull();
  });

  test('a rated ride keeps its final walk, without a second rating', async () => {
    await renderRideScreen(
      createCompletedRide({ rating: createRating(), canRate: false })
    );
    expect(queryHeading('Almost there')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rate ride' })).toBeNull();
  });

  test('the fare reads as paid only once it is captured', async () => {
    const { backend } = await renderRideScreen(
      createCompletedRide({ payment: createPayment() })
    );
    expect(screen.getByText('€3.50 will be charged')).toBeOnTheScreen();
    await applyChange(() =>
      backend.updateRide(createCompletedRide({ version: 11 }))
    );
    expect(screen.getByText('€3.50 paid')).toBeOnTheScreen();
  });
});

describe('ended early', () => {
  test.each([
    [
      'We had to cancel',
      'No charge',
      createCancelledRide({ cancelReason: 'operator' }),
    ],
    ['We missed you', '€3.50 paid', createNoShowRide()],
    [
      'Ride cancelled',
      '€3.50 refunded',
      createCancelledRide({ payment: createPayment({ status: 'refunded' }) }),
    ],
  ])('"%s" says "%s"', async (heading, charge, ride) => {
    await renderRideScreen(ride);
    expect(queryHeading(heading)).toBeOnTheScreen();
    expect(screen.getByText(charge)).toBeOnTheScreen();
  });

  test('"Book again" plans the same trip', async () => {
    const { user, context } = await renderRideScreen(createNoShowRide());
    await user.press(screen.getByRole('button', { name: 'Book again' }));
    expect(context.stores.tripDraft.getState().destination.name).toBe(
      DESTINATION.name
    );
  });
});
