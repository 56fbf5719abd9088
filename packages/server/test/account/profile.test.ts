// GET and PATCH /me, and PUT /devices.
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem();
let rider;

beforeEach(async () => {
  rider = await system.signIn();
});

function patchProfile(update) {
  return rider.patch('/me').send(update);
}

test('a change is stored', async () => {
  const update = { name: 'Test Rider', language: 'de' };
  await patchProfile(update).expect(200);

  expect((await rider.get('/me')).body).toMatchObject(update);
});

test('fields that a request omits keep their values', async () => {
  const { body: user } = await patchProfile({
    name: 'Test Rider',
    phone: '0991 12345',
  });

  await patchProfile({}).expect(200, user);
});

test('the id and the e-mail address cannot be changed', async () => {
  const { body } = await patchProfile({
    id: crypto.randomUUID(),
    email: 'other@example.org',
  });

  expect(body).toMatchObject({ id: rider.id, email: rider.email });
});

test('one invalid field rejects the whole change', async () => {
  await patchProfile({ name: 'Test Rider', phone: '1' }).expect(400);

  expect((await rider.get('/me')).body.name).toBeNull();
});

test.each([
  ['  Test   Rider\n', 'Test Rider'],
  ["<b>O'Rider</b>; --", "<b>O'Rider</b>; --"],
  ['a'.repeat(100), 'a'.repeat(100)],
])('the name %j is stored as %j', async (name, expectedName) => {
  expect((await patchProfile({ name })).body.name).toBe(expectedName);
});

test('a national phone number is stored as E.164', async () => {
  expect((await patchProfile({ phone: '0991 12345' })).body.phone).toBe(
    '+4999112345'
  );
});

test("the area's terms version is accepted", async () => {
  const { termsVersion } = (await system.guest.get('/area')).body;

  const { body } = await patchProfile({ acceptedTermsVersion: termsVersion });

  expect(body.acceptedTermsVersion).toBe(termsVersion);
});

test.each([
  [{ name: '   ' }, 'name'],
  [{ name: null }, 'name'],
  [{ name: 'a'.repeat(101) }, 'name'],
  [{ name: 'Test\u0000Rider' }, 'name'],
  [{ phone: 'call me' }, 'phone'],
  [{ language: 'fr' }, 'language'],
  [{ acceptedTermsVersion: '1999-01' }, 'acceptedTermsVersion'],
  [{ notificationSettings: { delays: 'no' } }, 'notificationSettings.delays'],
  [{ mobilityNeeds: { childSeatCount: 3 } }, 'mobilityNeeds.childSeatCount'],
  [{ mobilityNeeds: { walkingSpeed: 'fast' } }, 'mobilityNeeds.walkingSpeed'],
])('%j is refused, naming %s', async (update, expectedField) => {
  const { body } = await patchProfile(update).expect(400);

  expect(Object.keys(body.fields)).toEqual([expectedField]);
});

test('concurrent changes of two notification settings are both kept', async () => {
  await Promise.all([
    patchProfile({ notificationSettings: { delays: false } }),
    patchProfile({ notificationSettings: { reminders: false } }),
  ]);

  expect((await rider.get('/me')).body.notificationSettings).toEqual({
    rideUpdates: true,
    delays: false,
    reminders: false,
  });
});

test('mobility needs are stored', async () => {
  const mobilityNeeds = {
    requiresWheelchairAccess: false,
    childSeatCount: 2,
    stepFree: true,
    walkingSpeed: 'slow',
  };

  expect((await patchProfile({ mobilityNeeds })).body.mobilityNeeds).toEqual(
    mobilityNeeds
  );
});

test('wheelchair access implies step-free routes', async () => {
  const { body } = await patchProfile({
    mobilityNeeds: { requiresWheelchairAccess: true, stepFree: false },
  });

  expect(body.mobilityNeeds.stepFree).toBe(true);
});

describe('devices', () => {
  const device = { pushToken: 'installation-1', platform: 'ios' };

  async function listDevices(owner) {
    return (await owner.get('/me/export').expect(200)).body.devices;
  }

  test('a repeated registration stores one device', async () => {
    await Promise.all(
      [1, 2, 3].map(() => rider.put('/devices').send(device).expect(204))
    );

    expect(await listDevices(rider)).toEqual([device]);
  });

  test("a new token replaces the session's old one", async () => {
    const newDevice = { ...device, pushToken: 'installation-2' };
    await rider.put('/devices').send(device);

    await rider.put('/devices').send(newDevice);

    expect(await listDevices(rider)).toEqual([newDevice]);
  });

  test('a token moves to the user who registered it last', async () => {
    const otherRider = await system.signIn();
    await rider.put('/devices').send(device);

    await otherRider.put('/devices').send(device).expect(204);

    expect(await listDevices(rider)).toEqual([]);
    expect(await listDevices(otherRider)).toEqual([device]);
  });

  test('sign-out removes the device', async () => {
    await rider.put('/devices').send(device);

    await rider.delete('/auth/session');

    expect(await listDevices(await system.signIn(rider.email))).toEqual([]);
  });

  test.each([
    { platform: 'web' },
    { pushToken: '' },
    { pushToken: 'a\u0000' },
    { pushToken: 'a'.repeat(513) },
  ])('invalid registration %# is refused', async override => {
    await rider
      .put('/devices')
      .send({ ...device, ...override })
      .expect(400);
  });
});
