// The global guard: every route needs a session unless it is @Public().
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ApiException } from '../common/api-exception.js';
import {
  PUBLIC_OPTIONS_KEY,
  type PublicOptions,
} from '../common/public.decorator.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const publicOptions = this.reflector.getAllAndOverride<
      PublicOptions | undefined
    >(PUBLIC_OPTIONS_KEY, [context.getHandler(), context.getClass()]);
    if (publicOptions && !publicOptions.identifyUser) {
      return true;
    }
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    request.session = await this.sessionsService.authenticate(
      request.headers.authorization
    );
    if (!request.session && !publicOptions) {
      throw new ApiException(
        'unauthorized',
        'Authorization must carry a valid bearer token'
      );
    }
    return true;
  }
}
