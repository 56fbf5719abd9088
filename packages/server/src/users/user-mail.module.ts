// Provides e-mail to riders.
import { Module } from '@nestjs/common';
import { AreaModule } from '../area/area.module.js';
import { MailModule } from '../mail/mail.module.js';
import { UserMailService } from './user-mail.service.js';
import { UsersModule } from './users.module.js';

@Module({
  imports: [AreaModule, MailModule, UsersModule],
  providers: [UserMailService],
  exports: [UserMailService],
})
export class UserMailModule {}
