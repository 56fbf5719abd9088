// The public routes for address search and pin drop.
import { Controller, Get, Query } from '@nestjs/common';
import { Public } from '../common/public.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import { ResponseSchema } from '../common/response-schema.decorator.js';
import type { Place } from './place.js';
import {
  nearestPlaceQuerySchema,
  placeSchema,
  placeSearchQuerySchema,
  type NearestPlaceQuery,
  type PlaceSearchQuery,
} from './places.dto.js';
import { PlacesService } from './places.service.js';

@Controller('places')
@RateLimit('public')
export class PlacesController {
  constructor(private readonly placesService: PlacesService) {}

  @Get()
  @Public()
  @ResponseSchema(placeSchema, { isArray: true })
  searchPlaces(
    @Query({ schema: placeSearchQuerySchema }) query: PlaceSearchQuery
  ): Place[] {
    return this.placesService.searchPlaces(query.q, query.proximity);
  }

  @Get('reverse')
  @Public()
  @ResponseSchema(placeSchema)
  findNearestPlace(
    @Query({ schema: nearestPlaceQuerySchema }) query: NearestPlaceQuery
  ): Place {
    return this.placesService.findNearestPlace(query.coordinate);
  }
}
