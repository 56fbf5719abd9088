// SQL for the sign-in codes table.
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, lte, max, sql } from 'drizzle-orm';
import {
  Database,
  getOnlyRow,
  type Transaction,
} from '../database/database.js';
import { type SignInCodeRow, signInCodes } from '../database/schema/auth.js';

@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  /** Newest first. The lock is advisory, as an address may have no row yet. */
  async lockByEmail(
    transaction: Transaction,
    email: string
  ): Promise<SignInCodeRow[]> {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`
    );
    return transaction
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email))
      .orderBy(desc(signInCodes.id));
  }

  async insertCode(
    transaction: Transaction,
    code: typeof signInCodes.$inferInsert
  ): Promise<SignInCodeRow> {
    return getOnlyRow(
      await transaction.insert(signInCodes).values(code).returning()
    );
  }

  /** Counts an attempt on the address's newest code, unless that is used. */
  async countAttempt(email: string): Promise<SignInCodeRow | undefined> {
    const newestId = this.database
      .select({ id: max(signInCodes.id) })
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    const [code] = await this.database
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(and(eq(signInCodes.id, newestId), isNull(signInCodes.usedAt)))
      .returning();
    return code;
  }

  /** Returns false if a concurrent request used or deleted the code. */
  async markUsed(
    transaction: Transaction,
    codeId: number,
    usedAt: Date
  ): Promise<boolean> {
    const { rowCount } = await transaction
      .update(signInCodes)
      .set({ usedAt })
      .where(and(eq(signInCodes.id, codeId), isNull(signInCodes.usedAt)));
    return rowCount === 1;
  }

  async deleteIfUnattempted(codeId: number): Promise<void> {
    await this.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.id, codeId), eq(signInCodes.attemptCount, 0)));
  }

  async deleteByEmail(transaction: Transaction, email: string): Promise<void> {
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
  }

  async deleteCreatedUntil(cutoff: Date): Promise<void> {
    await this.database
      .delete(signInCodes)
      .where(lte(signInCodes.createdAt, cutoff));
  }
}
