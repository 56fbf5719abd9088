// Registers installations. A push token belongs to the session that sent it last.
import { Injectable } from '@nestjs/common';
import { ApiException } from '../common/api-exception.js';
import type { Device } from './devices.dto.js';
import { DevicesRepository } from './devices.repository.js';

@Injectable()
export class DevicesService {
  constructor(private readonly devicesRepository: DevicesRepository) {}

  async registerDevice(sessionId: string, device: Device): Promise<void> {
    const isRegistered = await this.devicesRepository.replaceSessionDevice(
      sessionId,
      device
    );
    if (!isRegistered) {
      throw new ApiException('unauthorized', 'The session has ended');
    }
  }

  listDevices(userId: string): Promise<Device[]> {
    return this.devicesRepository.listByUser(userId);
  }
}
