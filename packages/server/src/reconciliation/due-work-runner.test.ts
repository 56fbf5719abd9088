// How passes over due work are scheduled, and how they handle failures.
import { Logger } from '@nestjs/common';
import { expect, test, vi } from 'vitest';
import { LEASE_BATCH_SIZE } from '../database/due-work.js';
import { DueWorkRunner } from './due-work-runner.js';

Logger.overrideLogger(false);

function createHandler(rowCount) {
  const dueRows = Array.from({ length: rowCount }, (_, index) => ({
    id: String(index),
  }));
  return {
    kind: 'settlement',
    leaseDueRows: vi.fn(async () => dueRows.splice(0, LEASE_BATCH_SIZE)),
    processRow: vi.fn(async () => {}),
    postponeRow: vi.fn(async () => {}),
  };
}

test('a pass processes more rows than one lease holds', async () => {
  const handler = createHandler(2 * LEASE_BATCH_SIZE + 1);
  await new DueWorkRunner(handler).requestPass();
  expect(handler.processRow).toHaveBeenCalledTimes(2 * LEASE_BATCH_SIZE + 1);
});

test('requests during a pass share one more pass', async () => {
  const handler = createHandler(1);
  const runner = new DueWorkRunner(handler);
  const laterPasses = [];
  handler.processRow.mockImplementation(async () => {
    laterPasses.push(runner.requestPass(), runner.requestPass());
  });
  await runner.requestPass();
  await Promise.all(laterPasses);
  expect(handler.leaseDueRows).toHaveBeenCalledTimes(2);
});

test('only the row that failed is postponed', async () => {
  const handler = createHandler(3);
  handler.processRow.mockRejectedValueOnce(new Error('Processor outage'));
  await new DueWorkRunner(handler).requestPass();
  expect(handler.postponeRow.mock.calls).toEqual([[{ id: '0' }]]);
});

test('a failed lease does not prevent the next pass', async () => {
  const handler = createHandler(1);
  handler.leaseDueRows.mockRejectedValueOnce(new Error('Database outage'));
  const runner = new DueWorkRunner(handler);
  await runner.requestPass();
  await runner.requestPass();
  expect(handler.processRow).toHaveBeenCalledOnce();
});

test('a stopped runner leases nothing', async () => {
  const handler = createHandler(1);
  const runner = new DueWorkRunner(handler);
  await runner.stop();
  await runner.requestPass();
  expect(handler.leaseDueRows).not.toHaveBeenCalled();
});
