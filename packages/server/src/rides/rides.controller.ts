// The routes for booking, reading, cancelling and rating rides.
import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import {
  type AuthenticatedSession,
  CurrentSession,
} from '../common/current-session.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import { ResponseSchema } from '../common/response-schema.decorator.js';
import { type Receipt, receiptSchema } from '../payments/receipts.dto.js';
import { BookingService } from './booking.service.js';
import { CancellationService } from './cancellation.service.js';
import {
  type CreateRatingRequest,
  createRatingSchema,
  type Rating,
  ratingSchema,
} from './ratings.dto.js';
import { RatingsService } from './ratings.service.js';
import { RideReaderService } from './ride-reader.service.js';
import {
  type ActiveRide,
  activeRideSchema,
  type BookRideRequest,
  bookRideSchema,
  type CancelRideRequest,
  cancelRideSchema,
  type Ride,
  type RidePage,
  type RidePageQuery,
  ridePageQuerySchema,
  ridePageSchema,
  rideSchema,
} from './rides.dto.js';

@Controller('rides')
@RateLimit('user')
export class RidesController {
  constructor(
    private readonly bookingService: BookingService,
    private readonly cancellationService: CancellationService,
    private readonly ratingsService: RatingsService,
    private readonly rideReader: RideReaderService
  ) {}

  @Post()
  @ResponseSchema(rideSchema, { status: HttpStatus.CREATED })
  bookRide(
    @CurrentSession() { userId }: AuthenticatedSession,
    @Body({ schema: bookRideSchema }) request: BookRideRequest
  ): Promise<Ride> {
    return this.bookingService.bookRide(userId, request);
  }

  @Get()
  @ResponseSchema(ridePageSchema)
  listRides(
    @CurrentSession() { userId }: AuthenticatedSession,
    @Query({ schema: ridePageQuerySchema }) { cursor }: RidePageQuery
  ): Promise<RidePage> {
    return this.rideReader.listRides(userId, cursor);
  }

  @Get('active')
  @ResponseSchema(activeRideSchema)
  getActiveRide(
    @CurrentSession() { userId }: AuthenticatedSession
  ): Promise<ActiveRide> {
    return this.rideReader.getActiveRide(userId);
  }

  @Get(':id')
  @ResponseSchema(rideSchema)
  getRide(
    @CurrentSession() { userId }: AuthenticatedSession,
    @IdParam() id: string
  ): Promise<Ride> {
    return this.rideReader.getRide(userId, id);
  }

  @Post(':id/cancel')
  @ResponseSchema(rideSchema)
  cancelRide(
    @CurrentSession() { userId }: AuthenticatedSession,
    @IdParam() id: string,
    @Body({ schema: cancelRideSchema }) request: CancelRideRequest
  ): Promise<Ride> {
    return this.cancellationService.cancelRide(userId, id, request);
  }

  @Post(':id/rating')
  @ResponseSchema(ratingSchema, { status: HttpStatus.CREATED })
  rateRide(
    @CurrentSession() { userId }: AuthenticatedSession,
    @IdParam() id: string,
    @Body({ schema: createRatingSchema }) request: CreateRatingRequest
  ): Promise<Rating> {
    return this.ratingsService.rateRide(userId, id, request);
  }

  @Get(':id/receipts')
  @ResponseSchema(receiptSchema, { isArray: true })
  listReceipts(
    @CurrentSession() { userId }: AuthenticatedSession,
    @IdParam() id: string
  ): Promise<Receipt[]> {
    return this.rideReader.listReceipts(userId, id);
  }
}
