// The webhooks that dispatch calls. Their signature replaces a session.
import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { BodyLimit } from '../common/body-limit.js';
import { Public } from '../common/public.decorator.js';
import { NoContent } from '../common/response-schema.decorator.js';
import {
  type BookingSnapshot,
  bookingSnapshotSchema,
  type PositionBatch,
  positionBatchSchema,
} from '../dispatch-client/dispatch-contract.js';
import { DispatchUpdatesService } from '../rides/dispatch-updates.service.js';
import { WebhookSignatureGuard } from './webhook-signature.guard.js';

const SNAPSHOT_LIMIT_BYTES = 256 * 1024;
const POSITION_BATCH_LIMIT_BYTES = 4 * 1024 * 1024;

@Controller('dispatch')
@Public()
@UseGuards(WebhookSignatureGuard)
@ApiExcludeController()
export class DispatchWebhooksController {
  constructor(private readonly service: DispatchUpdatesService) {}

  @Post('events')
  @BodyLimit(SNAPSHOT_LIMIT_BYTES)
  @NoContent()
  receiveSnapshot(
    @Body({ schema: bookingSnapshotSchema }) snapshot: BookingSnapshot
  ): Promise<void> {
    return this.service.receiveSnapshot(snapshot);
  }

  @Post('positions')
  @BodyLimit(POSITION_BATCH_LIMIT_BYTES)
  @NoContent()
  receivePositions(
    @Body({ schema: positionBatchSchema }) { positions }: PositionBatch
  ): Promise<void> {
    return this.service.receivePositions(positions);
  }
}
