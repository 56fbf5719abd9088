// Live ride snapshots and vehicle positions over a WebSocket.
import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { RidesModule } from '../rides/rides.module.js';
import { RideStreamRoute } from './ride-stream.route.js';
import { RideStreamService } from './ride-stream.service.js';

@Module({
  imports: [AuthModule, RidesModule],
  providers: [RideStreamRoute, RideStreamService],
})
export class RideStreamModule {}
