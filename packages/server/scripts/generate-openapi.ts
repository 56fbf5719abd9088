// Writes openapi.json from the controllers. It needs no database or settings.
import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../src/app.module.js';
import { apiErrorSchema } from '../src/common/api-error.js';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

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

// Preview mode resolves the module graph without instantiating a provider.
const application = await NestFactory.create(
  AppModule.forRoot({} as never, {} as never),
  new FastifyAdapter(),
  { preview: true, logger: ['error'] }
);
const document = SwaggerModule.createDocument(application, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(OUTPUT_FILE, `${JSON.stringify(document, null, 2)}\n`);
await application.close();
