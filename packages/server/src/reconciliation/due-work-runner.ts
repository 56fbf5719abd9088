// Runs one kind of due work, one pass at a time.
import { Logger } from '@nestjs/common';
import { type DueWorkHandler, LEASE_BATCH_SIZE } from '../database/due-work.js';

export class DueWorkRunner {
  private readonly logger = new Logger(DueWorkRunner.name);
  private lastPass = Promise.resolve();
  private isPassWaiting = false;
  private isStopped = false;

  constructor(readonly handler: DueWorkHandler) {}

  /**
   * Resolves after a pass that started after this call, and never rejects.
   * Calls made during a pass share the one pass that follows it.
   */
  requestPass(): Promise<void> {
    if (!this.isPassWaiting) {
      this.isPassWaiting = true;
      this.lastPass = this.lastPass.then(() => {
        this.isPassWaiting = false;
        return this.runPass();
      });
    }
    return this.lastPass;
  }

  /** Resolves once the rows that are already leased have been processed. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.lastPass;
  }

  private async runPass(): Promise<void> {
    try {
      let hasMoreRows = true;
      while (hasMoreRows && !this.isStopped) {
        const rows = await this.handler.leaseDueRows();
        await Promise.allSettled(rows.map(row => this.processRow(row)));
        hasMoreRows = rows.length === LEASE_BATCH_SIZE;
      }
    } catch (error) {
      this.logger.error(
        { err: error, kind: this.handler.kind },
        'Cannot lease due work'
      );
    }
  }

  // If the postponement fails too, the row is retried when its lease expires.
  private async processRow(row: { id: string }): Promise<void> {
    try {
      await this.handler.processRow(row);
    } catch (error) {
      this.logger.error(
        { err: error, kind: this.handler.kind, id: row.id },
        'Due work failed and stays due'
      );
      await this.handler.postponeRow?.(row);
    }
  }
}
