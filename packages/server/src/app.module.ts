// The root module: lists every feature, in the order of the import rules.
import { type DynamicModule, Module } from '@nestjs/common';
import { AccountModule } from './account/account.module.js';
import { AreaModule } from './area/area.module.js';
import { AuthModule } from './auth/auth.module.js';
import type { Clock } from './common/clock.js';
import { createRateLimitModule } from './common/rate-limit.js';
import type { AppConfig } from './config/app-config.js';
import { ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DevicesModule } from './devices/devices.module.js';
import { DispatchWebhooksModule } from './dispatch-webhooks/dispatch-webhooks.module.js';
import { HealthModule } from './health/health.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { OffersModule } from './offers/offers.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { PlacesModule } from './places/places.module.js';
import { ReconciliationModule } from './reconciliation/reconciliation.module.js';
import { RideStreamModule } from './ride-stream/ride-stream.module.js';
import { RidesModule } from './rides/rides.module.js';
import { RoutingModule } from './routing/routing.module.js';
import { SavedPlacesModule } from './saved-places/saved-places.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    createRateLimitModule(),
    DatabaseModule,
    JobsModule,
    AreaModule,
    UsersModule,
    PlacesModule,
    RoutingModule,
    SavedPlacesModule,
    DevicesModule,
    OffersModule,
    PaymentsModule,
    AuthModule,
    RidesModule,
    DispatchWebhooksModule,
    RideStreamModule,
    AccountModule,
    ReconciliationModule,
    HealthModule,
  ],
})
export class AppModule {
  static forRoot(config: AppConfig, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      imports: [ConfigModule.forRoot(config, clock)],
    };
  }
}
