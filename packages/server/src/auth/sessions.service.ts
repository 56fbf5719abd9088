// Bearer sessions: creation, lookup, renewal and ending.
import { createHash, randomBytes } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { AuthenticatedSession } from '../common/current-session.decorator.js';
import { addMilliseconds, DAY_MS } from '../common/duration.js';
import {
  Database,
  type Executor,
  type Transaction,
} from '../database/database.js';
import { PubSubService } from '../database/pub-sub.service.js';
import { JobQueue } from '../jobs/job-queue.js';
import { SessionsRepository } from './sessions.repository.js';

/** Carries the id of each deleted session, so that its streams are closed. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** Use renews a session, but at most this often, to keep reads free of writes. */
const RENEWAL_INTERVAL_MS = DAY_MS;
const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly pubSubService: PubSubService,
    private readonly jobQueue: JobQueue,
    private readonly sessionsRepository: SessionsRepository
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerRecurringTask('purge_sessions', '0 * * * *', () =>
      this.purgeExpiredSessions()
    );
  }

  /** Returns the token; only its hash is stored. */
  async createSession(executor: Executor, userId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const now = this.clock.now();
    await this.sessionsRepository.insertSession(executor, {
      userId,
      tokenHash: hashToken(token),
      createdAt: now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    });
    return token;
  }

  async authenticate(
    authorizationHeader: string | undefined
  ): Promise<AuthenticatedSession | undefined> {
    const token = authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) {
      return undefined;
    }
    const session = await this.sessionsRepository.findByTokenHash(
      hashToken(token)
    );
    const now = this.clock.now();
    if (!session || session.expiresAt < now) {
      return undefined;
    }
    const renewedExpiry = addMilliseconds(now, SESSION_LIFETIME_MS);
    if (
      renewedExpiry >= addMilliseconds(session.expiresAt, RENEWAL_INTERVAL_MS)
    ) {
      await this.sessionsRepository.updateExpiry(session.id, renewedExpiry);
    }
    return { sessionId: session.id, userId: session.userId };
  }

  async listSessions(
    userId: string
  ): Promise<{ createdAt: string; expiresAt: string }[]> {
    const sessions = await this.sessionsRepository.listByUser(userId);
    return sessions.map(session => ({
      createdAt: session.createdAt.toISOString(),
      expiresAt: session.expiresAt.toISOString(),
    }));
  }

  endSession(sessionId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const sessionIds = await this.sessionsRepository.deleteById(
        transaction,
        sessionId
      );
      await this.publishEndedSessions(transaction, sessionIds);
    });
  }

  async endUserSessions(
    transaction: Transaction,
    userId: string
  ): Promise<void> {
    const sessionIds = await this.sessionsRepository.deleteByUser(
      transaction,
      userId
    );
    await this.publishEndedSessions(transaction, sessionIds);
  }

  private purgeExpiredSessions(): Promise<void> {
    return this.database.transaction(async transaction => {
      const sessionIds = await this.sessionsRepository.deleteExpired(
        transaction,
        this.clock.now()
      );
      await this.publishEndedSessions(transaction, sessionIds);
    });
  }

  private publishEndedSessions(
    transaction: Transaction,
    sessionIds: string[]
  ): Promise<void> {
    return this.pubSubService.publish(
      transaction,
      SESSION_ENDED_CHANNEL,
      sessionIds
    );
  }
}
