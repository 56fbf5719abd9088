// Background work that brings payments and bookings in line with the rides.
import { Module } from '@nestjs/common';
import { DispatchClientModule } from '../dispatch-client/dispatch-client.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { RidesModule } from '../rides/rides.module.js';
import { DispatchCancellationHandler } from './dispatch-cancellation.handler.js';
import { DispatchPollHandler } from './dispatch-poll.handler.js';
import { OverdueAttemptHandler } from './overdue-attempt.handler.js';
import { ReconciliationService } from './reconciliation.service.js';
import { SettlementHandler } from './settlement.handler.js';

@Module({
  imports: [DispatchClientModule, PaymentsModule, RidesModule],
  providers: [
    DispatchCancellationHandler,
    DispatchPollHandler,
    OverdueAttemptHandler,
    ReconciliationService,
    SettlementHandler,
  ],
})
export class ReconciliationModule {}
