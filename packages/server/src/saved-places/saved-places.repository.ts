// SQL for the saved places table. Every statement is limited to one user.
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../database/database.js';
import {
  type SavedPlaceRow,
  savedPlaces,
} from '../database/schema/saved-places.js';
import type { SavedPlaceInput, SavedPlaceUpdate } from './saved-places.dto.js';

function matchOwnedPlace(userId: string, placeId: string) {
  return and(eq(savedPlaces.userId, userId), eq(savedPlaces.id, placeId));
}

@Injectable()
export class SavedPlacesRepository {
  listByUser(executor: Executor, userId: string): Promise<SavedPlaceRow[]> {
    return executor
      .select()
      .from(savedPlaces)
      .where(eq(savedPlaces.userId, userId))
      .orderBy(savedPlaces.sequenceNumber);
  }

  countByUser(executor: Executor, userId: string): Promise<number> {
    return executor.$count(savedPlaces, eq(savedPlaces.userId, userId));
  }

  async insertPlace(
    executor: Executor,
    userId: string,
    input: SavedPlaceInput
  ): Promise<SavedPlaceRow> {
    return getOnlyRow(
      await executor
        .insert(savedPlaces)
        .values({ ...input, userId })
        .returning()
    );
  }

  async updatePlace(
    executor: Executor,
    userId: string,
    placeId: string,
    update: SavedPlaceUpdate
  ): Promise<SavedPlaceRow | undefined> {
    const [row] = await executor
      .update(savedPlaces)
      // `userId` keeps the SET clause valid when `update` is empty.
      .set({ ...update, userId })
      .where(matchOwnedPlace(userId, placeId))
      .returning();
    return row;
  }

  /** Returns false if the user has no such place. */
  async deletePlace(
    executor: Executor,
    userId: string,
    placeId: string
  ): Promise<boolean> {
    const { rowCount } = await executor
      .delete(savedPlaces)
      .where(matchOwnedPlace(userId, placeId));
    return rowCount === 1;
  }

  async deleteByUser(executor: Executor, userId: string): Promise<void> {
    await executor.delete(savedPlaces).where(eq(savedPlaces.userId, userId));
  }
}
