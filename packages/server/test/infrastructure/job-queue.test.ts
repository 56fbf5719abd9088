// The job queue: transactions and failures.
import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { Database } from '../../src/database/database.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { setDatabaseAvailable } from '../support/database-outage.js';
import { drainJobs } from '../support/jobs.js';
import { useTestSystem } from '../support/test-system.js';
import { waitUntil } from '../support/wait-until.js';

const TASK_NAME = 'test_task';

const system = useTestSystem();
let queue;
let database;
let handleJob;

beforeEach(async () => {
  database = system.app.get(Database);
  handleJob = vi.fn();
  queue = new JobQueue(system.config);
  queue.registerTask(TASK_NAME, z.object({ id: z.string() }), handleJob);
  await queue.onApplicationBootstrap();
  return () => queue.onModuleDestroy();
});

test('a committed job runs once with its payload', async () => {
  await database.transaction(transaction =>
    queue.enqueue(transaction, TASK_NAME, { id: '1' })
  );
  await drainJobs(system.app);

  expect(handleJob.mock.calls).toEqual([[{ id: '1' }]]);
});

test('a rolled-back job does not run', async () => {
  const transaction = database.transaction(async executor => {
    await queue.enqueue(executor, TASK_NAME, { id: '2' });
    executor.rollback();
  });
  await expect(transaction).rejects.toThrow('Rollback');
  await drainJobs(system.app);

  expect(handleJob).not.toHaveBeenCalled();
});

test("a failed job stays queued without the error's text", async () => {
  handleJob.mockRejectedValue(new Error('Confidential'));

  await queue.enqueue(database, TASK_NAME, { id: '3' });
  await drainJobs(system.app);

  const jobs = await system.queryRows(
    'select last_error from graphile_worker.jobs where task_identifier = $1',
    [TASK_NAME]
  );
  expect(jobs).toEqual([
    { last_error: expect.not.stringContaining('Confidential') },
  ]);
});

test('a job during which the database was lost runs again after the outage', async () => {
  handleJob.mockImplementationOnce(() =>
    setDatabaseAvailable(system.databaseUrl, false)
  );
  await queue.enqueue(database, TASK_NAME, { id: '4' });
  await waitUntil(() =>
    system.logs.some(entry => entry.msg === 'The job worker exited')
  );
  await setDatabaseAvailable(system.databaseUrl, true);

  const countRuns = () =>
    handleJob.mock.calls.filter(([{ id }]) => id === '4').length;
  await waitUntil(() => countRuns() > 1);
  expect(countRuns()).toBe(2);
});
