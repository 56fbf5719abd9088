// Configures Fastify: limits, the proxy, the access log and common headers.
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  onRequestHookHandler,
  onSendHookHandler,
} from 'fastify';
import { STATUS_BY_ERROR_CODE } from './common/api-error.js';
import { sendApiError } from './common/api-exception.filter.js';
import {
  applyBodyLimit,
  DEFAULT_BODY_LIMIT_BYTES,
} from './common/body-limit.js';
import { sendClientError } from './common/client-error.js';
import type { Clock } from './common/clock.js';
import { getCommonHeaders } from './common/common-headers.js';
import { discardRequest } from './common/discard-request.js';
import type { AppConfig } from './config/app-config.js';
import { logResponse } from './logging/log-response.js';

const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

// Many clients declare JSON on every request, also on a DELETE without a body,
// which Fastify would reject as empty JSON.
const ignoreContentTypeWithoutBody: onRequestHookHandler = (
  { headers },
  _reply,
  done
) => {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
  done();
};

const discardOversizedBody: onSendHookHandler = (
  request,
  reply,
  _payload,
  done
) => {
  if (reply.statusCode === STATUS_BY_ERROR_CODE.payload_too_large) {
    void discardRequest(request.raw).then(() => done());
  } else {
    done();
  }
};

export function createHttpAdapter(
  config: AppConfig,
  clock: Clock
): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    // A request on an open connection is still served during shutdown.
    return503OnClosing: false,
    // These two get the errors before routing, where no hook or filter runs.
    clientErrorHandler: (error, socket) =>
      sendClientError(error, socket, clock),
    frameworkErrors: (
      error: FastifyError,
      _request: FastifyRequest,
      reply: FastifyReply
    ) => sendApiError(reply.headers(getCommonHeaders(clock)), error),
  });

  adapter
    .getInstance()
    .addHook('onRoute', applyBodyLimit)
    .addHook('onRequest', ignoreContentTypeWithoutBody)
    .addHook('onResponse', logResponse)
    .addHook('onSend', discardOversizedBody)
    .addHook('onSend', (_request, reply, payload, done) => {
      reply.headers(getCommonHeaders(clock));
      done(null, payload);
    });
  return adapter;
}
