// The rules of a rider's profile.
import { Injectable } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import {
  ApiException,
  createValidationException,
} from '../common/api-exception.js';
import { Clock } from '../common/clock.js';
import { DEFAULT_LANGUAGE, type Language } from '../common/language.js';
import {
  DEFAULT_MOBILITY_NEEDS,
  normalizeMobilityNeeds,
} from '../common/mobility-needs.js';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../common/notification-settings.js';
import {
  Database,
  type Executor,
  type Transaction,
} from '../database/database.js';
import type { UserRow } from '../database/schema/users.js';
import { normalizePhoneNumber } from './phone-number.js';
import {
  type ActiveUser,
  toUser,
  type User,
  type UserUpdate,
} from './users.dto.js';
import { UsersRepository } from './users.repository.js';

// A request can pass authentication just before the account is deleted.
function requireActiveUser(user: UserRow | undefined): ActiveUser {
  if (!user?.email) {
    throw new ApiException('unauthorized', 'The account is deleted');
  }
  return { ...user, email: user.email };
}

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly usersRepository: UsersRepository,
    private readonly areaService: AreaService,
    private readonly clock: Clock
  ) {}

  /** Also finds a deleted user, whose `email` is null. */
  findUser(executor: Executor, userId: string): Promise<UserRow | undefined> {
    return this.usersRepository.findById(executor, userId);
  }

  /** Serializes a user's writes with each other and with account deletion. */
  async lockUser(
    transaction: Transaction,
    userId: string
  ): Promise<ActiveUser> {
    return requireActiveUser(
      await this.usersRepository.lockById(transaction, userId)
    );
  }

  async findOrCreateUser(
    executor: Executor,
    email: string,
    language: Language
  ): Promise<ActiveUser> {
    const user = await this.usersRepository.upsertByEmail(executor, {
      email,
      language,
      notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
      mobilityNeeds: DEFAULT_MOBILITY_NEEDS,
      createdAt: this.clock.now(),
    });
    return requireActiveUser(user);
  }

  isProfileComplete(user: UserRow): boolean {
    return (
      user.name !== null &&
      user.phone !== null &&
      user.acceptedTermsVersion === this.areaService.settings.termsVersion
    );
  }

  async getProfile(userId: string): Promise<User> {
    return toUser(
      requireActiveUser(await this.findUser(this.database, userId))
    );
  }

  async updateProfile(userId: string, update: UserUpdate): Promise<User> {
    const phone = update.phone && this.parsePhone(update.phone);
    if (update.acceptedTermsVersion) {
      this.assertCurrentTerms(update.acceptedTermsVersion);
    }
    return this.database.transaction(async transaction => {
      const user = await this.lockUser(transaction, userId);
      const updatedUser = await this.usersRepository.updateById(
        transaction,
        userId,
        {
          ...update,
          phone,
          notificationSettings: {
            ...user.notificationSettings,
            ...update.notificationSettings,
          },
          mobilityNeeds: normalizeMobilityNeeds({
            ...user.mobilityNeeds,
            ...update.mobilityNeeds,
          }),
        }
      );
      return toUser(requireActiveUser(updatedUser));
    });
  }

  async anonymizeUser(transaction: Transaction, userId: string): Promise<void> {
    await this.usersRepository.updateById(transaction, userId, {
      email: null,
      name: null,
      phone: null,
      language: DEFAULT_LANGUAGE,
      notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
      mobilityNeeds: DEFAULT_MOBILITY_NEEDS,
      deletedAt: this.clock.now(),
    });
  }

  private parsePhone(text: string): string {
    const phone = normalizePhoneNumber(
      text,
      this.areaService.settings.countryCode
    );
    if (!phone) {
      throw createValidationException({
        phone: 'Must be a valid phone number',
      });
    }
    return phone;
  }

  private assertCurrentTerms(acceptedTermsVersion: string): void {
    const { termsVersion } = this.areaService.settings;
    if (acceptedTermsVersion !== termsVersion) {
      throw createValidationException({
        acceptedTermsVersion: `Must be the current version, ${termsVersion}`,
      });
    }
  }
}
