// Welcome, a guest's sign-in, and the code screen.

import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  advanceTime,
  applyChange,
  createProfileRoutes,
  listAnnouncements,
  renderApp,
  SESSION_TOKEN,
} from '../../../test/support';
import { fillField, pressControl } from '../../../test/support/controls';

const EMAIL = 'rider@example.org';

function getButton(name) {
  return screen.getByRole('button', { name });
}

function enterCode(text) {
  return fillField('Six-digit code', text);
}

async function requestCode(email = EMAIL) {
  await fillField('E-mail address', email);
  await pressControl('Send me a code');
}

async function renderCodeScreen() {
  const app = await renderApp({ session: 'signedOut' });
  await requestCode();
  await screen.findByText('Check your e-mail');
  return app;
}

describe('Welcome', () => {
  afterEach(() =>
    applyChange(() => DeviceEventEmitter.emit('keyboardDidHide'))
  );

  test('an e-mail address is trimmed and lower-cased', async () => {
    const { backend } = await renderApp({ session: 'signedOut' });

    await requestCode(' Rider@Example.org ');

    expect(backend.getRequests('POST /auth/code')).toMatchObject([
      { body: { email: EMAIL, language: 'en' } },
    ]);
  });

  test('an invalid e-mail address is reported at its field', async () => {
    const { backend } = await renderApp({ session: 'signedOut' });

    await requestCode('rider@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an address/);
    expect(backend.getRequests('POST /auth/code')).toHaveLength(0);
  });

  test('the daily code limit has its own message', async () => {
    const { backend } = await renderApp({ session: 'signedOut' });
    backend.failRoute('POST /auth/code', 429, {
      code: 'rate_limited',
      reason: 'too_many_codes',
    });

    await requestCode();

    expect(await screen.findByText(/try again tomorrow/)).toBeOnTheScreen();
  });

  test('"Check a fare first" enters as a guest', async () => {
    await renderApp({ session: 'signedOut' });

    await pressControl('Check a fare first');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });

  test('the open keyboard leaves the space to the form', async () => {
    await renderApp({ session: 'signedOut' });

    await applyChange(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} })
    );

    expect(screen.queryByText('Check a fare first')).not.toBeOnTheScreen();
  });

  test('the terms need no account', async () => {
    await renderApp({ session: 'signedOut' });

    await pressControl('Terms');

    expect(await screen.findByText('Cancellation')).toBeOnTheScreen();
  });

  test('a token left by an earlier installation does not sign in', async () => {
    await renderApp({
      session: 'signedOut',
      arrange: ({ platform }) =>
        platform.secureStorage.setItem('sessionToken', SESSION_TOKEN),
    });

    expect(getButton('Send me a code')).toBeOnTheScreen();
  });

  test('an expired session returns to Welcome with a notice', async () => {
    await renderApp({
      arrange: ({ backend }) =>
        backend.failRoute('GET /saved-places', 401, { code: 'unauthorized' }),
    });

    expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  test.each([
    ['004217', '004217'],
    ['318 204', '318204'],
    ['318204 is your Ortolo code', '318204'],
  ])('the input %j signs in with the code %s', async (text, code) => {
    const { backend } = await renderCodeScreen();

    await enterCode(text);

    expect(backend.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: EMAIL, code } },
    ]);
    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  test('a pasted code replaces digits typed before it', async () => {
    const { backend } = await renderCodeScreen();
    await enterCode('31');

    await enterCode('31318 204');

    expect(backend.getRequests('POST /auth/verify')).toMatchObject([
      { body: { code: '318204' } },
    ]);
  });

  test.each([
    [undefined, /wrong or has expired/],
    ['too_many_attempts', /^Too many attempts/],
  ])('a code refused for the reason %s is announced', async (reason, text) => {
    const { backend } = await renderCodeScreen();
    backend.failRoute('POST /auth/verify', 401, {
      code: 'invalid_code',
      reason,
    });

    await enterCode('318204');

    expect(listAnnouncements()).toContainEqual(expect.stringMatching(text));
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('a code entered offline is kept for a retry', async () => {
    const { setOffline } = await renderCodeScreen();
    await setOffline(true);
    await enterCode('318204');
    await setOffline(false);

    await pressControl('Try again');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });

  test('no new code is offered before 30 s have passed', async () => {
    await renderCodeScreen();

    await advanceTime(29_000);

    expect(screen.getByText(/new code in 0:01/)).toBeOnTheScreen();
  });

  test('a new code restarts the countdown', async () => {
    const { backend } = await renderCodeScreen();
    await advanceTime(30_000);

    await pressControl('Send a new code');

    expect(await screen.findByText(/new code in 0:30/)).toBeOnTheScreen();
    expect(backend.getRequests('POST /auth/code')).toHaveLength(2);
  });

  test('a refused resend counts down the server’s delay', async () => {
    const { backend } = await renderCodeScreen();
    await advanceTime(30_000);
    backend.failRoute('POST /auth/code', 429, {
      code: 'rate_limited',
      retryAfterSeconds: 45,
    });

    await pressControl('Send a new code');

    expect(screen.getByText(/new code in 0:45/)).toBeOnTheScreen();
  });

  test('the countdown follows the server’s clock', async () => {
    const { backend, context } = await renderCodeScreen();

    backend.setServerTime(new Date(Date.now() + 60_000).toISOString());
    await applyChange(() => context.api.GET('/health'));

    expect(getButton('Send a new code')).toBeOnTheScreen();
  });

  test('it opens again for the same address within the resend delay', async () => {
    const { backend } = await renderCodeScreen();
    await pressControl('Back');
    backend.failRoute('POST /auth/code', 429, { code: 'rate_limited' });

    await requestCode();

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });
});

test('a guest who signs in returns to the same screen', async () => {
  await renderApp({
    session: 'guest',
    routes: createProfileRoutes(),
  });
  await pressControl('Sign in');
  await requestCode();

  await enterCode('318204');

  expect(screen.getByText('Test Rider')).toBeOnTheScreen();
});
