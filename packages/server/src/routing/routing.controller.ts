// The public routes for virtual stops and walking routes.
import { Controller, Get, Query } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import { Public } from '../common/public.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import { ResponseSchema } from '../common/response-schema.decorator.js';
import {
  virtualStopSchema,
  walkingRouteSchema,
  walkQuerySchema,
  type VirtualStop,
  type WalkingRoute,
  type WalkQuery,
} from './routing.dto.js';
import { RoutingService } from './routing.service.js';

@Controller()
@RateLimit('public')
export class RoutingController {
  constructor(private readonly routingService: RoutingService) {}

  @Get('stops')
  @Public()
  @ResponseSchema(virtualStopSchema, { isArray: true })
  listStops(): VirtualStop[] {
    return this.routingService.stops;
  }

  @Get('walk')
  @Public()
  @ResponseSchema(walkingRouteSchema)
  getWalkingRoute(
    @Query({ schema: walkQuerySchema }) query: WalkQuery
  ): WalkingRoute {
    const route = this.routingService.findWalkingRoute(
      query.from,
      query.to,
      query
    );
    if (!route) {
      throw new ApiException(
        'no_walking_route',
        'No walkable path connects the coordinates from and to'
      );
    }
    return route;
  }
}
