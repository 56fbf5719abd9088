// Sign-in, sessions, and the guard that makes every route private by default.
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AreaModule } from '../area/area.module.js';
import { MailModule } from '../mail/mail.module.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [AreaModule, MailModule, UsersModule],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    SessionsService,
    SessionsRepository,
    SignInService,
    SignInCodesRepository,
  ],
  exports: [SessionsService, SignInService],
})
export class AuthModule {}
