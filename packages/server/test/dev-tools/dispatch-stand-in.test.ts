// The dispatch stand-in's offers and its scripted rides, seen through the API.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { measureDistanceM } from '../../src/area/geometry.js';
import { DispatchClient } from '../../src/dispatch-client/dispatch-client.service.js';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem();

describe('offers', () => {
  test('there are three, with increasing pickup times', async () => {
    const times = (await system.guest.listOffers()).map(
      offer => offer.pickupFrom
    );
    expect(times).toEqual([...new Set(times)].sort());
    expect(times).toHaveLength(3);
  });

  test('each further passenger costs 250 cents', async () => {
    expect((await system.guest.getOffer({ passengers: 3 })).fareCents).toBe(
      850
    );
  });

  test('a wheelchair user gets only accessible vehicles', async () => {
    const offers = await system.guest
      .requestOffers({ requiresWheelchairAccess: true })
      .set('accept-language', 'en');
    expect(offers.body.map(offer => offer.vehicleDescription)).toEqual([
      'Blue Sprinter with ramp',
      'Grey VW Crafter with lift',
    ]);
  });

  test('no vehicle has wheelchair access and two child seats', async () => {
    const query = {
      passengers: 3,
      requiresWheelchairAccess: true,
      childSeatCount: 2,
    };
    expect(await system.guest.listOffers(query)).toEqual([]);
  });
});

test('a cancellation that overtakes its booking makes dispatch refuse it', async () => {
  const rider = await system.createRider();
  const { id } = await rider.bookRide();
  const offerId = system.dispatch.bookings.get(id).plan.offer.id;
  const client = system.app.get(DispatchClient);
  const rideId = randomUUID();

  await client.cancelBooking(rideId);

  expect(await client.createBooking(rideId, { offerId })).toEqual({
    outcome: 'refused',
  });
});

describe('automatic mode', () => {
  let rider, ride;

  beforeEach(async () => {
    system.dispatch.settings.simulationMode = 'automatic';
    rider = await system.createRider();
    ride = await rider.bookRide();
  });

  test('leaves time to walk before it assigns a vehicle', async () => {
    await system.advanceClock(29);
    expect((await rider.getRide(ride.id)).state).toBe('booked');
  });

  test('brings the vehicle to the stop when the pickup window starts', async () => {
    await system.advanceClock(
      (Date.parse(ride.pickupFrom) - system.clock.now()) / 1000
    );
    const { vehicle, vehicleArrivedAt } = await rider.getRide(ride.id);
    expect(vehicleArrivedAt).toBe(ride.pickupFrom);
    expect(measureDistanceM(vehicle, ride.pickupStop)).toBeLessThan(30);
  });

  test('completes the ride within seven minutes, one minute late', async () => {
    await system.advanceClock(7 * 60);
    const completedRide = await rider.getRide(ride.id);
    expect(completedRide).toMatchObject({
      state: 'completed',
      poolingDelayMinutes: 1,
      endedAt: completedRide.dropoffEta,
    });
  });

  test('completes rides although a poll overlaps a long clock advance', async () => {
    const otherRider = await system.createRider();
    const otherRide = await otherRider.bookRide();

    await Promise.all([system.advanceClock(3 * 60 * 60), system.reconcile()]);

    expect((await otherRider.getRide(otherRide.id)).state).toBe('completed');
  });

  test('finishes a clock advance only after events that the timer is sending', async () => {
    system.clock.advanceTime(7 * 60);
    const timerRun = system.dispatch.playDueEvents();

    await system.advanceClock(0);

    expect((await rider.getRide(ride.id)).payment.status).toBe('captured');
    await timerRun;
  });
});

describe('manual mode', () => {
  let rider, ride;

  beforeEach(async () => {
    rider = await system.createRider();
    ride = await rider.bookRide();
    await system.sendRideEvent(ride.id, 'assign_vehicle');
  });

  test('moves an assigned vehicle', async () => {
    const before = await rider.getRide(ride.id);
    await system.advanceClock(60);
    const after = await rider.getRide(ride.id);
    expect(measureDistanceM(before.vehicle, after.vehicle)).toBeGreaterThan(50);
  });

  test('reports no position while paused', async () => {
    const before = await rider.getRide(ride.id);
    await system.sendRideEvent(ride.id, 'pause_positions');
    await system.advanceClock(90);
    expect((await rider.getRide(ride.id)).vehicle).toEqual(before.vehicle);
  });

  test('reports a position at once when resumed', async () => {
    await system.sendRideEvent(ride.id, 'pause_positions');
    await system.advanceClock(40);
    await system.sendRideEvent(ride.id, 'resume_positions');
    expect((await rider.getRide(ride.id)).vehicle.updatedAt).toBe(
      system.clock.now().toISOString()
    );
  });

  test('changes no state by itself', async () => {
    await system.advanceClock(30 * 60);
    expect((await rider.getRide(ride.id)).state).toBe('vehicle_approaching');
  });
});
