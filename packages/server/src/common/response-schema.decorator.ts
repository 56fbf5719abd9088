// Sets a route's success status and documents its body in the OpenAPI file.
import { applyDecorators, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

interface ResponseOptions {
  status?: HttpStatus;
  /** The body is an array whose items have the schema. */
  isArray?: boolean;
}

export function ResponseSchema(
  schema: z.ZodType,
  { status = HttpStatus.OK, isArray = false }: ResponseOptions = {}
) {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema, isArray })
  );
}

export function NoContent() {
  const status = HttpStatus.NO_CONTENT;
  return applyDecorators(HttpCode(status), ApiResponse({ status }));
}
