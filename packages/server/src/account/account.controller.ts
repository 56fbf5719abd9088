// Routes of data export and account deletion.
import { Controller, Delete, Get } from '@nestjs/common';
import {
  type AuthenticatedSession,
  CurrentSession,
} from '../common/current-session.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import {
  NoContent,
  ResponseSchema,
} from '../common/response-schema.decorator.js';
import { type AccountExport, accountExportSchema } from './account.dto.js';
import { AccountService } from './account.service.js';

@Controller('me')
@RateLimit('auth')
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get('export')
  @ResponseSchema(accountExportSchema)
  exportAccount(
    @CurrentSession() session: AuthenticatedSession
  ): Promise<AccountExport> {
    return this.accountService.exportAccount(session.userId);
  }

  @Delete()
  @NoContent()
  deleteAccount(
    @CurrentSession() session: AuthenticatedSession
  ): Promise<void> {
    return this.accountService.deleteAccount(session.userId);
  }
}
