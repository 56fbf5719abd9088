// Deletes removed cards at the processor once their payments have settled.
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Executor } from '../database/database.js';
import { type DueWorkHandler, WORK_DUE_CHANNEL } from '../database/due-work.js';
import { PubSubService } from '../database/pub-sub.service.js';
import type {
  CardDeletionRow,
  PaymentMethodRow,
} from '../database/schema/payments.js';
import { ProcessorClient } from '../processor-client/processor-client.service.js';
import { CardDeletionRepository } from './card-deletion.repository.js';

@Injectable()
export class CardDeletionService implements DueWorkHandler<CardDeletionRow> {
  readonly kind = 'card_deletion';

  constructor(
    private readonly clock: Clock,
    private readonly processorClient: ProcessorClient,
    private readonly pubSub: PubSubService,
    private readonly repository: CardDeletionRepository
  ) {}

  async scheduleDeletion(
    executor: Executor,
    { id, processorCardId }: Pick<PaymentMethodRow, 'id' | 'processorCardId'>
  ): Promise<void> {
    const dueAt = this.clock.now();
    await this.repository.insertDeletion(executor, {
      id,
      processorCardId,
      dueAt,
    });
    await this.pubSub.publish(executor, WORK_DUE_CHANNEL, this.kind);
  }

  leaseDueRows(): Promise<CardDeletionRow[]> {
    return this.repository.leaseDueDeletions(this.clock.now());
  }

  async processRow(deletion: CardDeletionRow): Promise<void> {
    await this.processorClient.deleteCard(deletion.processorCardId);
    await this.repository.finishDeletion(deletion.id);
  }

  postponeRow(deletion: CardDeletionRow): Promise<void> {
    return this.repository.postponeDeletion(deletion, this.clock.now());
  }
}
