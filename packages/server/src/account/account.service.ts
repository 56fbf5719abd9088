// Exports and deletes everything that the other modules hold about a rider.
import { Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service.js';
import { SignInService } from '../auth/sign-in.service.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { DevicesService } from '../devices/devices.service.js';
import { PaymentMethodsService } from '../payments/payment-methods.service.js';
import { ReceiptsService } from '../payments/receipts.service.js';
import { RideAccountService } from '../rides/ride-account.service.js';
import { SavedPlacesService } from '../saved-places/saved-places.service.js';
import { UsersService } from '../users/users.service.js';
import type { AccountExport } from './account.dto.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly usersService: UsersService,
    private readonly signInService: SignInService,
    private readonly sessionsService: SessionsService,
    private readonly devicesService: DevicesService,
    private readonly savedPlacesService: SavedPlacesService,
    private readonly paymentMethodsService: PaymentMethodsService,
    private readonly receiptsService: ReceiptsService,
    private readonly rideAccountService: RideAccountService
  ) {}

  async exportAccount(userId: string): Promise<AccountExport> {
    return {
      exportedAt: this.clock.now().toISOString(),
      user: await this.usersService.getProfile(userId),
      savedPlaces: await this.savedPlacesService.listPlaces(userId),
      paymentMethods:
        await this.paymentMethodsService.listPaymentMethods(userId),
      rides: await this.rideAccountService.exportRides(userId),
      receipts: await this.receiptsService.listUserReceipts(userId),
      devices: await this.devicesService.listDevices(userId),
      sessions: await this.sessionsService.listSessions(userId),
    };
  }

  /** Throws `ride_already_active`, and erases nothing, during a ride. */
  deleteAccount(userId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const user = await this.usersService.lockUser(transaction, userId);
      await this.rideAccountService.eraseUserData(transaction, userId);
      await this.savedPlacesService.deleteUserPlaces(transaction, userId);
      await this.signInService.deleteCodes(transaction, user.email);
      // Devices are deleted with their sessions.
      await this.sessionsService.endUserSessions(transaction, userId);
      await this.usersService.anonymizeUser(transaction, userId);
    });
  }
}
