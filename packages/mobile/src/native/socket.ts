// A WebSocket that authenticates with a bearer header.

import type { Socket, SocketOptions } from '../platform/types';

export function createSocket({
  url,
  token,
  onMessage,
  onClose,
}: SocketOptions): Socket {
  const socket = new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onmessage = event => onMessage(event.data);
  // React Native follows every error event with a close event.
  socket.onclose = () => onClose();

  return {
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      // Android cannot close a socket before its handshake has completed.
      socket.onopen = () => socket.close();
      socket.close();
    },
  };
}
