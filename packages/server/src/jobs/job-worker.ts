// Runs graphile-worker, and restarts it when it exits. It exits for good
// whenever it cannot record a job's result, as during a database outage.
import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import {
  type CronItem,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import { createConnectionPool } from '../database/connection-pool.js';

const CONCURRENT_JOB_COUNT = 2;
const RESTART_DELAY_MS = 1000;

export class JobWorker {
  private readonly logger = new Logger(JobWorker.name);
  private readonly pool: Pool;
  private runner: Runner | undefined;
  /** The id under which the latest runner locks its jobs. */
  private workerPoolId = '';
  private supervision: Promise<void> | undefined;
  private isStopped = false;

  constructor(
    databaseUrl: string,
    private readonly tasks: TaskList,
    private readonly cronItems: CronItem[]
  ) {
    // The worker keeps one more connection for LISTEN.
    this.pool = createConnectionPool(databaseUrl, CONCURRENT_JOB_COUNT + 1);
  }

  async start(): Promise<void> {
    await this.startRunner();
    this.supervision = this.restartUntilStopped();
  }

  /** Waits for the jobs that are running. */
  async stop(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    this.isStopped = true;
    await this.stopRunner();
    await this.supervision;
    // A restart that was under way may have started another runner.
    await this.stopRunner();
    await this.pool.end();
  }

  private async restartUntilStopped(): Promise<void> {
    while (!this.isStopped) {
      try {
        await this.runner?.promise;
        this.runner = undefined;
        if (!this.isStopped) {
          this.logger.warn('The job worker exited');
          await setTimeout(RESTART_DELAY_MS);
          await this.unlockAbandonedJobs();
          await this.startRunner();
        }
      } catch (error) {
        this.runner = undefined;
        this.logger.warn({ err: error }, 'Cannot restart the job worker');
      }
    }
  }

  // graphile-worker would keep the jobs of the exited runner locked for four hours.
  private async unlockAbandonedJobs(): Promise<void> {
    await this.pool.query('select graphile_worker.force_unlock_workers($1)', [
      [this.workerPoolId],
    ]);
  }

  private async startRunner(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      this.workerPoolId = workerPool.id;
    });
    this.runner = await run({
      events,
      pgPool: this.pool,
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      // Without batching, a failure to record a job's result is an unhandled
      // rejection inside graphile-worker, which would end the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.cronItems),
      logger: new WorkerLogger(() => (level, message) => {
        if (['error', 'warning'].includes(level)) {
          this.logger.warn(message);
        } else {
          this.logger.debug(message);
        }
      }),
    });
  }

  private async stopRunner(): Promise<void> {
    // `stop` rejects if the runner is already exiting by itself.
    await this.runner?.stop().catch((error: unknown) => {
      this.logger.warn({ err: error }, 'The job worker did not stop cleanly');
    });
  }
}
