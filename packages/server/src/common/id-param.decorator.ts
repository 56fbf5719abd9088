// Reads the `:id` path parameter. A malformed id names no resource, so it is 404.
import { Param, ParseUUIDPipe } from '@nestjs/common';
import { ApiException } from './api-exception.js';

export function IdParam(): ParameterDecorator {
  return Param(
    'id',
    new ParseUUIDPipe({
      exceptionFactory: () => new ApiException('not_found', 'id is not a UUID'),
    })
  );
}
