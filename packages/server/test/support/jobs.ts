// Waits for the background job queue of a running application.
import type { INestApplicationContext } from '@nestjs/common';
import { vi } from 'vitest';
import { Database } from '../../src/database/database.js';
import { JobQueue } from '../../src/jobs/job-queue.js';

/**
 * Resolves once every job has either succeeded or failed and awaits a retry.
 * Scheduled purges, which have one attempt, start at any time and do not count.
 */
export async function drainJobs(application: INestApplicationContext) {
  await vi.waitUntil(
    async () => {
      const { rowCount } = await application
        .get(Database)
        .execute(
          'select 1 from graphile_worker.jobs where max_attempts > 1 and (attempts = 0 or locked_at is not null)'
        );
      return rowCount === 0;
    },
    { timeout: 30_000, interval: 20 }
  );
}

/** Runs a recurring task, such as a purge, without waiting for its schedule. */
export async function runJob(
  application: INestApplicationContext,
  taskName: string
) {
  await application.get(JobQueue).enqueue(application.get(Database), taskName);
  await drainJobs(application);
}
