// Following a ride: discovery, the stream, and what happens when it fails.

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  createApproachingRide,
  createBookedRide,
  createCancelledRide,
  createCompletedRide,
  createOnBoardRide,
  createPayment,
  createVehicle,
  getTimeIn,
  queryMapElement,
  renderApp,
  RIDE_ID,
  setAppState,
  shiftRide,
} from '../../../test/support';
import { queryHeading } from '../../../test/support/controls';
import {
  renderRideScreen,
  sendPosition,
} from '../../../test/support/rideScreen';
import {
  HEARTBEAT_TIMEOUT_MS,
  POLL_INTERVAL_MS,
} from '../../services/rideStream';

function getCurrentRideId(context) {
  return context.stores.currentRide.getState().rideId;
}

describe('current ride', () => {
  test('a ride booked on another phone is found on return to the app', async () => {
    const { backend, context } = await renderApp();
    await setAppState('background');
    backend.data.rides = [createBookedRide()];
    await setAppState('active');
    expect(getCurrentRideId(context)).toBe(RIDE_ID);
  });

  test('the tabs do not wait for the active ride', async () => {
    await renderApp({
      arrange: ({ backend }) => backend.hangRoute('GET /rides/active'),
    });
    expect(screen.getByLabelText('Trips')).toBeOnTheScreen();
  });

  test('an operator’s cancellation stays for a rider who returns hours later', async () => {
    const ride = shiftRide(
      createCancelledRide({ cancelReason: 'operator' }),
      -180
    );
    const { context } = await renderApp({ ride });
    expect(getCurrentRideId(context)).toBe(RIDE_ID);
  });

  test('the rider’s own cancellation leaves no card', async () => {
    const { context } = await renderApp({ ride: createCancelledRide() });
    expect(getCurrentRideId(context)).toBeNull();
  });

  test('a ride that the server does not know is dropped', async () => {
    const { backend, restartApp } = await renderApp({
      ride: createBookedRide(),
    });
    backend.data.rides = [];
    expect(getCurrentRideId(await restartApp())).toBeNull();
    expect(backend.stream.openSockets.size).toBe(0);
  });
});

describe('socket', () => {
  test('is not opened without a ride', async () => {
    const { backend } = await renderApp();
    expect(backend.stream.connectionAttempts).toEqual([]);
  });

  test('stays open after "Done" until the payment has settled', async () => {
    const { backend, user } = await renderRideScreen(
      createCompletedRide({ payment: createPayment() })
    );
    await user.press(screen.getByRole('button', { name: 'Done' }));
    expect(backend.stream.openSockets.size).toBe(1);
    await applyChange(() =>
      backend.updateRide(createCompletedRide({ version: 11 }))
    );
    expect(backend.stream.openSockets.size).toBe(0);
  });

  test('is replaced at once when the connection returns', async () => {
    const { backend, setOffline } = await renderApp({
      ride: createBookedRide(),
    });
    await setOffline(true);
    await setOffline(false);
    expect(backend.stream.openSockets.size).toBe(1);
  });

  test('a heartbeat corrects the clock', async () => {
    const { backend } = await renderRideScreen(createBookedRide());
    await applyChange(() =>
      backend.stream.sendMessage({
        type: 'heartbeat',
        serverTime: getTimeIn(1.5),
      })
    );
    expect(screen.getByLabelText('4 min until pickup')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a silent server causes a timeout, a reconnect and a fresh snapshot', async () => {
    const { backend } = await renderRideScreen(createBookedRide());
    backend.hangRoute('GET /rides/{id}');
    backend.data.rides = [createCompletedRide()];
    await advanceTime(HEARTBEAT_TIMEOUT_MS + 1100);
    expect(backend.stream.connectionAttempts).toHaveLength(2);
    expect(queryHeading('Almost there')).toBeOnTheScreen();
  });

  test('a ride that completes while the app is suspended shows the drop-off on return', async () => {
    const { backend } = await renderRideScreen(createOnBoardRide());
    await setAppState('background');
    backend.data.rides = [createCompletedRide()];
    await setAppState('active');
    expect(queryHeading('Almost there')).toBeOnTheScreen();
  });

  test('the ride is polled while the socket is down', async () => {
    const { backend } = await renderRideScreen(createBookedRide(), {
      arrange: parts => void (parts.backend.stream.isUnreachable = true),
    });
    backend.data.rides = [createApproachingRide()];
    await advanceTime(POLL_INTERVAL_MS + 100);
    expect(queryHeading(/^Arriving in/)).toBeOnTheScreen();
  });
});

describe('order of positions', () => {
  const newerVehicle = createVehicle({
    heading: 10,
    updatedAt: getTimeIn(0.2),
  });
  const olderVehicle = createVehicle({
    heading: 20,
    updatedAt: getTimeIn(0.1),
  });

  test('an older position never replaces a newer one', async () => {
    const { backend } = await renderRideScreen(createApproachingRide());
    await sendPosition(backend, { vehicle: newerVehicle });
    await sendPosition(backend, { vehicle: olderVehicle });
    expect(queryMapElement('vehicle-marker').props.heading).toBe(10);
  });

  test('a snapshot with an older position changes the ETA but not the marker', async () => {
    const { backend } = await renderRideScreen(createOnBoardRide());
    await sendPosition(backend, { vehicle: newerVehicle });
    await applyChange(() =>
      backend.updateRide(
        createOnBoardRide({
          version: 9,
          vehicle: olderVehicle,
          dropoffEta: getTimeIn(20),
        })
      )
    );
    expect(queryMapElement('vehicle-marker').props.heading).toBe(10);
    expect(queryHeading('Drop-off in 20 min')).toBeOnTheScreen();
  });
});
