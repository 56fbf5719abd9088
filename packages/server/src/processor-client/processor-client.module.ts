// Provides the client of the card processor.
import { Module } from '@nestjs/common';
import { ProcessorClient } from './processor-client.service.js';

@Module({ providers: [ProcessorClient], exports: [ProcessorClient] })
export class ProcessorClientModule {}
