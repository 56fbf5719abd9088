// Which events of a snapshot the production gateway delivers.

import {
  createArrivedRide,
  createBookedRide,
  createRideEvent,
} from '../../dev/fixtures';
import { FakeStorage } from '../../dev/stand-ins/FakeStorage';
import { ListenerSet } from '../../dev/stand-ins/ListenerSet';
import { createRideEventPushGateway } from './rideEventPushGateway';

function startGateway(storage = new FakeStorage()) {
  const snapshots = new ListenerSet();
  const registerDevice = jest.fn();
  const gateway = createRideEventPushGateway({
    storage,
    registerDevice,
    onRideSnapshot: listener => snapshots.addListener(listener),
  });
  const deliveredTypes = [];
  const unsubscribe = gateway.onMessage(({ event }) =>
    deliveredTypes.push(event.type)
  );
  return { gateway, snapshots, registerDevice, deliveredTypes, unsubscribe };
}

test('registers the token as this device', async () => {
  const { gateway, registerDevice } = startGateway();
  await gateway.register('token-1');
  expect(registerDevice).toHaveBeenCalledWith('token-1');
});

test('delivers the events with `shouldNotify`, oldest first', () => {
  const { snapshots, deliveredTypes } = startGateway();
  snapshots.emitValue(createArrivedRide());
  expect(deliveredTypes).toEqual(['vehicle_approaching', 'vehicle_arrived']);
});

test('delivers an event once, however many snapshots contain it', () => {
  const { snapshots, deliveredTypes } = startGateway();
  snapshots.emitValue(createArrivedRide());
  snapshots.emitValue(createArrivedRide());
  expect(deliveredTypes).toHaveLength(2);
});

test('does not deliver an event again after a restart', () => {
  const storage = new FakeStorage();
  startGateway(storage).snapshots.emitValue(createArrivedRide());
  const { snapshots, deliveredTypes } = startGateway(storage);
  snapshots.emitValue(createArrivedRide());
  expect(deliveredTypes).toEqual([]);
});

test('tells apart equal event ids of different rides', () => {
  const { snapshots, deliveredTypes } = startGateway();
  const events = [createRideEvent('cancelled')];
  snapshots.emitValue(createBookedRide({ id: 'ride-1', events }));
  snapshots.emitValue(createBookedRide({ id: 'ride-2', events }));
  expect(deliveredTypes).toHaveLength(2);
});

test('delivers nothing after unsubscribing', () => {
  const { snapshots, deliveredTypes, unsubscribe } = startGateway();
  unsubscribe();
  snapshots.emitValue(createArrivedRide());
  expect(deliveredTypes).toEqual([]);
});
