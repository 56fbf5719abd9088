// The browser's `fetch` and WebSocket, which fail while the simulated phone
// is offline.

import type { Socket, SocketOptions } from '../../src/platform/types';
import type { FakeNetworkStatus } from '../stand-ins/FakeNetworkStatus';

export async function fetchWhileConnected(
  network: FakeNetworkStatus,
  request: Request
): Promise<Response> {
  const response = network.isConnected ? await fetch(request) : null;
  // The connection may have been lost while the request was under way.
  if (!response || !network.isConnected) {
    throw new TypeError('Network request failed');
  }
  return response;
}

export function openSocketWhileConnected(
  network: FakeNetworkStatus,
  { url, token, onMessage, onClose }: SocketOptions
): Socket {
  if (!network.isConnected) {
    const failureTimer = setTimeout(onClose, 0);
    return { close: () => clearTimeout(failureTimer) };
  }

  // Vite's proxy turns the parameter into the bearer header.
  const socket = new WebSocket(`${url}?token=${encodeURIComponent(token)}`);
  const closeSocket = () => {
    removeNetworkListener();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
  const handleDisconnect = () => {
    closeSocket();
    onClose();
  };
  const removeNetworkListener = network.onChange(isConnected => {
    if (!isConnected) {
      handleDisconnect();
    }
  });
  socket.onmessage = event => onMessage(event.data);
  socket.onclose = handleDisconnect;
  return { close: closeSocket };
}
