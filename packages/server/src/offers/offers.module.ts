// Trip quotes from dispatch.
import { Module } from '@nestjs/common';
import { AreaModule } from '../area/area.module.js';
import { DispatchClientModule } from '../dispatch-client/dispatch-client.module.js';
import { RoutingModule } from '../routing/routing.module.js';
import { OffersController } from './offers.controller.js';
import { OffersRepository } from './offers.repository.js';
import { OffersService } from './offers.service.js';
import { TripPlannerService } from './trip-planner.service.js';

@Module({
  imports: [AreaModule, DispatchClientModule, RoutingModule],
  controllers: [OffersController],
  providers: [OffersRepository, OffersService, TripPlannerService],
  exports: [OffersService],
})
export class OffersModule {}
