// Serves a contract's routes behind an API key, with injected faults.
import type { FastifyInstance } from 'fastify';
import { createHttpServer } from '../loopback-server.js';
import type { FaultInjector, Operation } from './fault-injector.js';

export interface ContractResponse {
  status: number;
  body?: object;
}

export interface ContractRoute {
  operation: Operation;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  /** `id` is the URL's `:id` parameter. */
  handleCall: (call: { id: string; body: unknown }) => ContractResponse;
}

/** Both contracts answer 204 for an id that the service has not seen. */
export function createLookupResponse(
  body: object | undefined
): ContractResponse {
  return { status: body ? 200 : 204, body };
}

export function createContractServer(
  routes: ContractRoute[],
  apiKey: string,
  faults: FaultInjector
): FastifyInstance {
  const server = createHttpServer();
  for (const { operation, method, url, handleCall } of routes) {
    server.route<{ Params: { id: string } }>({
      method,
      url,
      handler: async (request, reply) => {
        if (request.headers.authorization !== `Bearer ${apiKey}`) {
          return reply.code(401).send();
        }
        const failureMode = faults.takeFailureMode(operation);
        if (failureMode === 'error') {
          return reply.code(503).send();
        }
        if (failureMode === 'timeout') {
          // The connection stays open until the caller's timeout closes it.
          reply.hijack();
          return;
        }
        await faults.waitIfPaused(operation, 'request');
        const { status, body } = handleCall({
          id: request.params.id,
          body: request.body,
        });
        await faults.waitIfPaused(operation, 'response');
        if (failureMode === 'drop_response') {
          reply.hijack();
          request.socket.destroy();
          return;
        }
        return reply.code(status).send(body);
      },
    });
  }
  return server;
}
