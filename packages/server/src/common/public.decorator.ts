// Marks a route or controller as reachable without a session.
import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const PUBLIC_OPTIONS_KEY = 'publicOptions';

export interface PublicOptions {
  /** Look up the session if the request has a token, for @OptionalSession(). */
  identifyUser?: boolean;
}

export function Public(options: PublicOptions = {}) {
  return applyDecorators(
    SetMetadata(PUBLIC_OPTIONS_KEY, options),
    // The empty requirement overrides the OpenAPI document's bearer default.
    ApiSecurity({})
  );
}
