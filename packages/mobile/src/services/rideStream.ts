// The client of a ride's WebSocket. It reconnects until it is closed, and asks
// for polling whenever the socket delivers nothing.

import { getBackoffDelayMs } from '../helpers/backoff';
import type { PlatformServices, Socket } from '../platform/types';
import type { RideStreamMessage } from './types';

/** The server sends a heartbeat every 10 s; two in a row may be late. */
export const HEARTBEAT_TIMEOUT_MS = 25_000;
export const POLL_INTERVAL_MS = 5000;

interface RideStreamOptions {
  apiUrl: string;
  rideId: string;
  token: string;
  createSocket: PlatformServices['createSocket'];
  onMessage: (message: RideStreamMessage) => void;
  /** The socket is down, so the ride should be fetched over HTTP. */
  onPoll: () => void;
}

export interface RideStream {
  /** Opens a new socket at once; its first message is a fresh snapshot. */
  reconnect(): void;
  close(): void;
}

export function openRideStream(options: RideStreamOptions): RideStream {
  const { apiUrl, rideId, token, createSocket, onMessage, onPoll } = options;
  const url = `${apiUrl.replace(/^http/, 'ws')}/rides/${rideId}/stream`;

  let socket: Socket | null = null;
  let isReceiving = false;
  let failureCount = 0;
  /** The heartbeat timeout while there is a socket, else the backoff delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(onTimeout: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    socket?.close();
    socket = null;
    isReceiving = false;
  }

  function openSocket() {
    closeSocket();
    restartTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
    socket = createSocket({
      url,
      token,
      onMessage: handleData,
      onClose: handleFailure,
    });
  }

  function handleData(data: string) {
    const message = parseMessage(data);
    if (!message) {
      handleFailure();
      return;
    }
    isReceiving = true;
    // A server that drops each socket after the snapshot is still failing.
    if (message.type !== 'ride') {
      failureCount = 0;
    }
    restartTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
    onMessage(message);
  }

  function handleFailure() {
    const wasReceiving = isReceiving;
    closeSocket();
    restartTimer(openSocket, getBackoffDelayMs(failureCount));
    failureCount += 1;
    if (wasReceiving) {
      onPoll();
    }
  }

  const pollTimer = setInterval(() => {
    if (!isReceiving) {
      onPoll();
    }
  }, POLL_INTERVAL_MS);
  openSocket();

  return {
    reconnect: openSocket,
    close() {
      clearInterval(pollTimer);
      closeSocket();
    },
  };
}

function parseMessage(data: string): RideStreamMessage | null {
  try {
    return JSON.parse(data) as RideStreamMessage | null;
  } catch {
    return null;
  }
}
