// GET /offers in the demo town.
import { earthRadius } from '@turf/helpers';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { offerSchema } from '../../src/offers/offers.dto.js';
import { PURGE_OFFERS_TASK } from '../../src/offers/offers.service.js';
import { summarizeError } from '../rides/ride-scenarios.js';
import { runJob } from '../support/jobs.js';
import { useTestSystem } from '../support/test-system.js';

const OUTSIDE_COORDINATE = '48.6,11.5';

const system = useTestSystem();
afterEach(() => vi.restoreAllMocks());

function createCoordinateNorthOfOrigin(distanceM) {
  const [lat, lng] = system.trip.from.split(',').map(Number);
  return `${lat + (distanceM / earthRadius) * (180 / Math.PI)},${lng}`;
}

async function captureDispatchRequest(query) {
  const listOffers = vi.spyOn(system.dispatch, 'listOffers');
  await system.guest.listOffers(query);
  return listOffers.mock.lastCall[0];
}

async function isOfferStored(offer) {
  await runJob(system.app, PURGE_OFFERS_TASK);
  return (
    (await system.queryRows('select id from offers where id = $1', [offer.id]))
      .length === 1
  );
}

test('a guest gets offers that match the published schema', async () => {
  const offer = await system.guest.getOffer();
  expect(offerSchema.strict().parse(offer)).toMatchObject({
    fareCents: 350,
    currency: 'EUR',
  });
});

test('an offer expires after 90 s', async () => {
  const offer = await system.guest.getOffer();
  expect(Date.parse(offer.expiresAt) - system.clock.now().getTime()).toBe(
    90_000
  );
});

test('an offer reserves nothing', async () => {
  await system.guest.getOffer();
  expect([
    ...system.processor.listPayments(),
    ...system.dispatch.listBookings(),
  ]).toEqual([]);
});

test('the fare is the total for all passengers', async () => {
  expect(await system.guest.getOffer({ passengers: 4 })).toMatchObject({
    passengers: 4,
    fareCents: 1100,
  });
});

test('the vehicle is described in the language of the request', async () => {
  const { body } = await system.guest
    .requestOffers()
    .set('Accept-Language', 'en');
  expect(body[0].vehicleDescription).toMatch(/^Blue /);
});

test('dispatch receives three stops at each end, nearest first', async () => {
  const { originStops, destStops } = await captureDispatchRequest();
  for (const stops of [originStops, destStops]) {
    const minutes = stops.map(stop => stop.walkingMinutes);
    expect(minutes).toHaveLength(3);
    expect(minutes).toEqual(minutes.toSorted((left, right) => left - right));
  }
});

test.each([
  [
    'starts before the rider can be there',
    () => ({ pickupFrom: '2027-01-01T00:00:00Z' }),
  ],
  ['names a stop that was no candidate', () => ({ originStopId: 'unknown' })],
  ['has one stop at both ends', offer => ({ destStopId: offer.originStopId })],
])('an offer that %s is dropped', async (_description, getChanges) => {
  const listOffers = system.dispatch.listOffers.bind(system.dispatch);
  vi.spyOn(system.dispatch, 'listOffers').mockImplementation(request =>
    listOffers(request).map(offer => ({ ...offer, ...getChanges(offer) }))
  );
  expect(await system.guest.listOffers()).toEqual([]);
});

test('without a vehicle, the list is empty', async () => {
  system.dispatch.settings.vehiclesAvailable = false;
  expect(await system.guest.listOffers()).toEqual([]);
});

test.each(['from', 'to'])(
  'the refusal says that %s is outside the area',
  async field => {
    const response = await system.guest.requestOffers({
      [field]: OUTSIDE_COORDINATE,
    });
    expect(summarizeError(response)).toMatchObject({
      status: 422,
      code: 'outside_service_area',
      field,
    });
  }
);

test('a trip of 199.9 m is too short', async () => {
  const response = await system.guest.requestOffers({
    to: createCoordinateNorthOfOrigin(199.9),
  });
  expect(summarizeError(response)).toMatchObject({
    status: 422,
    code: 'trip_too_short',
  });
});

test('a trip of exactly 200 m gets offers', async () => {
  expect(
    await system.guest.listOffers({ to: createCoordinateNorthOfOrigin(200) })
  ).not.toEqual([]);
});

test.each([
  ['passengers', { passengers: 0 }],
  ['passengers', { passengers: 5 }],
  ['passengers', { passengers: 1.5 }],
  ['from', { from: '48.5' }],
  ['to', { to: '\0' }],
  ['childSeatCount', { passengers: 1, childSeatCount: 1 }],
  ['childSeatCount', { passengers: 4, childSeatCount: 3 }],
  ['walkingSpeed', { walkingSpeed: 'fast' }],
  ['stepFree', { stepFree: 'maybe' }],
])('the refusal names %s for %j', async (field, query) => {
  const { body } = await system.guest.requestOffers(query).expect(400);
  expect(Object.keys(body.fields)).toContain(field);
});

describe('mobility needs', () => {
  test('reach dispatch, and wheelchair access implies step-free routes', async () => {
    const request = await captureDispatchRequest({
      passengers: 2,
      requiresWheelchairAccess: true,
      childSeatCount: 1,
    });
    expect(request.mobilityNeeds).toEqual({
      requiresWheelchairAccess: true,
      childSeatCount: 1,
      stepFree: true,
      walkingSpeed: 'normal',
    });
  });

  test('that no vehicle meets yield no offer', async () => {
    const query = {
      passengers: 3,
      requiresWheelchairAccess: true,
      childSeatCount: 2,
    };
    expect(await system.guest.listOffers(query)).toEqual([]);
  });

  test('of a slow walker lengthen the walks', async () => {
    const offer = (await system.guest.listOffers({ walkingSpeed: 'slow' })).at(
      -1
    );
    expect(offer.walkToStopMinutes).toBe(Math.ceil(offer.walkToStopM / 50));
  });

  test('in the profile do not override the query', async () => {
    const rider = await system.createRider();
    await rider
      .patch('/me')
      .send({ mobilityNeeds: { requiresWheelchairAccess: true } })
      .expect(200);
    const listOffers = vi.spyOn(system.dispatch, 'listOffers');
    await rider.listOffers();
    expect(
      listOffers.mock.lastCall[0].mobilityNeeds.requiresWheelchairAccess
    ).toBe(false);
  });
});

test('an offer is purged 10 minutes after it expires', async () => {
  const offer = await system.guest.getOffer();
  await system.advanceClock(90 + 599.999);
  expect(await isOfferStored(offer)).toBe(true);
  await system.advanceClock(0.001);
  expect(await isOfferStored(offer)).toBe(false);
});
