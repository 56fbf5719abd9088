// Registers the WebSocket /rides/:id/stream directly on Fastify, where a hook
// can refuse the upgrade. Nest's guards and filters do not cover this route.
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendApiError } from '../common/api-exception.filter.js';
import { createValidationException } from '../common/api-exception.js';
import { RideStreamService, type StreamGrant } from './ride-stream.service.js';

const GRANT_PROPERTY = 'streamGrant';

type StreamRequest = FastifyRequest<{ Params: { id: string } }>;

@Injectable()
export class RideStreamRoute implements OnModuleInit {
  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly service: RideStreamService
  ) {}

  onModuleInit(): void {
    const fastify = this.adapterHost.httpAdapter.getInstance<FastifyInstance>();
    fastify.decorateRequest(GRANT_PROPERTY, null);
    fastify.get(
      '/rides/:id/stream',
      {
        websocket: true,
        preValidation: async (request: StreamRequest) => {
          const grant = await this.service.authorizeStream(
            request.headers.authorization,
            request.params.id
          );
          if (!request.ws) {
            throw createValidationException({
              request: 'Must be a WebSocket upgrade',
            });
          }
          request.setDecorator(GRANT_PROPERTY, grant);
        },
        errorHandler: (error, _request, reply) => sendApiError(reply, error),
      },
      (socket, request) =>
        this.service.openStream(
          socket,
          request.getDecorator<StreamGrant>(GRANT_PROPERTY)
        )
    );
  }
}
