// Reads a rider's rides. Another user's ride is as unknown as a missing one.
import { Injectable } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import { ApiException } from '../common/api-exception.js';
import { Clock } from '../common/clock.js';
import type { Receipt } from '../payments/receipts.dto.js';
import { ReceiptsService } from '../payments/receipts.service.js';
import { toRide } from './ride-mapper.js';
import {
  RideReaderRepository,
  type RideRecord,
} from './ride-reader.repository.js';
import type { ActiveRide, Ride, RidePage } from './rides.dto.js';
import { isActiveState } from './rules/ride-policy.js';

const PAGE_SIZE = 20;

export function createRideNotFoundException(rideId: string): ApiException {
  return new ApiException('not_found', `No ride has the id ${rideId}`);
}

@Injectable()
export class RideReaderService {
  constructor(
    private readonly areaService: AreaService,
    private readonly clock: Clock,
    private readonly receiptsService: ReceiptsService,
    private readonly repository: RideReaderRepository
  ) {}

  async getRide(userId: string, rideId: string): Promise<Ride> {
    const record = await this.repository.findRide(rideId);
    if (record?.ride.userId !== userId) {
      throw createRideNotFoundException(rideId);
    }
    return this.mapRecord(record);
  }

  async getActiveRide(userId: string): Promise<ActiveRide> {
    const record = await this.repository.findCurrentRide(userId);
    return {
      ride:
        record && isActiveState(record.ride.state)
          ? this.mapRecord(record)
          : null,
    };
  }

  async listRides(userId: string, cursor?: string): Promise<RidePage> {
    const records = await this.repository.listBookedRides(
      userId,
      PAGE_SIZE + 1,
      cursor
    );
    const rides = records
      .slice(0, PAGE_SIZE)
      .map(record => this.mapRecord(record));
    const lastRide = records.length > PAGE_SIZE ? rides.at(-1) : undefined;
    return { rides, nextCursor: lastRide?.id ?? null };
  }

  /** Includes the rides that were never booked. */
  async listAllRides(userId: string): Promise<Ride[]> {
    const records = await this.repository.listAllRides(userId);
    return records.map(record => this.mapRecord(record));
  }

  async listReceipts(userId: string, rideId: string): Promise<Receipt[]> {
    const ride = await this.getRide(userId, rideId);
    return this.receiptsService.listRideReceipts(ride.id);
  }

  private mapRecord(record: RideRecord): Ride {
    return toRide(
      record,
      this.areaService.settings.cancelFreeMinutes,
      this.clock.now()
    );
  }
}
