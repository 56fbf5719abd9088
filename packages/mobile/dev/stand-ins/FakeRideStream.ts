// Stand-in for the sockets of the ride stream.

import type { Socket, SocketOptions } from '../../src/platform/types';
import type { RideStreamMessage } from '../../src/services/types';

export class FakeRideStream {
  /** Every connection attempt, oldest first. */
  readonly connectionAttempts: SocketOptions[] = [];
  readonly openSockets = new Set<SocketOptions>();
  /** While true, connection attempts fail. */
  isUnreachable = false;

  /** @param getFirstMessage Returns what a new connection to `url` receives. */
  constructor(
    private readonly getFirstMessage: (url: string) => RideStreamMessage | null
  ) {}

  createSocket = (options: SocketOptions): Socket => {
    this.connectionAttempts.push(options);
    this.openSockets.add(options);
    const handshakeTimer = setTimeout(() => this.finishHandshake(options), 0);
    return {
      close: () => {
        clearTimeout(handshakeTimer);
        this.openSockets.delete(options);
      },
    };
  };

  sendMessage(message: RideStreamMessage): void {
    [...this.openSockets].forEach(socket =>
      socket.onMessage(JSON.stringify(message))
    );
  }

  /** Closes the open sockets from the server's side. */
  closeSockets(): void {
    [...this.openSockets].forEach(socket => this.closeSocket(socket));
  }

  private closeSocket(socket: SocketOptions): void {
    if (this.openSockets.delete(socket)) {
      socket.onClose();
    }
  }

  private finishHandshake(socket: SocketOptions): void {
    const message = this.getFirstMessage(socket.url);
    if (this.isUnreachable) {
      this.closeSocket(socket);
    } else if (message && this.openSockets.has(socket)) {
      socket.onMessage(JSON.stringify(message));
    }
  }
}
