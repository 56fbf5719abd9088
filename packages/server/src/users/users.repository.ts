// SQL for the users table.
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import {
  type Executor,
  getOnlyRow,
  type Transaction,
} from '../database/database.js';
import { type UserRow, users } from '../database/schema/users.js';

@Injectable()
export class UsersRepository {
  async findById(
    executor: Executor,
    userId: string
  ): Promise<UserRow | undefined> {
    const [user] = await executor
      .select()
      .from(users)
      .where(eq(users.id, userId));
    return user;
  }

  // FOR UPDATE would also block every insert that refers to the user.
  async lockById(
    transaction: Transaction,
    userId: string
  ): Promise<UserRow | undefined> {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    return user;
  }

  /** Returns the address's row, existing or new, and locks it. */
  async upsertByEmail(
    executor: Executor,
    user: typeof users.$inferInsert
  ): Promise<UserRow> {
    const rows = await executor
      .insert(users)
      .values(user)
      .onConflictDoUpdate({ target: users.email, set: { deletedAt: null } })
      .returning();
    return getOnlyRow(rows);
  }

  async updateById(
    executor: Executor,
    userId: string,
    changes: Partial<UserRow>
  ): Promise<UserRow> {
    const rows = await executor
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning();
    return getOnlyRow(rows);
  }
}
