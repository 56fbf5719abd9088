// Turns every exception, from Nest, Fastify or a service, into an API error.
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ApiException, createValidationException } from './api-exception.js';

const logger = new Logger('ApiExceptionFilter');

function getFrameworkStatus(error: unknown): number | undefined {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  if (error instanceof Error && 'statusCode' in error) {
    return Number(error.statusCode);
  }
  return undefined;
}

// Framework messages can quote the request, so none of them is passed on.
function toApiException(error: unknown): ApiException {
  if (error instanceof ApiException) {
    return error;
  }
  switch (getFrameworkStatus(error)) {
    case 400:
      return createValidationException({
        request: 'The URL or the JSON body is malformed',
      });
    case 404:
    case 414:
      return new ApiException('not_found', 'No such route');
    case 413:
      return new ApiException('payload_too_large', 'The body is too large');
    case 415:
      return createValidationException({
        request: 'Content-Type must be application/json',
      });
    default:
      return new ApiException('internal_error', 'Unexpected server error');
  }
}

export function sendApiError(reply: FastifyReply, error: unknown): void {
  const exception = toApiException(error);
  if (exception.code === 'internal_error') {
    logger.error({ err: error }, 'Request failed');
  } else if (exception.status >= 500) {
    logger.warn({ err: error }, 'Request failed on an unavailable service');
  }
  const { retryAfterSeconds } = exception.details;
  if (retryAfterSeconds !== undefined) {
    reply.header('Retry-After', retryAfterSeconds);
  }
  reply.status(exception.status).send(exception.toBody());
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendApiError(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}
