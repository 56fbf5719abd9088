// Validation of the environment.
import { expect, test } from 'vitest';
import { parseConfig } from './parse-config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/ortolo',
  AREA_DIRECTORY: 'area',
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Ortolo <no-reply@example.org>',
  DISPATCH_URL: 'https://dispatch.example.org',
  DISPATCH_API_KEY: 'dispatch-key',
  DISPATCH_WEBHOOK_SECRET: `whsec_${'a'.repeat(32)}`,
  PROCESSOR_URL: 'https://processor.example.org',
  PROCESSOR_API_KEY: 'processor-key',
};

function parseWithOverrides(overrides) {
  return parseConfig({ ...REQUIRED_VARIABLES, ...overrides });
}

test('the required variables are sufficient', () => {
  expect(parseWithOverrides({})).toMatchObject({
    port: 3000,
    trustedProxies: [],
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('%s has no default', name => {
  expect(() => parseWithOverrides({ [name]: undefined })).toThrow(
    `${name}: is required`
  );
});

test.each([
  ['PORT', 'http'],
  ['DATABASE_URL', 'mysql://127.0.0.1/ortolo'],
  ['AUTH_SECRET', 'a'.repeat(31)],
  ['SMTP_URL', 'mail.example.org:587'],
  ['DISPATCH_URL', 'dispatch.example.org'],
  ['DISPATCH_WEBHOOK_SECRET', 'not base64'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(`${name}: `);
});

test('an error does not quote the value', () => {
  expect(() => parseWithOverrides({ AUTH_SECRET: 'confidential' })).toThrow(
    expect.objectContaining({
      message: expect.not.stringContaining('confidential'),
    })
  );
});

test('an empty variable takes its default', () => {
  expect(parseWithOverrides({ PORT: ' ' }).port).toBe(3000);
});

test('TRUSTED_PROXIES is a list', () => {
  expect(
    parseWithOverrides({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).trustedProxies
  ).toEqual(['10.0.0.0/8', '::1']);
});
