// Sign-in by e-mail code: accounts, input forms, attempts and lifetime.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { computeCodeHmac } from '../../src/auth/sign-in-code.js';
import { useTestSystem } from '../support/test-system.js';

const system = useTestSystem();
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.org`;
});

function verifyCode(code, address = email) {
  return system.guest.post('/auth/verify').send({ email: address, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function sendWrongCodes(code, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(getWrongCode(code)))
  );
}

describe('accounts', () => {
  test('the first sign-in creates a user with an empty profile', async () => {
    const { body } = await verifyCode(await system.requestCode(email)).expect(
      200
    );

    expect(body.user).toMatchObject({
      email,
      name: null,
      phone: null,
      acceptedTermsVersion: null,
      notificationSettings: {
        rideUpdates: true,
        delays: true,
        reminders: true,
      },
    });
  });

  test('a second sign-in finds the same user', async () => {
    const rider = await system.signIn(email);

    const { body } = await verifyCode(await system.requestCode(email));

    expect(body.user.id).toBe(rider.id);
  });

  test('a new user takes the language of the code request', async () => {
    await system.guest.post('/auth/code').send({ email, language: 'en' });
    const [mail] = system.inbox.listMails(email);

    const { body } = await verifyCode(mail.subject.slice(0, 6));

    expect(body.user.language).toBe('en');
  });

  test('a code request alone creates no user', async () => {
    await system.requestCode(email);

    expect(
      await system.queryRows('select id from users where email = $1', [email])
    ).toEqual([]);
  });
});

describe('input as people type it', () => {
  test('the address is trimmed and case-insensitive', async () => {
    await system.guest
      .post('/auth/code')
      .send({ email: ' Rider@Example.org ' })
      .expect(204);
    const [mail] = system.inbox.listMails('rider@example.org');

    const { body } = await verifyCode(
      mail.subject.slice(0, 6),
      'rider@example.org'
    ).expect(200);

    expect(body.user.email).toBe('rider@example.org');
  });

  test('a domain with an umlaut is stored in its ASCII form', async () => {
    await system.guest
      .post('/auth/code')
      .send({ email: 'rider@Müller.example' })
      .expect(204);
    const [mail] = system.inbox.listMails();

    const { body } = await verifyCode(
      mail.subject.slice(0, 6),
      'rider@müller.example'
    );

    expect(body.user.email).toBe('rider@xn--mller-kva.example');
  });

  test.each([
    ['004217', '004217'],
    ['318204', '318 204'],
    ['318204', ' 318-204\n'],
  ])('the code %s is accepted as %j', async (code, typedCode) => {
    await system.requestCode(email);
    await system.queryRows(
      'update sign_in_codes set code_hmac = $1 where email = $2',
      [computeCodeHmac(system.config.authSecret, email, code), email]
    );

    await verifyCode(typedCode).expect(200);
  });

  test.each(['12345', '1234567', 'abcdef', 123456])(
    'the malformed code %j is a validation error',
    async code => {
      const { body } = await verifyCode(code).expect(400);

      expect(body.fields).toHaveProperty('code');
    }
  );
});

describe('validity of a code', () => {
  test('a wrong code is refused', async () => {
    const code = await system.requestCode(email);

    const { body } = await verifyCode(getWrongCode(code)).expect(401);

    expect(body.code).toBe('invalid_code');
  });

  test('an address without a code gets the answer of a wrong code', async () => {
    const responseWithoutCode = await verifyCode('123456').expect(401);
    const code = await system.requestCode(email);

    await verifyCode(getWrongCode(code)).expect(401, responseWithoutCode.body);
  });

  test("another address's code is refused", async () => {
    const code = await system.requestCode(`other-${email}`);

    await verifyCode(code).expect(401);
  });

  test.each([
    [600, 200],
    [600.001, 401],
  ])('after %f s the answer is %i', async (seconds, expectedStatus) => {
    const code = await system.requestCode(email);

    await system.advanceClock(seconds);

    await verifyCode(code).expect(expectedStatus);
  });

  test('a code works once', async () => {
    const code = await system.requestCode(email);
    await verifyCode(code).expect(200);

    await verifyCode(code).expect(401);
  });

  test('concurrent uses of one code yield one session', async () => {
    const code = await system.requestCode(email);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => verifyCode(code))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401, 401, 401,
    ]);
  });

  test('a newer code replaces the older one', async () => {
    const olderCode = await system.requestCode(email);
    await system.advanceClock(30);
    const newerCode = await system.requestCode(email);

    await verifyCode(olderCode).expect(401);
    await verifyCode(newerCode).expect(200);
  });

  test('a replaced code stays invalid after the newer one is used', async () => {
    const olderCode = await system.requestCode(email);
    await system.advanceClock(30);
    await verifyCode(await system.requestCode(email)).expect(200);

    await verifyCode(olderCode).expect(401);
  });
});

describe('attempts', () => {
  test('the fifth attempt can succeed', async () => {
    const code = await system.requestCode(email);
    await sendWrongCodes(code, 4);

    await verifyCode(code).expect(200);
  });

  test('the sixth attempt is refused even with the right code', async () => {
    const code = await system.requestCode(email);
    await sendWrongCodes(code, 5);

    const { body } = await verifyCode(code).expect(401);

    expect(body).toMatchObject({
      code: 'invalid_code',
      reason: 'too_many_attempts',
    });
  });

  test('only five of 20 concurrent attempts are compared', async () => {
    const responses = await sendWrongCodes(await system.requestCode(email), 20);

    expect(responses.filter(({ body }) => !body.reason)).toHaveLength(5);
  });

  test('a new code has its own attempts', async () => {
    await sendWrongCodes(await system.requestCode(email), 6);
    await system.advanceClock(30);

    await verifyCode(await system.requestCode(email)).expect(200);
  });
});
