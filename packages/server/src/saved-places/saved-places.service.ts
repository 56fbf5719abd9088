// The rules of saved places.
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import { Database, type Transaction } from '../database/database.js';
import { UsersService } from '../users/users.service.js';
import {
  type SavedPlace,
  type SavedPlaceInput,
  type SavedPlaceUpdate,
  toSavedPlace,
} from './saved-places.dto.js';
import { SavedPlacesRepository } from './saved-places.repository.js';

const MAX_SAVED_PLACE_COUNT = 20;

function createNotFoundException(placeId: string): ApiException {
  return new ApiException('not_found', `No saved place has the id ${placeId}`);
}

@Injectable()
export class SavedPlacesService {
  constructor(
    private readonly database: Database,
    private readonly usersService: UsersService,
    private readonly repository: SavedPlacesRepository
  ) {}

  async listPlaces(userId: string): Promise<SavedPlace[]> {
    const rows = await this.repository.listByUser(this.database, userId);
    return rows.map(toSavedPlace);
  }

  createPlace(userId: string, input: SavedPlaceInput): Promise<SavedPlace> {
    return this.database.transaction(async transaction => {
      await this.usersService.lockUser(transaction, userId);
      const placeCount = await this.repository.countByUser(transaction, userId);
      if (placeCount >= MAX_SAVED_PLACE_COUNT) {
        throw new ApiException(
          'saved_place_limit_reached',
          `A user can save at most ${MAX_SAVED_PLACE_COUNT} places`
        );
      }
      return toSavedPlace(
        await this.repository.insertPlace(transaction, userId, input)
      );
    });
  }

  async updatePlace(
    userId: string,
    placeId: string,
    update: SavedPlaceUpdate
  ): Promise<SavedPlace> {
    const row = await this.repository.updatePlace(
      this.database,
      userId,
      placeId,
      update
    );
    if (!row) {
      throw createNotFoundException(placeId);
    }
    return toSavedPlace(row);
  }

  async deletePlace(userId: string, placeId: string): Promise<void> {
    if (!(await this.repository.deletePlace(this.database, userId, placeId))) {
      throw createNotFoundException(placeId);
    }
  }

  deleteUserPlaces(transaction: Transaction, userId: string): Promise<void> {
    return this.repository.deleteByUser(transaction, userId);
  }
}
