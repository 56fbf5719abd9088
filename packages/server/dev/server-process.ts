// The production entry point as a child process on loopback, for tests and benchmarks.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import type { Environment } from '../src/config/parse-config.js';
import { LOOPBACK_HOST } from './loopback-server.js';
import { waitUntil } from './wait-until.js';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Resolves before the server listens, so that the caller can always kill it. */
export async function spawnServer(
  nodeArguments: string[],
  environment: Environment
) {
  const port = await getPort({ host: LOOPBACK_HOST });
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function isHealthy(): Promise<boolean> {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null) {
      throw new Error(`The server exited with ${exitReason}`);
    }
    const response = await fetch(`${url}/health`).catch(() => undefined);
    return response?.ok === true;
  }

  return {
    url,
    pid: child.pid,
    waitUntilHealthy: () => waitUntil(`${url} is healthy`, isHealthy),
    killProcess: async (): Promise<void> => {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
