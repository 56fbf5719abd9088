// Calls the card processor. Without a valid response in time, a method throws
// 503 `processor_unavailable`, unless its result covers that.
import { Injectable, Logger } from '@nestjs/common';
import { ServiceEndpoint } from '../common/service-endpoint.js';
import { AppConfig } from '../config/app-config.js';
import {
  type AuthorizationRequest,
  type CardRequest,
  type DeclineReason,
  declineSchema,
  processorPaymentSchema,
  type ProcessorPaymentStatus,
  type StoredCard,
  storedCardSchema,
} from './processor-contract.js';

interface Decline {
  outcome: 'declined';
  reason: DeclineReason;
}

export type CardResult = { outcome: 'stored'; card: StoredCard } | Decline;

export type AuthorizationResult =
  { outcome: 'authorized' } | Decline | { outcome: 'unknown' };

function parseDecline(body: unknown): Decline {
  return { outcome: 'declined', reason: declineSchema.parse(body).reason };
}

function parseStatus(body: unknown): ProcessorPaymentStatus {
  return processorPaymentSchema.parse(body).status;
}

function parseAuthorization(body: unknown): AuthorizationResult {
  const status = parseStatus(body);
  if (status !== 'authorized') {
    throw new Error(`Expected status authorized, received ${status}`);
  }
  return { outcome: 'authorized' };
}

@Injectable()
export class ProcessorClient {
  private readonly logger = new Logger(ProcessorClient.name);
  private readonly endpoint: ServiceEndpoint;

  constructor(config: AppConfig) {
    this.endpoint = new ServiceEndpoint(
      config.processor,
      'processor_unavailable'
    );
  }

  createCard(request: CardRequest): Promise<CardResult> {
    return this.endpoint.sendRequest<CardResult>({
      method: 'POST',
      path: '/cards',
      body: request,
      responses: {
        201: body => ({
          outcome: 'stored',
          card: storedCardSchema.parse(body),
        }),
        402: parseDecline,
      },
    });
  }

  /** Also succeeds for a card that is already deleted. */
  deleteCard(cardId: string): Promise<void> {
    return this.endpoint.sendRequest({
      method: 'DELETE',
      path: `/cards/${cardId}`,
      responses: { 204: () => undefined },
    });
  }

  async authorizePayment(
    paymentId: string,
    request: AuthorizationRequest
  ): Promise<AuthorizationResult> {
    try {
      return await this.endpoint.sendRequest({
        method: 'PUT',
        path: `/payments/${paymentId}`,
        body: request,
        responses: { 200: parseAuthorization, 402: parseDecline },
      });
    } catch (error) {
      this.logger.warn(
        { err: error, paymentId },
        'Authorization outcome is unknown'
      );
      return { outcome: 'unknown' };
    }
  }

  /** Resolves to null if the processor has not seen `paymentId`. */
  getPaymentStatus(paymentId: string): Promise<ProcessorPaymentStatus | null> {
    return this.endpoint.sendRequest({
      method: 'GET',
      path: `/payments/${paymentId}`,
      responses: { 200: parseStatus, 204: () => null },
    });
  }

  capturePayment(paymentId: string): Promise<ProcessorPaymentStatus> {
    return this.sendTransition(paymentId, 'capture');
  }

  /** Releasing an id that the processor has not seen blocks its later use. */
  releasePayment(paymentId: string): Promise<ProcessorPaymentStatus> {
    return this.sendTransition(paymentId, 'release');
  }

  refundPayment(paymentId: string): Promise<ProcessorPaymentStatus> {
    return this.sendTransition(paymentId, 'refund');
  }

  /**
   * Resolves to the resulting status. A transition that does not apply, such
   * as the release of a captured payment, leaves the status unchanged.
   */
  private sendTransition(
    paymentId: string,
    transition: 'capture' | 'release' | 'refund'
  ): Promise<ProcessorPaymentStatus> {
    return this.endpoint.sendRequest({
      method: 'POST',
      path: `/payments/${paymentId}/${transition}`,
      responses: { 200: parseStatus },
    });
  }
}
