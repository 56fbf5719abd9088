// Sends an e-mail to a rider, in the rider's language and the area timezone.
import { Injectable } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import { Database } from '../database/database.js';
import { MailFormatter } from '../mail/mail-format.js';
import type { MailContent } from '../mail/mail-layout.js';
import { MailService } from '../mail/mail.service.js';
import { formatOperatorFooter } from '../mail/operator-footer.js';
import { UsersService } from './users.service.js';

export type MailBody = Omit<MailContent, 'language' | 'footerLines'>;

@Injectable()
export class UserMailService {
  constructor(
    private readonly database: Database,
    private readonly areaService: AreaService,
    private readonly mailService: MailService,
    private readonly usersService: UsersService
  ) {}

  /** Sends nothing if the account has been deleted. */
  async sendToUser(
    userId: string,
    composeBody: (formatter: MailFormatter) => MailBody
  ): Promise<void> {
    const user = await this.usersService.findUser(this.database, userId);
    if (!user?.email) {
      return;
    }
    const { timezone, operator } = this.areaService.settings;
    await this.mailService.send(user.email, {
      ...composeBody(new MailFormatter(user.language, timezone)),
      language: user.language,
      footerLines: formatOperatorFooter(operator),
    });
  }
}
