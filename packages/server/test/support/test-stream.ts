// A client of a ride's WebSocket that records every message.
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { RideStreamMessage } from '../../src/ride-stream/ride-stream.dto.js';
import { waitUntil } from './wait-until.js';

export class TestStream {
  readonly messages: RideStreamMessage[] = [];
  private readCount = 0;
  private closeCode: number | undefined;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', data => this.messages.push(JSON.parse(String(data))));
    socket.on('close', code => (this.closeCode = code));
  }

  /** Rejects with "Unexpected server response: STATUS" if it is refused. */
  static async openSocket(url: string, headers = {}): Promise<TestStream> {
    const stream = new TestStream(new WebSocket(url, { headers }));
    await once(stream.socket, 'open');
    return stream;
  }

  /** Resolves to the next unread message that matches, and skips the others. */
  waitForMessage(
    isMatch: (message: RideStreamMessage) => boolean = () => true
  ): Promise<RideStreamMessage> {
    return waitUntil(() => {
      while (this.readCount < this.messages.length) {
        const message = this.messages[this.readCount++];
        if (message && isMatch(message)) {
          return message;
        }
      }
      return undefined;
    });
  }

  /** Resolves to the close code. */
  waitForClose(): Promise<number> {
    return waitUntil(() => this.closeCode);
  }

  close(): void {
    this.socket.close();
  }
}
