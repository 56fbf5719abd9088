// The /saved-places routes.
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestSystem } from '../support/test-system.js';

const HOME = { label: 'Home', address: 'Lindenstraße 4', lat: 48.5, lng: 11.5 };

const system = useTestSystem();
let rider;

beforeEach(async () => {
  rider = await system.signIn();
});

function postPlace(overrides = {}) {
  return rider.post('/saved-places').send({ ...HOME, ...overrides });
}

async function listPlaces(owner = rider) {
  return (await owner.get('/saved-places').expect(200)).body;
}

test('a new place is listed', async () => {
  const { body: place } = await postPlace().expect(201);

  expect(await listPlaces()).toEqual([
    { ...HOME, id: place.id, userId: rider.id, kind: 'home' },
  ]);
});

test.each([
  [' HOME ', 'home'],
  ['Zu Hause', 'home'],
  ['work', 'work'],
  ['Arbeit', 'work'],
  ['Homeoffice', 'other'],
  ['constructor', 'other'],
])('the label %j has the kind %s', async (label, expectedKind) => {
  expect((await postPlace({ label })).body.kind).toBe(expectedKind);
});

test('renaming changes only the label and its kind', async () => {
  const { body: place } = await postPlace();

  await rider
    .patch(`/saved-places/${place.id}`)
    .send({ label: 'Work' })
    .expect(200, { ...place, label: 'Work', kind: 'work' });
});

test('places stay in the order of creation after a rename', async () => {
  const { body: firstPlace } = await postPlace();
  await postPlace({ label: 'Gym' });

  await rider.patch(`/saved-places/${firstPlace.id}`).send({ label: 'Zoo' });

  expect((await listPlaces()).map(({ label }) => label)).toEqual([
    'Zoo',
    'Gym',
  ]);
});

test('an empty change returns the place', async () => {
  const { body: place } = await postPlace();

  await rider.patch(`/saved-places/${place.id}`).send({}).expect(200, place);
});

test('half of a coordinate is refused', async () => {
  const { body: place } = await postPlace();

  await rider.patch(`/saved-places/${place.id}`).send({ lat: 48 }).expect(400);
});

test('a deleted place is no longer listed', async () => {
  const { body: place } = await postPlace();

  await rider.delete(`/saved-places/${place.id}`).expect(204);

  expect(await listPlaces()).toEqual([]);
});

test.each([
  [30, 201],
  [31, 400],
])('a label of %i code points answers %i', async (length, expectedStatus) => {
  await postPlace({ label: '𝒜'.repeat(length) }).expect(expectedStatus);
});

test.each([
  ['label', ' '],
  ['address', 'Lindenstraße\u00004'],
  ['address', 'a'.repeat(201)],
  ['lat', 90.1],
  ['lng', '11.5'],
])('an invalid %s is refused (%#)', async (field, value) => {
  const { body } = await postPlace({ [field]: value }).expect(400);

  expect(Object.keys(body.fields)).toEqual([field]);
});

test('21 concurrent requests store the maximum of 20 places', async () => {
  const responses = await Promise.all(
    Array.from({ length: 21 }, () => postPlace())
  );

  const refusals = responses.filter(({ status }) => status === 409);
  expect(refusals.map(({ body }) => body.code)).toEqual([
    'saved_place_limit_reached',
  ]);
  expect(await listPlaces()).toHaveLength(20);
});

test.each([
  '1',
  '%00',
  'a'.repeat(500),
  '00000000-0000-4000-8000-000000000000',
])('unknown id %# is not found', async id => {
  const { body } = await rider.delete(`/saved-places/${id}`).expect(404);

  expect(body.code).toBe('not_found');
});

describe('another user', () => {
  let place;
  let otherRider;

  beforeEach(async () => {
    place = (await postPlace()).body;
    otherRider = await system.signIn();
  });

  test('does not see the place', async () => {
    expect(await listPlaces(otherRider)).toEqual([]);
  });

  test('cannot change the place', async () => {
    await otherRider
      .patch(`/saved-places/${place.id}`)
      .send({ label: 'Other' })
      .expect(404);

    expect(await listPlaces()).toEqual([place]);
  });

  test('cannot delete the place', async () => {
    await otherRider.delete(`/saved-places/${place.id}`).expect(404);

    expect(await listPlaces()).toEqual([place]);
  });

  test("cannot add to the first user's places", async () => {
    await otherRider.post('/saved-places').send({ ...HOME, userId: rider.id });

    expect(await listPlaces()).toEqual([place]);
  });
});
