// The production entry point as a child process.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('without settings it exits with status 1, naming the variables', async () => {
  const execution = promisify(execFile)(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'src/main.ts'],
    { cwd: new URL('../..', import.meta.url), env: {} }
  );

  await expect(execution).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('DATABASE_URL: is required'),
  });
});
