// Writes openapi.json from the controllers. It needs no database or settings.
import { writeFile } from 'node:fs/promises';
import { Controller, Get, HttpStatus, Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import {
  ApiParam,
  ApiResponse,
  DocumentBuilder,
  SwaggerModule,
} from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { apiErrorSchema } from '../src/common/api-error.js';
import { SystemClock } from '../src/common/clock.js';
import type { AppConfig } from '../src/config/app-config.js';
import { rideStreamMessageSchema } from '../src/ride-stream/ride-stream.dto.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

// The stream is a Fastify route, which Nest cannot see. Describing it here
// adds its messages to the components, and so to the app's generated types.
@Controller('rides')
class RideStreamController {
  @Get(':id/stream')
  @ApiParam({ name: 'id', type: String })
  @ApiResponse({
    status: HttpStatus.SWITCHING_PROTOCOLS,
    description: 'A WebSocket; each message has this schema.',
    standardSchema: rideStreamMessageSchema,
  })
  openRideStream(): void {}
}

// Preview mode instantiates no provider, so nothing reads the configuration.
@Module({
  imports: [AppModule.forRoot({} as AppConfig, new SystemClock())],
  controllers: [RideStreamController],
})
class DocumentationModule {}

const baseDocument = new DocumentBuilder()
  .setTitle('Ortolo API')
  .setDescription('The API of the Ortolo rider app. See docs/api.md.')
  .setVersion('1')
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: 'default',
    description: 'Error',
    standardSchema: apiErrorSchema,
  })
  .build();

const application = await NestFactory.create(
  DocumentationModule,
  new FastifyAdapter(),
  { preview: true, logger: ['error'] }
);
const document = SwaggerModule.createDocument(application, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(OUTPUT_FILE, `${JSON.stringify(document, null, 2)}\n`);
await application.close();
