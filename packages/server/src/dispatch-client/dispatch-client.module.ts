// Provides the client of the operator's dispatch service.
import { Module } from '@nestjs/common';
import { DispatchClient } from './dispatch-client.service.js';

@Module({ providers: [DispatchClient], exports: [DispatchClient] })
export class DispatchClientModule {}
