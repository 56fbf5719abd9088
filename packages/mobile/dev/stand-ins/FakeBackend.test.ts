// The behaviour of the backend stand-in that other tests rely on.

import { createBookedRide, RIDE_ID } from '../fixtures';
import { FakeBackend } from './FakeBackend';

function createRequest(path, options) {
  return new Request(`https://api.ortolo.test${path}`, options);
}

test('a request is recorded with its id and body', async () => {
  const backend = new FakeBackend();
  const body = JSON.stringify({ acceptedFeeCents: 350 });

  await backend.fetch(
    createRequest(`/rides/${RIDE_ID}/cancel`, { method: 'POST', body })
  );

  expect(backend.getRequests('POST /rides/{id}/cancel')).toMatchObject([
    { id: RIDE_ID, body: { acceptedFeeCents: 350 } },
  ]);
});

test('an error response carries the server time', async () => {
  const backend = new FakeBackend();
  backend.failRoute('GET /offers', 503, { code: 'dispatch_unavailable' });

  const response = await backend.fetch(createRequest('/offers'));

  expect(response.status).toBe(503);
  expect(response.headers.get('X-Server-Time')).toMatch(/^2027-01-10T08:41/);
});

test('a hanging request ends when it is aborted', async () => {
  const backend = new FakeBackend();
  backend.hangRoute('GET /area');
  const controller = new AbortController();

  const response = backend.fetch(
    createRequest('/area', { signal: controller.signal })
  );
  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});

test('going offline closes the ride stream', () => {
  const backend = new FakeBackend();
  backend.updateRide(createBookedRide());
  const onClose = jest.fn();
  backend.stream.createSocket({
    url: `wss://api.ortolo.test/rides/${RIDE_ID}/stream`,
    token: 'token',
    onMessage: jest.fn(),
    onClose,
  });

  backend.setOffline(true);

  expect(onClose).toHaveBeenCalledTimes(1);
});
