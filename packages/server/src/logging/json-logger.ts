// Writes Nest's log calls as JSON lines, with sensitive fields redacted.
import type { LoggerService } from '@nestjs/common';
import {
  type DestinationStream,
  type Level,
  type LevelWithSilent,
  type Logger,
  pino,
} from 'pino';
import { serializeError } from './serialize-error.js';

const SENSITIVE_FIELDS = [
  'authorization',
  'token',
  'cardNumber',
  'cvc',
  'email',
  'phone',
  'lat',
  'lng',
];

// Nest reports every module and route at start.
const STARTUP_CONTEXTS = [
  'NestFactory',
  'InstanceLoader',
  'RoutesResolver',
  'RouterExplorer',
];

/** Accepts `logger.log('Message')` and `logger.log({ fields }, 'Message')`. */
export class JsonLogger implements LoggerService {
  private readonly logger: Logger;

  constructor(level: LevelWithSilent, destination?: DestinationStream) {
    this.logger = pino(
      {
        level,
        timestamp: pino.stdTimeFunctions.isoTime,
        serializers: { err: serializeError },
        redact: SENSITIVE_FIELDS.flatMap(field => [field, `*.${field}`]),
      },
      destination
    );
  }

  debug(...parameters: unknown[]): void {
    this.writeEntry('debug', parameters);
  }

  log(...parameters: unknown[]): void {
    const isStartupEntry = STARTUP_CONTEXTS.some(
      name => name === parameters.at(-1)
    );
    this.writeEntry(isStartupEntry ? 'debug' : 'info', parameters);
  }

  warn(...parameters: unknown[]): void {
    this.writeEntry('warn', parameters);
  }

  error(...parameters: unknown[]): void {
    this.writeEntry('error', parameters);
  }

  // Nest appends the name of the calling logger as the last parameter.
  private writeEntry(level: Level, [first, ...rest]: unknown[]): void {
    const context = rest.pop();
    if (first instanceof Error) {
      this.logger[level]({ context, err: first }, 'Unexpected error');
    } else if (typeof first === 'object') {
      this.logger[level]({ context, ...first }, String(rest[0]));
    } else {
      this.logger[level]({ context }, typeof first === 'string' ? first : '');
    }
  }
}
