// Per-route rate limits. Each instance counts in its own memory.
import {
  applyDecorators,
  type DynamicModule,
  type ExecutionContext,
  Injectable,
  SetMetadata,
  UseGuards,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import {
  ThrottlerGuard,
  type ThrottlerLimitDetail,
  ThrottlerModule,
} from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import { AppConfig, type RateLimitTier } from '../config/app-config.js';
import { ApiException } from './api-exception.js';
import { MINUTE_MS } from './duration.js';
import { FixedWindowStorage } from './fixed-window-storage.js';

export const RATE_LIMIT_TIER_KEY = 'rateLimitTier';

export function createRateLimitException(
  limit: number,
  retryAfterSeconds: number
): ApiException {
  return new ApiException(
    'rate_limited',
    `This route allows ${limit} requests per minute`,
    { retryAfterSeconds }
  );
}

@Injectable()
class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(
    request: FastifyRequest
  ): Promise<string> {
    return request.session?.userId ?? super.getTracker(request);
  }

  protected override throwThrottlingException(
    _context: ExecutionContext,
    { limit, timeToBlockExpire }: ThrottlerLimitDetail
  ): Promise<void> {
    throw createRateLimitException(limit, timeToBlockExpire);
  }
}

/**
 * Limits a route, or each route of a controller, per user if it has a
 * session and per client address otherwise. Apply it at one level only.
 */
export function RateLimit(tier: RateLimitTier) {
  return applyDecorators(
    SetMetadata(RATE_LIMIT_TIER_KEY, tier),
    UseGuards(RateLimitGuard)
  );
}

export function createRateLimitModule(): DynamicModule {
  return ThrottlerModule.forRootAsync({
    inject: [AppConfig, Reflector],
    useFactory: (config: AppConfig, reflector: Reflector) => {
      const getLimit = (context: ExecutionContext) => {
        const tier = reflector.getAllAndOverride<RateLimitTier>(
          RATE_LIMIT_TIER_KEY,
          [context.getHandler(), context.getClass()]
        );
        return config.rateLimitsPerMinute[tier];
      };
      return {
        setHeaders: false,
        storage: new FixedWindowStorage(),
        throttlers: [{ ttl: MINUTE_MS, limit: getLimit }],
      };
    },
  });
}
