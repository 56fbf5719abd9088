// The application factory that production, development and tests share.
import fastifyWebsocket from '@fastify/websocket';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { DestinationStream } from 'pino';
import { AppModule } from './app.module.js';
import { ApiExceptionFilter } from './common/api-exception.filter.js';
import { type Clock, SystemClock } from './common/clock.js';
import { getCommonHeaderLines } from './common/common-headers.js';
import { createValidationPipe } from './common/validation.pipe.js';
import type { AppConfig } from './config/app-config.js';
import { createHttpAdapter } from './create-http-adapter.js';
import { JsonLogger } from './logging/json-logger.js';

export interface ApplicationOptions {
  config: AppConfig;
  clock?: Clock;
  /** Defaults to standard output. Nest has one logger per process. */
  logDestination?: DestinationStream;
}

// Clients send nothing on a ride stream.
const MAX_SOCKET_MESSAGE_BYTES = 1024;

/** The caller migrates the database first, and calls `listen` afterwards. */
export async function createApplication({
  config,
  clock = new SystemClock(),
  logDestination,
}: ApplicationOptions): Promise<NestFastifyApplication> {
  const application = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(config, clock),
    createHttpAdapter(config, clock),
    {
      logger: new JsonLogger(config.logLevel, logDestination),
      abortOnError: false,
      // Webhook signatures cover the body's bytes.
      rawBody: true,
    }
  );
  await application.register(fastifyWebsocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
  });
  // The upgrade response is written by the WebSocket server, not by Fastify.
  application
    .getHttpAdapter()
    .getInstance()
    .websocketServer.on('headers', lines =>
      lines.push(...getCommonHeaderLines(clock))
    );
  application.useGlobalFilters(new ApiExceptionFilter());
  application.useGlobalPipes(createValidationPipe());
  return application;
}
