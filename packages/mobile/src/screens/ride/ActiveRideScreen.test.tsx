// The phases of the active ride, from the booking to the drop-off.

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createApproachingRide,
  createArrivedRide,
  createBookedRide,
  createOnBoardRide,
  createVehicle,
  DEMO_TRIP,
  getTimeIn,
  queryMapElement,
  shiftRide,
} from '../../../test/support';
import { queryHeading } from '../../../test/support/controls';
import {
  renderRideScreen,
  sendPosition,
} from '../../../test/support/rideScreen';

const STOP_NAME = DEMO_TRIP.pickupStop.name;

function queryDelayLabel() {
  return screen.queryByText('Position delayed', {
    includeHiddenElements: true,
  });
}

describe('before the vehicle approaches', () => {
  test('shows the pickup window and the reserved fare', async () => {
    await renderRideScreen(createBookedRide());
    expect(
      screen.getByLabelText(
        'Pickup 09:46–09:51, €3.50 reserved on Visa •••• 4242'
      )
    ).toBeOnTheScreen();
  });

  test('counts down on server time, whatever the phone’s clock says', async () => {
    await renderRideScreen(createBookedRide(), {
      arrange: ({ backend }) => backend.setServerTime(getTimeIn(2)),
    });
    await advanceTime(28_000);
    expect(screen.getByText('2:32')).toBeOnTheScreen();
  });

  test('stops counting when the pickup window has begun', async () => {
    await renderRideScreen(shiftRide(createBookedRide(), -6));
    expect(screen.getByLabelText('Now pickup window')).toBeOnTheScreen();
  });
});

describe('vehicle approaching', () => {
  test('reads the vehicle as one sentence', async () => {
    await renderRideScreen(createApproachingRide());
    expect(
      screen.getByLabelText(
        'Your shuttle: Blue electric minibus, number plate AUB OR 204E'
      )
    ).toBeOnTheScreen();
  });

  test('a position moves and turns the marker', async () => {
    const { backend } = await renderRideScreen(createApproachingRide());
    const vehicle = createVehicle({
      lng: 11.5,
      heading: 90,
      updatedAt: getTimeIn(0.1),
    });
    await sendPosition(backend, { vehicle });
    expect(queryMapElement('vehicle-marker').props).toMatchObject({
      coordinate: { lng: 11.5 },
      heading: 90,
      isAnimated: true,
    });
  });

  test('a position updates the ETA', async () => {
    const { backend } = await renderRideScreen(createApproachingRide());
    await sendPosition(backend, { pickupEta: getTimeIn(1) });
    expect(queryHeading('Arriving in 1 min')).toBeOnTheScreen();
  });

  test('an ETA after the pickup window shows the delay', async () => {
    await renderRideScreen(createApproachingRide({ pickupEta: getTimeIn(9) }));
    expect(screen.getByText('+3 min')).toBeOnTheScreen();
  });

  test('a position is live at 30 s and delayed at 31 s', async () => {
    await renderRideScreen(createApproachingRide());
    await advanceTime(30_000);
    expect(queryDelayLabel()).toBeNull();
    await advanceTime(1000);
    expect(queryDelayLabel()).not.toBeNull();
  });

  test('a delayed position greys the marker and names its age', async () => {
    await renderRideScreen(createApproachingRide(), {
      arrange: ({ backend }) => backend.setServerTime(getTimeIn(0.8)),
    });
    expect(queryMapElement('vehicle-marker').props.appearanceKey).toBe(
      'delayed'
    );
    expect(queryHeading('Arriving about 09:43')).toBeOnTheScreen();
    expect(
      screen.getByText('Position delayed · 48 seconds ago')
    ).toBeOnTheScreen();
  });

  test('a new position ends the delay', async () => {
    const vehicle = createVehicle({ updatedAt: getTimeIn(-1) });
    const { backend } = await renderRideScreen(
      createApproachingRide({ vehicle })
    );
    await sendPosition(backend);
    expect(queryDelayLabel()).toBeNull();
  });

  test('the camera closes in when the vehicle is much nearer', async () => {
    const { backend } = await renderRideScreen(createApproachingRide());
    const { zoom } = queryMapElement('map').props.camera;
    const { lat, lng } = DEMO_TRIP.pickupStop;
    await sendPosition(backend, {
      vehicle: createVehicle({ lat, lng, updatedAt: getTimeIn(0.1) }),
    });
    expect(queryMapElement('map').props.camera.zoom).toBeGreaterThan(zoom);
  });

  test('an arrived vehicle says until when it waits', async () => {
    await renderRideScreen(createArrivedRide());
    expect(queryHeading('Your shuttle is here')).toBeOnTheScreen();
    expect(
      screen.getByText(`Waits at ${STOP_NAME} until 09:48`)
    ).toBeOnTheScreen();
  });

  test('the walk and cancelling stay available until boarding', async () => {
    await renderRideScreen(createArrivedRide());
    expect(queryMapElement('walk-route')).not.toBeNull();
    expect(screen.getByRole('button', { name: 'Cancel ride' })).toBeEnabled();
  });
});

describe('on board', () => {
  test('shows the drop-off stop and its ETA', async () => {
    await renderRideScreen(createOnBoardRide());
    expect(queryHeading('Drop-off in 7 min')).toBeOnTheScreen();
    expect(
      screen.getByText(`09:48 at ${DEMO_TRIP.dropoffStop.name}`)
    ).toBeOnTheScreen();
  });

  test('cannot be cancelled', async () => {
    await renderRideScreen(createOnBoardRide());
    expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
  });

  test.each([
    [1, '+1 min'],
    [-2, '−2 min'],
  ])('a change of %d minutes shows the pooling note', async (minutes, text) => {
    await renderRideScreen(createOnBoardRide({ poolingDelayMinutes: minutes }));
    expect(
      screen.getByText(`Route adjusted for shared passengers, ${text}`)
    ).toBeOnTheScreen();
  });

  test('an unchanged drop-off has no pooling note', async () => {
    await renderRideScreen(createOnBoardRide());
    expect(screen.queryByText(/Route adjusted/)).toBeNull();
  });
});
