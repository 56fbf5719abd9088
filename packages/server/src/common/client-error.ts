// Answers a request that Node's HTTP parser rejects before Fastify sees it.
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError } from 'fastify';
import { ApiException, createValidationException } from './api-exception.js';
import type { Clock } from './clock.js';
import { getCommonHeaderLines } from './common-headers.js';
import { discardRequest } from './discard-request.js';

function formatResponse(error: ConnectionError, clock: Clock): string {
  const exception =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiException(
          'payload_too_large',
          'The URL or the headers are too large'
        )
      : createValidationException({
          request: 'The HTTP request is malformed or incomplete',
        });
  const body = JSON.stringify(exception.toBody());
  const lines = [
    `HTTP/1.1 ${exception.status} ${STATUS_CODES[exception.status]}`,
    ...getCommonHeaderLines(clock),
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  return `${lines.join('\r\n')}\r\n\r\n${body}`;
}

/** Node calls it again for each further chunk of the rejected request. */
export function sendClientError(
  error: ConnectionError,
  socket: Socket,
  clock: Clock
): void {
  if (socket.writable) {
    socket.end(formatResponse(error, clock));
    void discardRequest(socket).then(() => socket.destroy());
  }
}
