// The request body limit, and a decorator that changes it for one route.
import { RouteConfig } from '@nestjs/platform-fastify';
import type { RouteOptions } from 'fastify';

export const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimitBytes?: number;
  }
}

export function BodyLimit(bodyLimitBytes: number) {
  return RouteConfig({ bodyLimitBytes });
}

/** Fastify's `onRoute` hook: Nest passes on a route's `config` only. */
export function applyBodyLimit(route: RouteOptions): void {
  route.bodyLimit = route.config?.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES;
}
