// Booking, cancellation, ratings, and every change of a ride's state.
import { Module } from '@nestjs/common';
import { AreaModule } from '../area/area.module.js';
import { DispatchClientModule } from '../dispatch-client/dispatch-client.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { ProcessorClientModule } from '../processor-client/processor-client.module.js';
import { UserMailModule } from '../users/user-mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { BookingAttemptService } from './booking-attempt.service.js';
import { BookingService } from './booking.service.js';
import { CancellationService } from './cancellation.service.js';
import { DispatchUpdatesService } from './dispatch-updates.service.js';
import { RatingsRepository } from './ratings.repository.js';
import { RatingsService } from './ratings.service.js';
import { RideAccountService } from './ride-account.service.js';
import { RideMailService } from './ride-mail.service.js';
import { RidePositionsRepository } from './ride-positions.repository.js';
import { RideReaderRepository } from './ride-reader.repository.js';
import { RideReaderService } from './ride-reader.service.js';
import { RideWriterService } from './ride-writer.service.js';
import { RidesController } from './rides.controller.js';
import { RidesRepository } from './rides.repository.js';

@Module({
  imports: [
    AreaModule,
    DispatchClientModule,
    OffersModule,
    PaymentsModule,
    ProcessorClientModule,
    UserMailModule,
    UsersModule,
  ],
  controllers: [RidesController],
  providers: [
    BookingAttemptService,
    BookingService,
    CancellationService,
    DispatchUpdatesService,
    RatingsRepository,
    RatingsService,
    RideAccountService,
    RideMailService,
    RidePositionsRepository,
    RideReaderRepository,
    RideReaderService,
    RideWriterService,
    RidesRepository,
  ],
  exports: [
    DispatchUpdatesService,
    RideAccountService,
    RideReaderService,
    RideWriterService,
    RidesRepository,
  ],
})
export class RidesModule {}
