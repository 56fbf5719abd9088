// POST /auth/code: the mail, the resend delay, the daily limit and the purge.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { runJob } from '../support/jobs.js';
import { useTestSystem } from '../support/test-system.js';

const DAY_SECONDS = 24 * 3600;

const system = useTestSystem({ environment: { SMTP_TIMEOUT_MS: '3000' } });
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.org`;
});

function postCodeRequest(body = {}) {
  return system.guest.post('/auth/code').send({ email, ...body });
}

async function requestUnusedCodes(codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await postCodeRequest().expect(204);
    await system.advanceClock(30);
  }
}

function listStoredCodes() {
  return system.queryRows('select * from sign_in_codes where email = $1', [
    email,
  ]);
}

function failNextMail(failureMode = 'error') {
  system.faults.setFault({
    operation: 'send_mail',
    failureMode,
    failureCount: 1,
  });
}

describe('the mail', () => {
  test.each([
    ['en', /^\d{6} is your Ortolo code$/],
    ['de', /^\d{6} ist Ihr Ortolo-Code$/],
  ])('is written in the language %s', async (language, expectedSubject) => {
    await postCodeRequest({ language }).expect(204);

    expect(system.inbox.listMails(email)[0].subject).toMatch(expectedSubject);
  });

  test('follows Accept-Language when the body names no language', async () => {
    await postCodeRequest().set('Accept-Language', 'en-GB,de;q=0.8');

    expect(system.inbox.listMails(email)[0].subject).toContain('is your');
  });

  test('has the code in its text and HTML parts', async () => {
    const code = await system.requestCode(email);

    const [mail] = system.inbox.listMails(email);
    expect(mail.text).toContain(code);
    expect(mail.html).toContain(code);
  });

  test.each([
    'rider',
    'rider@example',
    'rider@example.org, other@example.org',
    'rider@example.org\r\nBcc: other@example.org',
    'rider\u0000@example.org',
    `${'a'.repeat(250)}@example.org`,
  ])('is not sent to the invalid address %j', async address => {
    const mailCount = system.inbox.listMails().length;

    const { body } = await postCodeRequest({ email: address }).expect(400);

    expect(body.fields).toHaveProperty('email');
    expect(system.inbox.listMails()).toHaveLength(mailCount);
  });
});

test('a known and an unknown address get the same answer', async () => {
  await system.signIn(email);

  await postCodeRequest().expect(204, '');
  await postCodeRequest({ email: `unknown-${email}` }).expect(204, '');
});

test('the code is stored only as an HMAC', async () => {
  const code = await system.requestCode(email);

  const [row] = await listStoredCodes();
  expect(row.code_hmac).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(row).map(String)).not.toContain(code);
});

describe('resending', () => {
  test.each([
    [29.999, 429],
    [30, 204],
  ])('after %f s answers %i', async (seconds, expectedStatus) => {
    await postCodeRequest();

    await system.advanceClock(seconds);

    await postCodeRequest().expect(expectedStatus);
  });

  test('too early says how long to wait', async () => {
    await postCodeRequest();
    await system.advanceClock(12);

    const { body } = await postCodeRequest().expect('Retry-After', '18');

    expect(body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 18 });
  });

  test('is allowed at once after the last code was used', async () => {
    await system.signIn(email);

    await postCodeRequest().expect(204);
  });

  test('concurrently sends one mail', async () => {
    await Promise.all(Array.from({ length: 10 }, () => postCodeRequest()));

    expect(system.inbox.listMails(email)).toHaveLength(1);
  });
});

describe('the daily limit', () => {
  test('refuses the eleventh unused code', async () => {
    await requestUnusedCodes(10);

    const { body } = await postCodeRequest().expect(429);

    expect(body.reason).toBe('too_many_codes');
  });

  test('does not count a used code', async () => {
    await requestUnusedCodes(9);
    await system.signIn(email);

    await postCodeRequest().expect(204);
  });

  test('ends 24 hours after the first of the ten codes', async () => {
    await requestUnusedCodes(10);

    await system.advanceClock(DAY_SECONDS - 10 * 30 - 1);
    await postCodeRequest().expect(429).expect('Retry-After', '1');
    await system.advanceClock(1);
    await postCodeRequest().expect(204);
  });
});

describe('an SMTP failure', () => {
  test.each(['error', 'timeout'])(
    'of the kind %s answers mail_unavailable',
    async failureMode => {
      failNextMail(failureMode);

      const { body } = await postCodeRequest().expect(503);

      expect(body.code).toBe('mail_unavailable');
    }
  );

  test('allows a retry at once', async () => {
    failNextMail();
    await postCodeRequest().expect(503);

    await postCodeRequest().expect(204);
  });

  test('leaves the previous code valid', async () => {
    const code = await system.requestCode(email);
    await system.advanceClock(30);
    failNextMail();
    await postCodeRequest().expect(503);

    await system.guest.post('/auth/verify').send({ email, code }).expect(200);
  });
});

test.each([
  [DAY_SECONDS - 1, 1],
  [DAY_SECONDS, 0],
])('a purge after %i s leaves %i code(s)', async (seconds, expectedCount) => {
  await postCodeRequest();
  await system.advanceClock(seconds);

  await runJob(system.app, 'purge_sign_in_codes');

  expect(await listStoredCodes()).toHaveLength(expectedCount);
});
