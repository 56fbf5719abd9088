// The processor contract's routes, served by the stand-in.
import {
  authorizationRequestSchema,
  cardRequestSchema,
} from '../../src/processor-client/processor-contract.js';
import {
  type ContractResponse,
  type ContractRoute,
  createLookupResponse,
} from './contract-server.js';
import type { FakeProcessor, PaymentState } from './fake-processor.js';

function createTransitionResponse(
  state: PaymentState | undefined
): ContractResponse {
  return { status: state ? 200 : 404, body: state };
}

export function createProcessorRoutes(
  processor: FakeProcessor
): ContractRoute[] {
  return [
    {
      operation: 'create_card',
      method: 'POST',
      url: '/cards',
      handleCall: ({ body }) => {
        const result = processor.createCard(
          cardRequestSchema.parse(body).cardNumber
        );
        return { status: 'reason' in result ? 402 : 201, body: result };
      },
    },
    {
      operation: 'delete_card',
      method: 'DELETE',
      url: '/cards/:id',
      handleCall: ({ id }) => {
        processor.deleteCard(id);
        return { status: 204 };
      },
    },
    {
      operation: 'authorize_payment',
      method: 'PUT',
      url: '/payments/:id',
      handleCall: ({ id, body }) => {
        const state = processor.authorizePayment(
          id,
          authorizationRequestSchema.parse(body)
        );
        return { status: state.status === 'failed' ? 402 : 200, body: state };
      },
    },
    {
      operation: 'get_payment',
      method: 'GET',
      url: '/payments/:id',
      handleCall: ({ id }) => createLookupResponse(processor.getPayment(id)),
    },
    {
      operation: 'capture_payment',
      method: 'POST',
      url: '/payments/:id/capture',
      handleCall: ({ id }) =>
        createTransitionResponse(processor.capturePayment(id)),
    },
    {
      operation: 'release_payment',
      method: 'POST',
      url: '/payments/:id/release',
      handleCall: ({ id }) =>
        createTransitionResponse(processor.releasePayment(id)),
    },
    {
      operation: 'refund_payment',
      method: 'POST',
      url: '/payments/:id/refund',
      handleCall: ({ id }) =>
        createTransitionResponse(processor.refundPayment(id)),
    },
  ];
}
