// Passes the session that the authentication guard found to a route handler.
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface AuthenticatedSession {
  sessionId: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    session?: AuthenticatedSession;
  }
}

export const CurrentSession = createParamDecorator(
  (_data: unknown, context): AuthenticatedSession => {
    const { session } = context.switchToHttp().getRequest<FastifyRequest>();
    if (!session) {
      throw new Error('@CurrentSession() cannot be used on a @Public() route');
    }
    return session;
  }
);

/** For a route with `@Public({ identifyUser: true })`; undefined for a guest. */
export const OptionalSession = createParamDecorator(
  (_data: unknown, context): AuthenticatedSession | undefined =>
    context.switchToHttp().getRequest<FastifyRequest>().session
);
