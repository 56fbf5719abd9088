// The dev console's JSON routes: inbox, clock, dispatch and processor.

import { expect } from '@playwright/test';

import type { Coordinate } from '../../packages/mobile/src/platform/map';
import type { Payment } from '../../packages/mobile/src/services/types';

type DispatchEventType =
  | 'assign_vehicle'
  | 'report_arrival'
  | 'confirm_boarding'
  | 'delay_dropoff'
  | 'complete_dropoff'
  | 'report_no_show'
  | 'cancel_booking'
  | 'refund_payment'
  | 'pause_positions'
  | 'resume_positions';

type LedgerEntry = Pick<Payment, 'id' | 'rideId' | 'amountCents' | 'status'>;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface DispatchSettings {
  simulationMode?: 'automatic' | 'manual';
  vehiclesAvailable?: boolean;
}

export class DevConsole {
  constructor(readonly url: string) {}

  getTestLogin(): Promise<{ email: string; location: Coordinate }> {
    return this.sendRequest('GET', '/test-login');
  }

  /** Newest first. */
  listMails(to: string): Promise<Mail[]> {
    return this.sendRequest('GET', `/mail?${new URLSearchParams({ to })}`);
  }

  async waitForSignInCode(email: string): Promise<string> {
    let code = '';
    await expect(async () => {
      const [newestMail] = await this.listMails(email);
      code = /\d{6}/.exec(newestMail?.subject ?? '')?.[0] ?? '';
      expect(code, `sign-in code for ${email}`).not.toBe('');
    }).toPass({ timeout: 15_000 });
    return code;
  }

  /** The app learns the new time from the server's next response or heartbeat. */
  async advanceClock(seconds: number): Promise<void> {
    await this.sendRequest('POST', '/clock/advance', { seconds });
  }

  async updateDispatchSettings(settings: DispatchSettings): Promise<void> {
    await this.sendRequest('PATCH', '/dispatch/settings', settings);
  }

  async sendRideEvent(
    rideId: string,
    type: DispatchEventType,
    details?: { pickupEtaMinutes?: number; delayMinutes?: number }
  ): Promise<void> {
    await this.sendRequest('POST', `/dispatch/rides/${rideId}/events`, {
      type,
      ...details,
    });
  }

  /** Plays a booked ride to its drop-off. */
  async completeRide(rideId: string): Promise<void> {
    await this.sendRideEvent(rideId, 'assign_vehicle');
    await this.sendRideEvent(rideId, 'confirm_boarding');
    await this.sendRideEvent(rideId, 'complete_dropoff');
  }

  /** The processor's own ledger, for all riders unless `rideId` is given. */
  async listPayments(rideId?: string): Promise<LedgerEntry[]> {
    const payments = await this.sendRequest<LedgerEntry[]>(
      'GET',
      '/processor/payments'
    );
    return payments.filter(payment => !rideId || payment.rideId === rideId);
  }

  private async sendRequest<Body>(
    method: string,
    path: string,
    body?: object
  ): Promise<Body> {
    const response = await fetch(this.url + path, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
