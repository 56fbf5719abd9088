// A rider's cards. Card number and CVC go to the processor and nowhere else.
import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import type { PaymentMethodRow } from '../database/schema/payments.js';
import { ProcessorClient } from '../processor-client/processor-client.service.js';
import { UsersService } from '../users/users.service.js';
import { CardDeletionService } from './card-deletion.service.js';
import {
  type CreatePaymentMethodRequest,
  type PaymentMethod,
  toPaymentMethod,
} from './payment-methods.dto.js';
import { PaymentMethodsRepository } from './payment-methods.repository.js';

const MAX_PAYMENT_METHOD_COUNT = 10;

/** A card is valid through the last day of its expiry month. */
function isCardExpired(card: CreatePaymentMethodRequest, now: Date): boolean {
  // Date.UTC counts months from 0, so this is the month after the expiry.
  return now.getTime() >= Date.UTC(card.expiryYear, card.expiryMonth);
}

function getMethod(methods: PaymentMethodRow[], id: string): PaymentMethodRow {
  const method = methods.find(candidate => candidate.id === id);
  if (!method) {
    throw new ApiException('not_found', `No payment method has the id ${id}`);
  }
  return method;
}

@Injectable()
export class PaymentMethodsService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly cardDeletionService: CardDeletionService,
    private readonly processorClient: ProcessorClient,
    private readonly repository: PaymentMethodsRepository,
    private readonly usersService: UsersService
  ) {}

  async listPaymentMethods(userId: string): Promise<PaymentMethod[]> {
    const methods = await this.repository.listMethods(this.database, userId);
    return methods.map(toPaymentMethod);
  }

  /** The user's card with `id` or, without an id, the default card. */
  async findPaymentMethod(
    transaction: Transaction,
    userId: string,
    id?: string | null
  ): Promise<PaymentMethodRow | undefined> {
    const methods = await this.repository.listMethods(transaction, userId);
    return methods.find(method => (id ? method.id === id : method.isDefault));
  }

  /** The first card becomes the default. */
  async addPaymentMethod(
    userId: string,
    request: CreatePaymentMethodRequest
  ): Promise<PaymentMethod> {
    if (isCardExpired(request, this.clock.now())) {
      throw new ApiException('declined', 'The card has expired', {
        reason: 'card_expired',
      });
    }
    const result = await this.processorClient.createCard(request);
    if (result.outcome === 'declined') {
      throw new ApiException('declined', 'The processor refused the card', {
        reason: result.reason,
      });
    }
    const values = {
      id: randomUUID(),
      userId,
      processorCardId: result.card.id,
      last4: result.card.last4,
      brand: result.card.brand,
      expiryMonth: request.expiryMonth,
      expiryYear: request.expiryYear,
    };
    try {
      return toPaymentMethod(await this.storeMethod(values));
    } catch (error) {
      // The limit is reached, or the account was deleted in the meantime.
      if (error instanceof ApiException) {
        await this.cardDeletionService.scheduleDeletion(this.database, values);
      }
      throw error;
    }
  }

  setDefaultPaymentMethod(userId: string, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const methods = await this.lockMethods(transaction, userId);
      await this.repository.setDefaultMethod(
        transaction,
        getMethod(methods, id)
      );
    });
  }

  /** If the card was the default, the newest remaining card takes over. */
  removePaymentMethod(userId: string, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const methods = await this.lockMethods(transaction, userId);
      const method = getMethod(methods, id);
      await this.deleteMethod(transaction, method);
      const successor = methods.findLast(candidate => candidate !== method);
      if (method.isDefault && successor) {
        await this.repository.setDefaultMethod(transaction, successor);
      }
    });
  }

  /** The caller holds the lock on the user's row. */
  async eraseUserMethods(
    transaction: Transaction,
    userId: string
  ): Promise<void> {
    for (const method of await this.repository.listMethods(
      transaction,
      userId
    )) {
      await this.deleteMethod(transaction, method);
    }
  }

  private storeMethod(
    values: Omit<PaymentMethodRow, 'sequenceNumber' | 'isDefault'>
  ): Promise<PaymentMethodRow> {
    return this.database.transaction(async transaction => {
      const methods = await this.lockMethods(transaction, values.userId);
      if (methods.length >= MAX_PAYMENT_METHOD_COUNT) {
        throw new ApiException(
          'payment_method_limit_reached',
          `A user can store at most ${MAX_PAYMENT_METHOD_COUNT} cards`
        );
      }
      return this.repository.insertMethod(transaction, {
        ...values,
        isDefault: methods.length === 0,
      });
    });
  }

  private async deleteMethod(
    transaction: Transaction,
    method: PaymentMethodRow
  ): Promise<void> {
    await this.repository.deleteMethod(transaction, method.id);
    await this.cardDeletionService.scheduleDeletion(transaction, method);
  }

  // Booking takes the same lock, so it never starts with a removed card.
  private async lockMethods(
    transaction: Transaction,
    userId: string
  ): Promise<PaymentMethodRow[]> {
    await this.usersService.lockUser(transaction, userId);
    return this.repository.listMethods(transaction, userId);
  }
}
