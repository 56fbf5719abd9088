// Configures Fastify: limits, the proxy, the access log and common headers.
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sendApiError } from './common/api-exception.filter.js';
import {
  applyBodyLimit,
  DEFAULT_BODY_LIMIT_BYTES,
} from './common/body-limit.js';
import type { Clock } from './common/clock.js';
import type { AppConfig } from './config/app-config.js';
import { logResponse } from './logging/log-response.js';

const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

export function createHttpAdapter(
  config: AppConfig,
  clock: Clock
): FastifyAdapter {
  const setCommonHeaders = (reply: FastifyReply) => {
    reply.header('X-Server-Time', clock.now().toISOString());
    // A cached response would carry an old server time.
    reply.header('Cache-Control', 'no-store');
  };

  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    // A request on an open connection is still served during shutdown.
    return503OnClosing: false,
    // A malformed URL fails before routing, where no hook or filter runs.
    frameworkErrors: (
      error: FastifyError,
      _request: FastifyRequest,
      reply: FastifyReply
    ) => {
      setCommonHeaders(reply);
      sendApiError(reply, error);
    },
  });

  adapter
    .getInstance()
    .addHook('onRoute', applyBodyLimit)
    .addHook('onResponse', logResponse)
    .addHook('onSend', (_request, reply, payload, done) => {
      setCommonHeaders(reply);
      done(null, payload);
    });
  return adapter;
}
