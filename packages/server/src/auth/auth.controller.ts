// Routes of sign-in and sign-out.
import { Body, Controller, Delete, Post } from '@nestjs/common';
import {
  type AuthenticatedSession,
  CurrentSession,
} from '../common/current-session.decorator.js';
import { type Language, RequestLanguage } from '../common/language.js';
import { Public } from '../common/public.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import {
  NoContent,
  ResponseSchema,
} from '../common/response-schema.decorator.js';
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
  type Session,
  sessionSchema,
} from './auth.dto.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
@RateLimit('auth')
export class AuthController {
  constructor(
    private readonly signInService: SignInService,
    private readonly sessionsService: SessionsService
  ) {}

  @Post('code')
  @Public()
  @NoContent()
  sendCode(
    @Body({ schema: codeRequestSchema }) { email, language }: CodeRequest,
    @RequestLanguage() requestLanguage: Language
  ): Promise<void> {
    return this.signInService.sendCode(email, language ?? requestLanguage);
  }

  @Post('verify')
  @Public()
  @ResponseSchema(sessionSchema)
  verifyCode(
    @Body({ schema: codeVerificationSchema }) { email, code }: CodeVerification
  ): Promise<Session> {
    return this.signInService.verifyCode(email, code);
  }

  @Delete('session')
  @NoContent()
  endSession(@CurrentSession() session: AuthenticatedSession): Promise<void> {
    return this.sessionsService.endSession(session.sessionId);
  }
}
