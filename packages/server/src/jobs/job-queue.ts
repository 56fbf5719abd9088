// Background jobs (e-mails and purges) on graphile-worker.
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { CronItem, TaskList } from 'graphile-worker';
import type { z } from 'zod';
import { AppConfig } from '../config/app-config.js';
import type { Executor } from '../database/database.js';
import { JobWorker } from './job-worker.js';

/** Payloads hold ids only, so that the queue never contains personal data. */
export type JobPayload = Record<string, string>;

@Injectable()
export class JobQueue implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobQueue.name);
  private readonly tasks: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly worker: JobWorker;

  constructor(config: AppConfig) {
    this.worker = new JobWorker(config.databaseUrl, this.tasks, this.cronItems);
  }

  /** Call it in `onModuleInit`. A handler that throws is retried with backoff. */
  registerTask<Payload>(
    taskName: string,
    payloadSchema: z.ZodType<Payload>,
    handler: (payload: Payload) => Promise<void>
  ): void {
    this.tasks[taskName] = payload =>
      this.runTask(taskName, () => handler(payloadSchema.parse(payload)));
  }

  /** Call it in `onModuleInit`. One instance runs each occurrence. */
  registerRecurringTask(
    taskName: string,
    cronExpression: string,
    handler: () => Promise<void>
  ): void {
    this.tasks[taskName] = () => this.runTask(taskName, handler);
    this.cronItems.push({
      task: taskName,
      match: cronExpression,
      options: { maxAttempts: 1 },
    });
  }

  /** The job exists only if the executor's transaction commits. */
  async enqueue(
    executor: Executor,
    taskName: string,
    payload: JobPayload = {}
  ): Promise<void> {
    await executor.execute(
      sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json)`
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.worker.start();
  }

  async onModuleDestroy(): Promise<void> {
    await this.worker.stop();
  }

  // graphile-worker stores and logs a failure's message, which can contain
  // query parameters or an address. It gets a neutral one instead.
  private async runTask(
    taskName: string,
    handler: () => Promise<void>
  ): Promise<void> {
    try {
      await handler();
    } catch (error) {
      this.logger.error({ err: error, taskName }, 'Job failed');
      throw new Error(`Task ${taskName} failed; the server log has the cause`);
    }
  }
}
