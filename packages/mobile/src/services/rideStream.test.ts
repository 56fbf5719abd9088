// The stream client's timeouts, backoff and polling.

import { FakeRideStream } from '../../dev/stand-ins/FakeRideStream';
import {
  HEARTBEAT_TIMEOUT_MS,
  openRideStream,
  POLL_INTERVAL_MS,
} from './rideStream';

const HEARTBEAT = { type: 'heartbeat', serverTime: '2027-01-10T08:41:00Z' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function openStream({ isUnreachable = false, random = 1 } = {}) {
  jest.spyOn(Math, 'random').mockReturnValue(random);
  const server = new FakeRideStream(() => ({ type: 'ride', ride: {} }));
  server.isUnreachable = isUnreachable;
  const attemptTimes = [];
  const startTime = Date.now();
  const onPoll = jest.fn();
  const stream = openRideStream({
    apiUrl: 'https://api.ortolo.test/v1',
    rideId: 'ride-1',
    token: 'token-1',
    createSocket(options) {
      attemptTimes.push(Date.now() - startTime);
      return server.createSocket(options);
    },
    onMessage: jest.fn(),
    onPoll,
  });
  jest.advanceTimersByTime(0);
  return { server, stream, attemptTimes, onPoll };
}

function listDelaysInSeconds(attemptTimes) {
  return attemptTimes
    .slice(1)
    .map((time, index) => Math.round((time - attemptTimes[index]) / 100) / 10);
}

test('connects to the ride’s address with the token', () => {
  expect(openStream().server.connectionAttempts).toMatchObject([
    { url: 'wss://api.ortolo.test/v1/rides/ride-1/stream', token: 'token-1' },
  ]);
});

test('closes a silent socket at the heartbeat timeout, and not before', () => {
  const { server } = openStream();
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  expect(server.openSockets.size).toBe(1);
  jest.advanceTimersByTime(1);
  expect(server.openSockets.size).toBe(0);
});

test('a heartbeat restarts the timeout', () => {
  const { server } = openStream();
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  server.sendMessage(HEARTBEAT);
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  expect(server.connectionAttempts).toHaveLength(1);
});

test('the reconnect delay doubles up to 15 s', () => {
  const { attemptTimes } = openStream({ isUnreachable: true });
  jest.advanceTimersByTime(46_000);
  expect(listDelaysInSeconds(attemptTimes)).toEqual([1, 2, 4, 8, 15, 15]);
});

test('jitter shortens the delay by up to half', () => {
  const { attemptTimes } = openStream({ isUnreachable: true, random: 0 });
  jest.advanceTimersByTime(1600);
  expect(listDelaysInSeconds(attemptTimes)).toEqual([0.5, 1]);
});

test('a socket that has delivered a heartbeat resets the delay', () => {
  const { server } = openStream({ isUnreachable: true });
  jest.advanceTimersByTime(4000);
  server.isUnreachable = false;
  jest.advanceTimersByTime(4000);
  server.sendMessage(HEARTBEAT);
  server.closeSockets();
  jest.advanceTimersByTime(1000);
  expect(server.openSockets.size).toBe(1);
});

test('polls at every interval while the socket is down', () => {
  const { onPoll } = openStream({ isUnreachable: true });
  jest.advanceTimersByTime(3 * POLL_INTERVAL_MS);
  expect(onPoll).toHaveBeenCalledTimes(3);
});

test('does not poll while the socket delivers', () => {
  const { onPoll } = openStream();
  jest.advanceTimersByTime(3 * POLL_INTERVAL_MS);
  expect(onPoll).not.toHaveBeenCalled();
});

test('a message that is not JSON counts as a failure', () => {
  const { server } = openStream();
  server.connectionAttempts[0].onMessage('<html>');
  jest.advanceTimersByTime(1000);
  expect(server.connectionAttempts).toHaveLength(2);
});

test('closing releases the socket and every timer', () => {
  const { server, stream } = openStream();
  stream.close();
  expect(server.openSockets.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
