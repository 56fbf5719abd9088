// Routes of the signed-in rider's profile.
import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  type AuthenticatedSession,
  CurrentSession,
} from '../common/current-session.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import { ResponseSchema } from '../common/response-schema.decorator.js';
import {
  type User,
  userSchema,
  type UserUpdate,
  userUpdateSchema,
} from './users.dto.js';
import { UsersService } from './users.service.js';

@Controller('me')
@RateLimit('user')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @ResponseSchema(userSchema)
  getProfile(@CurrentSession() session: AuthenticatedSession): Promise<User> {
    return this.usersService.getProfile(session.userId);
  }

  @Patch()
  @ResponseSchema(userSchema)
  updateProfile(
    @CurrentSession() session: AuthenticatedSession,
    @Body({ schema: userUpdateSchema }) update: UserUpdate
  ): Promise<User> {
    return this.usersService.updateProfile(session.userId, update);
  }
}
