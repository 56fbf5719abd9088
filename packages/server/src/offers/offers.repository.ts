// SQL for offers.
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { Database, type Executor } from '../database/database.js';
import {
  type Itinerary,
  type OfferRow,
  offers,
} from '../database/schema/offers.js';

export type TripEnds = Pick<Itinerary, 'origin' | 'destination'>;

@Injectable()
export class OffersRepository {
  constructor(private readonly database: Database) {}

  async insertOffers(rows: OfferRow[]): Promise<void> {
    if (rows.length > 0) {
      await this.database.insert(offers).values(rows);
    }
  }

  async findOffer(
    executor: Executor,
    id: string
  ): Promise<OfferRow | undefined> {
    const [row] = await executor.select().from(offers).where(eq(offers.id, id));
    return row;
  }

  async deleteExpiredOffers(latestExpiry: Date): Promise<void> {
    await this.database
      .delete(offers)
      .where(lte(offers.expiresAt, latestExpiry));
  }

  /** Deletes the user's offers, and guests' offers for one of `trips`. */
  async deleteUserOffers(
    executor: Executor,
    userId: string,
    trips: TripEnds[]
  ): Promise<void> {
    const isOneOfTrips = sql`${JSON.stringify(trips)}::jsonb @> jsonb_build_array(
      jsonb_build_object(
        'origin', ${offers.itinerary} -> 'origin',
        'destination', ${offers.itinerary} -> 'destination'
      )
    )`;
    await executor
      .delete(offers)
      .where(
        or(eq(offers.userId, userId), and(isNull(offers.userId), isOneOfTrips))
      );
  }
}
