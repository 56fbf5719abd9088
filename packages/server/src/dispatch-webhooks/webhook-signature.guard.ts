// Admits only requests with a fresh Standard Webhooks signature from dispatch.
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
  type RawBodyRequest,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { ApiException } from '../common/api-exception.js';
import { AppConfig } from '../config/app-config.js';

@Injectable()
export class WebhookSignatureGuard implements CanActivate {
  private readonly webhook: Webhook;

  constructor(config: AppConfig) {
    this.webhook = new Webhook(config.dispatch.webhookSecret);
  }

  canActivate(context: ExecutionContext): boolean {
    const { rawBody = '', headers } = context
      .switchToHttp()
      .getRequest<RawBodyRequest<FastifyRequest>>();
    try {
      // The library allows 5 minutes between the timestamp and system time.
      this.webhook.verify(rawBody, headers as Record<string, string>, {
        jsonParse: false,
      });
    } catch (error) {
      throw new ApiException(
        'unauthorized',
        'webhook-signature is missing or wrong, or webhook-timestamp is stale',
        {},
        { cause: error }
      );
    }
    return true;
  }
}
