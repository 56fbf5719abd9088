// Receives booking snapshots and vehicle positions from dispatch.
import { Module } from '@nestjs/common';
import { RidesModule } from '../rides/rides.module.js';
import { DispatchWebhooksController } from './dispatch-webhooks.controller.js';

@Module({ imports: [RidesModule], controllers: [DispatchWebhooksController] })
export class DispatchWebhooksModule {}
