// SQL for the devices table.
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { sessions } from '../database/schema/auth.js';
import { devices } from '../database/schema/devices.js';
import type { Device } from './devices.dto.js';

@Injectable()
export class DevicesRepository {
  constructor(private readonly database: Database) {}

  /** Returns false if the session has ended. */
  replaceSessionDevice(sessionId: string, device: Device): Promise<boolean> {
    return this.database.transaction(async transaction => {
      const [session] = await transaction
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.id, sessionId))
        .for('no key update');
      if (!session) {
        return false;
      }
      await transaction.delete(devices).where(eq(devices.sessionId, sessionId));
      await transaction
        .insert(devices)
        .values({ ...device, sessionId })
        .onConflictDoUpdate({
          target: devices.pushToken,
          set: { sessionId, platform: device.platform },
        });
      return true;
    });
  }

  listByUser(userId: string): Promise<Device[]> {
    return this.database
      .select({ pushToken: devices.pushToken, platform: devices.platform })
      .from(devices)
      .innerJoin(sessions, eq(sessions.id, devices.sessionId))
      .where(eq(sessions.userId, userId))
      .orderBy(sessions.createdAt);
  }
}
