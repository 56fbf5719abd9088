// The access log. It names the route's pattern, because a URL can hold
// coordinates or a search text.
import { Logger } from '@nestjs/common';
import type { onResponseHookHandler } from 'fastify';

const logger = new Logger('Http');

export const logResponse: onResponseHookHandler = (request, reply, done) => {
  logger.log(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.session?.userId,
    },
    'Request completed'
  );
  done();
};
