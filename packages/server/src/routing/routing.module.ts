// Virtual stops and routes on the area's street graph.
import { Module } from '@nestjs/common';
import { AreaModule } from '../area/area.module.js';
import { RoutingController } from './routing.controller.js';
import { RoutingService } from './routing.service.js';

@Module({
  imports: [AreaModule],
  controllers: [RoutingController],
  providers: [RoutingService],
  exports: [RoutingService],
})
export class RoutingModule {}
