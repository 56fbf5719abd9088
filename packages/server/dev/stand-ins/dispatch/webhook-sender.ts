// Signs dispatch's webhooks as in Standard Webhooks and posts them.
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { SECOND_MS } from '../../../src/common/duration.js';
import {
  type BookingSnapshot,
  MAX_POSITION_BATCH_SIZE,
  type RidePosition,
} from '../../../src/dispatch-client/dispatch-contract.js';

const TIMEOUT_MS = 10 * SECOND_MS;

export class WebhookSender {
  /** Set it once the server listens. */
  serverUrl = '';
  private readonly signer: Webhook;

  constructor(secret: string) {
    this.signer = new Webhook(secret);
  }

  sendSnapshot(snapshot: BookingSnapshot): Promise<void> {
    return this.sendWebhook('/dispatch/events', snapshot);
  }

  async sendPositions(positions: RidePosition[]): Promise<void> {
    for (
      let index = 0;
      index < positions.length;
      index += MAX_POSITION_BATCH_SIZE
    ) {
      await this.sendWebhook('/dispatch/positions', {
        positions: positions.slice(index, index + MAX_POSITION_BATCH_SIZE),
      });
    }
  }

  /** Rejects unless the server accepts the webhook. */
  private async sendWebhook(path: string, payload: object): Promise<void> {
    const id = randomUUID();
    const body = JSON.stringify(payload);
    // Signatures use system time, not the adjustable clock.
    const sentAt = new Date();
    const response = await fetch(this.serverUrl + path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND_MS)),
        'webhook-signature': this.signer.sign(id, sentAt, body),
      },
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(
        `POST ${path} answered ${response.status}: ${responseText}`
      );
    }
  }
}
