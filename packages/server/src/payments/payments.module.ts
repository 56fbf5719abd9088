// Cards, payments and receipts.
import { Module } from '@nestjs/common';
import { AreaModule } from '../area/area.module.js';
import { ProcessorClientModule } from '../processor-client/processor-client.module.js';
import { UserMailModule } from '../users/user-mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { CardDeletionRepository } from './card-deletion.repository.js';
import { CardDeletionService } from './card-deletion.service.js';
import { PaymentMethodsController } from './payment-methods.controller.js';
import { PaymentMethodsRepository } from './payment-methods.repository.js';
import { PaymentMethodsService } from './payment-methods.service.js';
import { PaymentsRepository } from './payments.repository.js';
import { PaymentsService } from './payments.service.js';
import { ReceiptsRepository } from './receipts.repository.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [AreaModule, ProcessorClientModule, UserMailModule, UsersModule],
  controllers: [PaymentMethodsController],
  providers: [
    CardDeletionRepository,
    CardDeletionService,
    PaymentMethodsRepository,
    PaymentMethodsService,
    PaymentsRepository,
    PaymentsService,
    ReceiptsRepository,
    ReceiptsService,
  ],
  exports: [
    CardDeletionService,
    PaymentMethodsService,
    PaymentsService,
    ReceiptsService,
  ],
})
export class PaymentsModule {}
