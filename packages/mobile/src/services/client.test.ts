// What the HTTP client adds to requests and concludes from responses.

import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { NetworkError } from './errors';
import { searchPlaces } from './places';
import { getUser } from './users';

const SERVER_TIME = '2027-01-10T08:41:00.000Z';

function createResponse(
  status,
  body,
  headers = { 'X-Server-Time': SERVER_TIME }
) {
  return new Response(JSON.stringify(body), { status, headers });
}

function fetchUntilAborted(request) {
  return new Promise((_, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('Aborted')))
  );
}

function setUpClient(fetch) {
  const options = {
    baseUrl: 'https://api.example.org',
    fetch: jest.fn(fetch),
    getToken: jest.fn(() => 'first-token'),
    getLanguage: () => 'de',
    onUnauthorized: jest.fn(),
    onServerTime: jest.fn(),
    onUnreachable: jest.fn(),
  };
  return { api: createApiClient(options), ...options };
}

afterEach(() => jest.useRealTimers());

test('a request carries the token and the language', async () => {
  const { api, fetch } = setUpClient(async () => createResponse(200, {}));

  await getUser(api);

  const [{ headers }] = fetch.mock.calls[0];
  expect(headers.get('Authorization')).toBe('Bearer first-token');
  expect(headers.get('Accept-Language')).toBe('de');
});

test('an error response of the backend still reports its time', async () => {
  const { api, onServerTime } = setUpClient(async () =>
    createResponse(503, { code: 'dispatch_unavailable' })
  );

  await expect(getUser(api)).rejects.toMatchObject({
    status: 503,
    body: { code: 'dispatch_unavailable' },
  });

  expect(onServerTime).toHaveBeenCalledWith(SERVER_TIME);
});

test('a response without the server time counts as unreachable', async () => {
  const { api, onUnreachable } = setUpClient(async () =>
    createResponse(200, 'Captive portal', {})
  );

  await expect(getUser(api)).rejects.toThrow(NetworkError);

  expect(onUnreachable).toHaveBeenCalled();
});

test('a request times out after 10 s and not before', async () => {
  jest.useFakeTimers();
  const { api, onUnreachable } = setUpClient(fetchUntilAborted);
  const outcome = getUser(api).catch(error => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onUnreachable).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a request that the caller aborts does not count as unreachable', async () => {
  const { api, onUnreachable } = setUpClient(fetchUntilAborted);
  const controller = new AbortController();
  const search = searchPlaces(api, 'markt', null, controller.signal);

  controller.abort();

  await expect(search).rejects.toThrow('Aborted');
  expect(onUnreachable).not.toHaveBeenCalled();
});

test('a refusal of an earlier token does not end the current session', async () => {
  const { api, getToken, onUnauthorized } = setUpClient(async () =>
    createResponse(401, { code: 'unauthorized' })
  );
  getToken.mockReturnValueOnce('earlier-token');

  await expect(getUser(api)).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
