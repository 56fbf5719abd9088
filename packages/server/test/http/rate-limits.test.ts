// Request rate limits, with and without a trusted proxy.
import { afterEach, describe, expect, test, vi } from 'vitest';
import { useTestSystem } from '../support/test-system.js';

const LIMITS = {
  RATE_LIMIT_PER_MINUTE: '2',
  OFFER_RATE_LIMIT_PER_MINUTE: '3',
  AUTH_RATE_LIMIT_PER_MINUTE: '4',
  USER_RATE_LIMIT_PER_MINUTE: '5',
};

async function countAcceptedRequests(sendRequest) {
  for (let requestCount = 0; requestCount < 10; requestCount += 1) {
    if ((await sendRequest(requestCount)).status === 429) {
      return requestCount;
    }
  }
  return Infinity;
}

afterEach(() => {
  vi.useRealTimers();
});

describe('without a proxy', () => {
  const system = useTestSystem({ environment: LIMITS });

  test.each([
    ['get', '/area', 2],
    ['get', '/offers', 3],
  ])('%s %s allows %i requests', async (method, path, expectedCount) => {
    expect(await countAcceptedRequests(() => system.guest[method](path))).toBe(
      expectedCount
    );
  });

  test('a refusal says when to retry', async () => {
    await countAcceptedRequests(() => system.guest.get('/stops'));

    const { body, headers } = await system.guest.get('/stops').expect(429);

    expect(body.code).toBe('rate_limited');
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect(Number(headers['retry-after'])).toBeLessThanOrEqual(60);
  });

  test('X-Forwarded-For is ignored', async () => {
    const acceptedCount = await countAcceptedRequests(index =>
      system.guest.get('/legal').set('X-Forwarded-For', `192.0.2.${index}`)
    );

    expect(acceptedCount).toBe(2);
  });

  test('users who share an address each have their own limit', async () => {
    const riders = [await system.signIn(), await system.signIn()];

    for (const rider of riders) {
      expect(await countAcceptedRequests(() => rider.get('/me'))).toBe(5);
    }
  });

  test('the ride stream has the limit of other routes with a session', async () => {
    const rider = await system.signIn();

    expect(
      await countAcceptedRequests(() => rider.get('/rides/1/stream'))
    ).toBe(5);
  });

  test('the limit resets after a minute of system time', async () => {
    await countAcceptedRequests(() => system.guest.get('/places?q=markt'));

    vi.setSystemTime(Date.now() + 60_000);

    await system.guest.get('/places?q=markt').expect(200);
  });
});

describe('behind a trusted proxy', () => {
  const system = useTestSystem({
    environment: { ...LIMITS, TRUSTED_PROXIES: '127.0.0.0/8, ::1' },
  });

  function postCodeRequest(forwardedFor) {
    return system.guest
      .post('/auth/code')
      .set('X-Forwarded-For', forwardedFor)
      .send({});
  }

  test('each client address has its own limit', async () => {
    for (const address of ['192.0.2.1', '192.0.2.2']) {
      expect(await countAcceptedRequests(() => postCodeRequest(address))).toBe(
        4
      );
    }
  });

  test('addresses that the client put into the header are ignored', async () => {
    const acceptedCount = await countAcceptedRequests(index =>
      postCodeRequest(`198.51.100.${index}, 192.0.2.3`)
    );

    expect(acceptedCount).toBe(4);
  });

  test('the addresses of an IPv6 /64 share one limit', async () => {
    expect(
      await countAcceptedRequests(index =>
        postCodeRequest(`2001:db8::${index}`)
      )
    ).toBe(4);
  });
});
