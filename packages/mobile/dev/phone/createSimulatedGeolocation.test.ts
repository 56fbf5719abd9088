// Tests the location of debug phone builds.

import { createSimulatedGeolocation } from './createSimulatedGeolocation';

jest.useFakeTimers();

const API_URL = 'https://api.example.org';
const TILES = { bounds: [11.4, 48.4, 11.6, 48.6] };
const CENTRAL_STOP = { lat: 48.501, lng: 11.5 };

beforeEach(() => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () =>
      Response.json([{ lat: 48.55, lng: 11.5 }, CENTRAL_STOP])
    );
});

test("stands at the stop nearest to the area's centre", async () => {
  const geolocation = createSimulatedGeolocation(API_URL, TILES);
  await jest.runAllTimersAsync();
  expect(geolocation.position).toEqual(CENTRAL_STOP);
});

test('gets a position when the server starts after the app', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  const geolocation = createSimulatedGeolocation(API_URL, TILES);
  await jest.runAllTimersAsync();
  expect(geolocation.position).toEqual(CENTRAL_STOP);
});
