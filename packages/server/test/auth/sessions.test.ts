// Bearer sessions: tokens, expiry, sign-out and the purge.
import { expect, test } from 'vitest';
import { runJob } from '../support/jobs.js';
import { useTestSystem } from '../support/test-system.js';

const DAY_SECONDS = 24 * 3600;
const LIFETIME_SECONDS = 90 * DAY_SECONDS;

const system = useTestSystem();

function listStoredSessions(rider) {
  return system.queryRows('select * from sessions where user_id = $1', [
    rider.id,
  ]);
}

test.each([
  'Bearer',
  'Bearer unknown',
  'Basic cmlkZXI6cmlkZXI=',
  `Bearer ${'a'.repeat(4000)}`,
])('invalid Authorization header %# is refused', async header => {
  const { body } = await system.guest
    .get('/me')
    .set('Authorization', header)
    .expect(401);

  expect(body.code).toBe('unauthorized');
});

test('the scheme is case-insensitive', async () => {
  const rider = await system.signIn();

  await system.guest
    .get('/me')
    .set('Authorization', `bearer ${rider.token}`)
    .expect(200);
});

test('the token is not stored', async () => {
  const rider = await system.signIn();

  expect(JSON.stringify(await listStoredSessions(rider))).not.toContain(
    rider.token
  );
});

test('the stored hash is not a token', async () => {
  const [session] = await listStoredSessions(await system.signIn());

  await system.guest
    .get('/me')
    .auth(session.token_hash, { type: 'bearer' })
    .expect(401);
});

test.each([
  [LIFETIME_SECONDS, 200],
  [LIFETIME_SECONDS + 0.001, 401],
])('a session unused for %f s gets %i', async (seconds, expectedStatus) => {
  const rider = await system.signIn();

  await system.advanceClock(seconds);

  await rider.get('/me').expect(expectedStatus);
});

test('use renews a session', async () => {
  const rider = await system.signIn();
  await system.advanceClock(DAY_SECONDS);
  await rider.get('/me').expect(200);

  await system.advanceClock(LIFETIME_SECONDS);

  await rider.get('/me').expect(200);
});

test('sign-out invalidates the token', async () => {
  const rider = await system.signIn();

  await rider.delete('/auth/session').expect(204);

  await rider.get('/me').expect(401);
});

test("sign-out keeps the user's other sessions", async () => {
  const firstSession = await system.signIn();
  const secondSession = await system.signIn(firstSession.email);

  await firstSession.delete('/auth/session').expect(204);

  await secondSession.get('/me').expect(200);
});

test('the purge deletes expired sessions only', async () => {
  const expiredRider = await system.signIn();
  await system.advanceClock(1);
  const currentRider = await system.signIn();
  await system.advanceClock(LIFETIME_SECONDS);

  await runJob(system.app, 'purge_sessions');

  expect(await listStoredSessions(expiredRider)).toHaveLength(0);
  expect(await listStoredSessions(currentRider)).toHaveLength(1);
});
