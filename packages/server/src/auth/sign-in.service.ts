// Sign-in by e-mail: sends a code, and exchanges it for a session.
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import { ApiException } from '../common/api-exception.js';
import { Clock } from '../common/clock.js';
import { addMilliseconds } from '../common/duration.js';
import type { Language } from '../common/language.js';
import { AppConfig } from '../config/app-config.js';
import { Database, type Transaction } from '../database/database.js';
import type { SignInCodeRow } from '../database/schema/auth.js';
import { JobQueue } from '../jobs/job-queue.js';
import { MailService } from '../mail/mail.service.js';
import { formatOperatorFooter } from '../mail/operator-footer.js';
import { toUser } from '../users/users.dto.js';
import { UsersService } from '../users/users.service.js';
import type { Session } from './auth.dto.js';
import { SessionsService } from './sessions.service.js';
import {
  assertCodeRequestAllowed,
  CODE_RETENTION_MS,
  computeCodeHmac,
  generateCode,
  isCodeCorrect,
  isCodeExpired,
  MAX_ATTEMPT_COUNT,
} from './sign-in-code.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { buildSignInMail } from './sign-in-mail.js';

function createInvalidCodeException(): ApiException {
  return new ApiException('invalid_code', 'code is wrong, expired or used');
}

@Injectable()
export class SignInService implements OnModuleInit {
  constructor(
    private readonly config: AppConfig,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly areaService: AreaService,
    private readonly mailService: MailService,
    private readonly usersService: UsersService,
    private readonly sessionsService: SessionsService,
    private readonly codesRepository: SignInCodesRepository
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerRecurringTask(
      'purge_sign_in_codes',
      '0 * * * *',
      () =>
        this.codesRepository.deleteCreatedUntil(
          addMilliseconds(this.clock.now(), -CODE_RETENTION_MS)
        )
    );
  }

  /** Never reads the users table, so the answer reveals no account. */
  async sendCode(email: string, language: Language): Promise<void> {
    const code = generateCode();
    const storedCode = await this.storeCode(email, language, code);
    const footerLines = formatOperatorFooter(
      this.areaService.settings.operator
    );
    try {
      await this.mailService.send(
        email,
        buildSignInMail(code, language, footerLines)
      );
    } catch (error) {
      // An unsent code must not replace the previous one or delay a retry. One
      // that was attempted meanwhile stays, so that the daily limit covers it.
      await this.codesRepository.deleteIfUnattempted(storedCode.id);
      throw error;
    }
  }

  async verifyCode(email: string, code: string): Promise<Session> {
    const storedCode = await this.attemptCode(email, code);
    return this.database.transaction(async transaction => {
      // Locks the user before the code, in the same order as account deletion.
      const user = await this.usersService.findOrCreateUser(
        transaction,
        email,
        storedCode.language
      );
      const isFirstUse = await this.codesRepository.markUsed(
        transaction,
        storedCode.id,
        this.clock.now()
      );
      if (!isFirstUse) {
        throw createInvalidCodeException();
      }
      const token = await this.sessionsService.createSession(
        transaction,
        user.id
      );
      return { token, user: toUser(user) };
    });
  }

  deleteCodes(transaction: Transaction, email: string): Promise<void> {
    return this.codesRepository.deleteByEmail(transaction, email);
  }

  private storeCode(
    email: string,
    language: Language,
    code: string
  ): Promise<SignInCodeRow> {
    return this.database.transaction(async transaction => {
      const codes = await this.codesRepository.lockByEmail(transaction, email);
      const now = this.clock.now();
      assertCodeRequestAllowed(codes, now);
      return this.codesRepository.insertCode(transaction, {
        email,
        language,
        codeHmac: computeCodeHmac(this.config.authSecret, email, code),
        createdAt: now,
      });
    });
  }

  // The attempt is committed before the comparison, so that concurrent
  // requests cannot exceed the limit.
  private async attemptCode(
    email: string,
    code: string
  ): Promise<SignInCodeRow> {
    const storedCode = await this.codesRepository.countAttempt(email);
    if (!storedCode || isCodeExpired(storedCode, this.clock.now())) {
      throw createInvalidCodeException();
    }
    if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new ApiException(
        'invalid_code',
        `A code allows ${MAX_ATTEMPT_COUNT} attempts`,
        {
          reason: 'too_many_attempts',
        }
      );
    }
    if (!isCodeCorrect(this.config.authSecret, storedCode, code)) {
      throw createInvalidCodeException();
    }
    return storedCode;
  }
}
