// The route that registers an app installation.
import { Body, Controller, Put } from '@nestjs/common';
import {
  type AuthenticatedSession,
  CurrentSession,
} from '../common/current-session.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import { NoContent } from '../common/response-schema.decorator.js';
import { type Device, deviceSchema } from './devices.dto.js';
import { DevicesService } from './devices.service.js';

@Controller('devices')
@RateLimit('user')
export class DevicesController {
  constructor(private readonly devicesService: DevicesService) {}

  @Put()
  @NoContent()
  registerDevice(
    @CurrentSession() session: AuthenticatedSession,
    @Body({ schema: deviceSchema }) device: Device
  ): Promise<void> {
    return this.devicesService.registerDevice(session.sessionId, device);
  }
}
