// Calls the operator's dispatch service. Without a valid response in time,
// a method throws 503 `dispatch_unavailable`, unless its result covers that.
import { Injectable, Logger } from '@nestjs/common';
import { ServiceEndpoint } from '../common/service-endpoint.js';
import { AppConfig } from '../config/app-config.js';
import {
  type BookingRequest,
  type BookingSnapshot,
  bookingSnapshotSchema,
  type DispatchOffer,
  type OfferRequest,
  offerResponseSchema,
} from './dispatch-contract.js';

export type BookingResult =
  | { outcome: 'confirmed'; snapshot: BookingSnapshot }
  | { outcome: 'refused' }
  | { outcome: 'unknown' };

function parseSnapshot(body: unknown, rideId: string): BookingSnapshot {
  const snapshot = bookingSnapshotSchema.parse(body);
  if (snapshot.rideId !== rideId) {
    throw new Error(`Expected rideId ${rideId}, received ${snapshot.rideId}`);
  }
  return snapshot;
}

@Injectable()
export class DispatchClient {
  private readonly logger = new Logger(DispatchClient.name);
  private readonly endpoint: ServiceEndpoint;

  constructor(config: AppConfig) {
    this.endpoint = new ServiceEndpoint(
      config.dispatch,
      'dispatch_unavailable'
    );
  }

  listOffers(request: OfferRequest): Promise<DispatchOffer[]> {
    return this.endpoint.sendRequest({
      method: 'POST',
      path: '/offers',
      body: request,
      responses: { 200: body => offerResponseSchema.parse(body).offers },
    });
  }

  async createBooking(
    rideId: string,
    request: BookingRequest
  ): Promise<BookingResult> {
    try {
      return await this.endpoint.sendRequest<BookingResult>({
        method: 'PUT',
        path: `/bookings/${rideId}`,
        body: request,
        responses: {
          200: body => ({
            outcome: 'confirmed',
            snapshot: parseSnapshot(body, rideId),
          }),
          409: () => ({ outcome: 'refused' }),
        },
      });
    } catch (error) {
      this.logger.warn({ err: error, rideId }, 'Booking outcome is unknown');
      return { outcome: 'unknown' };
    }
  }

  /** Resolves to null if dispatch does not know the booking. */
  getBooking(rideId: string): Promise<BookingSnapshot | null> {
    return this.endpoint.sendRequest({
      method: 'GET',
      path: `/bookings/${rideId}`,
      responses: { 200: body => parseSnapshot(body, rideId), 204: () => null },
    });
  }

  /**
   * Resolves to the final snapshot, which shows who cancelled first, or to
   * null if dispatch has not seen the booking. It then refuses it later.
   */
  cancelBooking(rideId: string): Promise<BookingSnapshot | null> {
    return this.endpoint.sendRequest({
      method: 'POST',
      path: `/bookings/${rideId}/cancel`,
      responses: { 200: body => parseSnapshot(body, rideId), 204: () => null },
    });
  }
}
