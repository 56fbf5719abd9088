// An SMTP server that keeps the mail it receives in memory.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerEnvelope } from 'smtp-server';
import type { Clock } from '../../src/common/clock.js';
import { LOOPBACK_HOST } from '../loopback-server.js';
import type { FaultInjector } from './fault-injector.js';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

const MAX_MAIL_COUNT = 5000;

export class FakeInbox {
  private mails: ReceivedMail[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, sendReply) => {
      this.receiveMail(stream, envelope, sendReply).catch(sendReply);
    },
  });

  constructor(
    private readonly clock: Clock,
    private readonly faults: FaultInjector
  ) {}

  /** Listens on a free port, and resolves to the SMTP URL. */
  async startServer(): Promise<string> {
    // A client that resets its connection is not a failure of the inbox.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(0, LOOPBACK_HOST);
    await once(listener, 'listening');
    return `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`;
  }

  stopServer(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }

  /** Returns mail newest first, optionally for one recipient. */
  listMails(to?: string): ReceivedMail[] {
    const recipient = to?.trim().toLowerCase();
    return this.mails.filter(
      mail => !recipient || mail.to.toLowerCase() === recipient
    );
  }

  private async receiveMail(
    stream: Readable,
    envelope: SMTPServerEnvelope,
    sendReply: (error?: Error) => void
  ): Promise<void> {
    const { subject = '', text = '', html } = await simpleParser(stream);
    const failureMode = this.faults.takeFailureMode('send_mail');
    if (failureMode === 'timeout') {
      return;
    }
    if (failureMode !== 'error') {
      const receivedMails = envelope.rcptTo.map(({ address }) => ({
        to: address,
        subject,
        text,
        html: html || '',
        receivedAt: this.clock.now(),
      }));
      this.mails = [...receivedMails, ...this.mails].slice(0, MAX_MAIL_COUNT);
    }
    sendReply(failureMode && new Error(`Injected fault: ${failureMode}`));
  }
}
