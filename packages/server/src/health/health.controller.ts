// The readiness route for load balancers.
import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../common/public.decorator.js';
import { ResponseSchema } from '../common/response-schema.decorator.js';
import { HealthService } from './health.service.js';

const healthSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Get()
  @Public()
  @ResponseSchema(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.healthService.assertReady();
    return { status: 'ok' };
  }
}
