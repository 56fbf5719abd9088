// SQL for the sessions table. Each delete method returns the deleted ids.
import { Injectable } from '@nestjs/common';
import { eq, lt, type SQL, sql } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import { type SessionRow, sessions } from '../database/schema/auth.js';

@Injectable()
export class SessionsRepository {
  /** Every signed-in request runs it, so it is built and planned only once. */
  private readonly selectByTokenHash;

  constructor(private readonly database: Database) {
    this.selectByTokenHash = database
      .select()
      .from(sessions)
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('select_session_by_token_hash');
  }

  async insertSession(
    executor: Executor,
    session: typeof sessions.$inferInsert
  ): Promise<void> {
    await executor.insert(sessions).values(session);
  }

  async findByTokenHash(tokenHash: string): Promise<SessionRow | undefined> {
    const [session] = await this.selectByTokenHash.execute({ tokenHash });
    return session;
  }

  listByUser(userId: string): Promise<SessionRow[]> {
    return this.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, userId))
      .orderBy(sessions.createdAt);
  }

  async updateExpiry(sessionId: string, expiresAt: Date): Promise<void> {
    await this.database
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.id, sessionId));
  }

  deleteById(executor: Executor, sessionId: string): Promise<string[]> {
    return this.deleteWhere(executor, eq(sessions.id, sessionId));
  }

  deleteByUser(executor: Executor, userId: string): Promise<string[]> {
    return this.deleteWhere(executor, eq(sessions.userId, userId));
  }

  deleteExpired(executor: Executor, now: Date): Promise<string[]> {
    return this.deleteWhere(executor, lt(sessions.expiresAt, now));
  }

  private async deleteWhere(
    executor: Executor,
    condition: SQL
  ): Promise<string[]> {
    const rows = await executor
      .delete(sessions)
      .where(condition)
      .returning({ id: sessions.id });
    return rows.map(row => row.id);
  }
}
