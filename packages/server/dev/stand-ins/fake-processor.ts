// A card processor with an in-memory ledger.
import { randomUUID } from 'node:crypto';
import cardValidator from 'card-validator';
import type {
  AuthorizationRequest,
  DeclineReason,
  ProcessorPaymentStatus,
  StoredCard,
} from '../../src/processor-client/processor-contract.js';
import { TEST_CARDS } from '../test-cards.js';

export interface LedgerEntry {
  id: string;
  rideId: string;
  amountCents: number;
  status: ProcessorPaymentStatus;
}

export interface PaymentState {
  status: ProcessorPaymentStatus;
  /** Present when `status` is `failed`. */
  reason?: DeclineReason;
}

// A card's behaviour is part of its id, so that it survives a restart.
const ACCEPTED_CARD_PREFIX = 'card_accepted_';
const UNFUNDED_CARD_PREFIX = 'card_unfunded_';

export class FakeProcessor {
  readonly deletedCardIds = new Set<string>();
  private readonly requests = new Map<string, AuthorizationRequest>();
  /** Also holds the ids that were released before their authorization. */
  private readonly states = new Map<string, PaymentState>();

  createCard(cardNumber: string): StoredCard | { reason: DeclineReason } {
    const { card, isValid } = cardValidator.number(cardNumber);
    if (!card || !isValid) {
      return { reason: 'invalid_card' };
    }
    if (cardNumber === TEST_CARDS.refused) {
      return { reason: 'card_declined' };
    }
    const prefix =
      cardNumber === TEST_CARDS.insufficientFunds
        ? UNFUNDED_CARD_PREFIX
        : ACCEPTED_CARD_PREFIX;
    return {
      id: prefix + randomUUID(),
      brand: card.type,
      last4: cardNumber.slice(-4),
    };
  }

  deleteCard(cardId: string): void {
    this.deletedCardIds.add(cardId);
  }

  authorizePayment(id: string, request: AuthorizationRequest): PaymentState {
    const existingState = this.states.get(id);
    if (existingState) {
      return existingState;
    }
    const reason = this.findDeclineReason(request.cardId);
    const state: PaymentState = reason
      ? { status: 'failed', reason }
      : { status: 'authorized' };
    this.requests.set(id, request);
    this.states.set(id, state);
    return state;
  }

  getPayment(id: string): PaymentState | undefined {
    return this.states.get(id);
  }

  capturePayment(id: string): PaymentState | undefined {
    return this.changeStatus(id, 'authorized', 'captured');
  }

  releasePayment(id: string): PaymentState | undefined {
    if (!this.states.has(id)) {
      this.states.set(id, { status: 'released' });
    }
    return this.changeStatus(id, 'authorized', 'released');
  }

  refundPayment(id: string): PaymentState | undefined {
    return this.changeStatus(id, 'captured', 'refunded');
  }

  /** Returns the ledger, oldest first, optionally for one ride. */
  listPayments(rideId?: string): LedgerEntry[] {
    return [...this.states].flatMap(([id, { status }]) => {
      const request = this.requests.get(id);
      return request && (rideId === undefined || request.rideId === rideId)
        ? {
            id,
            rideId: request.rideId,
            amountCents: request.amountCents,
            status,
          }
        : [];
    });
  }

  private findDeclineReason(cardId: string): DeclineReason | undefined {
    if (this.deletedCardIds.has(cardId)) {
      return 'invalid_card';
    }
    if (cardId.startsWith(UNFUNDED_CARD_PREFIX)) {
      return 'insufficient_funds';
    }
    return cardId.startsWith(ACCEPTED_CARD_PREFIX) ? undefined : 'invalid_card';
  }

  private changeStatus(
    id: string,
    from: ProcessorPaymentStatus,
    to: ProcessorPaymentStatus
  ): PaymentState | undefined {
    if (this.states.get(id)?.status === from) {
      this.states.set(id, { status: to });
    }
    return this.states.get(id);
  }
}
