// The offers route, which guests can use too.
import { Controller, Get, Query } from '@nestjs/common';
import {
  type AuthenticatedSession,
  OptionalSession,
} from '../common/current-session.decorator.js';
import { type Language, RequestLanguage } from '../common/language.js';
import { Public } from '../common/public.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import { ResponseSchema } from '../common/response-schema.decorator.js';
import {
  type Offer,
  type OfferQuery,
  offerQuerySchema,
  offerSchema,
} from './offers.dto.js';
import { OffersService } from './offers.service.js';

@Controller('offers')
export class OffersController {
  constructor(private readonly offersService: OffersService) {}

  @Get()
  @Public({ identifyUser: true })
  @RateLimit('offers')
  @ResponseSchema(offerSchema, { isArray: true })
  listOffers(
    @Query({ schema: offerQuerySchema }) query: OfferQuery,
    @RequestLanguage() language: Language,
    @OptionalSession() session: AuthenticatedSession | undefined
  ): Promise<Offer[]> {
    return this.offersService.listOffers(
      query,
      language,
      session?.userId ?? null
    );
  }
}
