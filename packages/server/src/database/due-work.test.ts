// The backoff of failed due work.
import { expect, test } from 'vitest';
import { getRetryTime } from './due-work.js';

test.each([
  [0, 1],
  [1, 2],
  [5, 32],
  [6, 60],
  [100_000, 60],
])(
  'after %i earlier failures, the retry is due in %i s',
  (failureCount, expectedSeconds) => {
    expect(getRetryTime(new Date(0), failureCount)).toEqual(
      new Date(expectedSeconds * 1000)
    );
  }
);
