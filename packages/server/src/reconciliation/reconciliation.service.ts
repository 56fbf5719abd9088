// Does the work that table state says is due: at start, at an interval, and
// after each commit that announces some.
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import { WORK_DUE_CHANNEL } from '../database/due-work.js';
import { PubSubService } from '../database/pub-sub.service.js';
import { CardDeletionService } from '../payments/card-deletion.service.js';
import { DispatchCancellationHandler } from './dispatch-cancellation.handler.js';
import { DispatchPollHandler } from './dispatch-poll.handler.js';
import { DueWorkRunner } from './due-work-runner.js';
import { OverdueAttemptHandler } from './overdue-attempt.handler.js';
import { SettlementHandler } from './settlement.handler.js';

@Injectable()
export class ReconciliationService
  implements OnModuleInit, OnApplicationBootstrap, OnModuleDestroy
{
  /** Each kind of work can make only later kinds due. */
  private readonly runners: DueWorkRunner[];
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly config: AppConfig,
    private readonly pubSub: PubSubService,
    overdueAttempts: OverdueAttemptHandler,
    dispatchPolls: DispatchPollHandler,
    dispatchCancellations: DispatchCancellationHandler,
    settlements: SettlementHandler,
    cardDeletions: CardDeletionService
  ) {
    this.runners = [
      overdueAttempts,
      dispatchPolls,
      dispatchCancellations,
      settlements,
      cardDeletions,
    ].map(handler => new DueWorkRunner(handler));
  }

  onModuleInit(): void {
    this.pubSub.subscribe(WORK_DUE_CHANNEL, kind =>
      this.runners.find(runner => runner.handler.kind === kind)?.requestPass()
    );
  }

  onApplicationBootstrap(): void {
    this.startPasses();
    this.timer = setInterval(
      () => this.startPasses(),
      this.config.reconciliationIntervalMs
    );
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.runners.map(runner => runner.stop()));
  }

  /** Resolves when all that is due now, and all that follows, was tried once. */
  async reconcile(): Promise<void> {
    for (const runner of this.runners) {
      await runner.requestPass();
    }
  }

  // The kinds run side by side, so an outage of dispatch delays no settlement.
  private startPasses(): void {
    for (const runner of this.runners) {
      void runner.requestPass();
    }
  }
}
