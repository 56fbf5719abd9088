// Sends e-mail over SMTP.
import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { firstValueFrom, from, timeout } from 'rxjs';
import { ApiException } from '../common/api-exception.js';
import { AppConfig } from '../config/app-config.js';
import { type MailContent, renderHtml, renderText } from './mail-layout.js';

@Injectable()
export class MailService {
  private readonly transporter: Transporter;

  constructor(private readonly config: AppConfig) {
    const { smtpUrl, timeoutMs } = config.mail;
    this.transporter = createTransport({
      url: smtpUrl,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    });
  }

  /** Throws `mail_unavailable` unless the SMTP server accepts it in time. */
  async send(recipient: string, content: MailContent): Promise<void> {
    const { from: sender, timeoutMs } = this.config.mail;
    const delivery = this.transporter.sendMail({
      from: sender,
      to: { name: '', address: recipient },
      subject: content.subject,
      text: renderText(content),
      html: renderHtml(content),
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
    try {
      // The transport's timeouts apply to each SMTP step, this one to all.
      await firstValueFrom(from(delivery).pipe(timeout(timeoutMs)));
    } catch (error) {
      throw new ApiException(
        'mail_unavailable',
        'The SMTP server did not accept the message',
        {},
        { cause: error }
      );
    }
  }
}
