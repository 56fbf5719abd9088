// The dispatch contract's routes, served by the stand-in.
import {
  bookingRequestSchema,
  offerRequestSchema,
} from '../../../src/dispatch-client/dispatch-contract.js';
import {
  type ContractRoute,
  createLookupResponse,
} from '../contract-server.js';
import type { FakeDispatch } from './fake-dispatch.js';

export function createDispatchRoutes(dispatch: FakeDispatch): ContractRoute[] {
  return [
    {
      operation: 'list_offers',
      method: 'POST',
      url: '/offers',
      handleCall: ({ body }) => ({
        status: 200,
        body: { offers: dispatch.listOffers(offerRequestSchema.parse(body)) },
      }),
    },
    {
      operation: 'create_booking',
      method: 'PUT',
      url: '/bookings/:id',
      handleCall: ({ id, body }) => {
        const snapshot = dispatch.createBooking(
          id,
          bookingRequestSchema.parse(body).offerId
        );
        return { status: snapshot ? 200 : 409, body: snapshot };
      },
    },
    {
      operation: 'get_booking',
      method: 'GET',
      url: '/bookings/:id',
      handleCall: ({ id }) => createLookupResponse(dispatch.getSnapshot(id)),
    },
    {
      operation: 'cancel_booking',
      method: 'POST',
      url: '/bookings/:id/cancel',
      handleCall: ({ id }) => createLookupResponse(dispatch.cancelBooking(id)),
    },
  ];
}
