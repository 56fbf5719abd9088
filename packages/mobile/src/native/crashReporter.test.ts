// Tests that Sentry runs only with consent.

import * as Sentry from '@sentry/react-native';

import { flushPromises } from '../../test/support/nativeTests';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  close: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.org/1';

async function applyConsents(consents, dsn = DSN) {
  const reporter = createCrashReporter(dsn);
  consents.forEach(reporter.setEnabled);
  reporter.reportError(new Error('Test error'));
  await flushPromises();
}

test('does not touch Sentry before consent', async () => {
  await applyConsents([false]);
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('does not start Sentry in a build without a DSN', async () => {
  await applyConsents([true], null);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('reports an error after consent', async () => {
  await applyConsents([true]);
  expect(Sentry.captureException).toHaveBeenCalledTimes(1);
});

test('starts Sentry once for repeated consent', async () => {
  await applyConsents([true, true]);
  expect(Sentry.init).toHaveBeenCalledTimes(1);
});

test('closes Sentry when consent is withdrawn', async () => {
  await applyConsents([true, false]);
  expect(Sentry.close).toHaveBeenCalledTimes(1);
});

test('drops an event that is in progress when consent is withdrawn', async () => {
  await applyConsents([true, false]);
  expect(Sentry.init.mock.lastCall[0].beforeSend({})).toBeNull();
});

test('does not restart Sentry while it is closing', async () => {
  Sentry.close.mockReturnValueOnce(new Promise(() => {}));
  await applyConsents([true, false, true]);
  expect(Sentry.init).toHaveBeenCalledTimes(1);
});

test('scrubs every event', async () => {
  await applyConsents([true]);
  const { beforeSend } = Sentry.init.mock.lastCall[0];
  expect(beforeSend({ user: { id: '1' } }).user).toBeUndefined();
});
