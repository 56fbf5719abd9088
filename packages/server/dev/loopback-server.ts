// The HTTP server setup that the stand-ins and the dev console share.
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';

export const LOOPBACK_HOST = '127.0.0.1';

/** Its handlers parse input with zod; a failure becomes a 400 response. */
export function createHttpServer(): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });
  server.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof z.ZodError)) {
      throw error;
    }
    return reply
      .code(400)
      .send({ code: 'validation_failed', message: z.prettifyError(error) });
  });
  return server;
}
