// Starts one worker's dev server, with its own database, and its preview.

import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';
import pg from 'pg';

import {
  dropDatabase,
  replaceDatabaseName,
} from '../../packages/server/dev/database-admin';
import { applyDefaults } from '../../packages/server/dev/default-environment';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
const AREA_DIRECTORY = path.resolve(
  REPOSITORY_ROOT,
  process.env.E2E_AREA_DIRECTORY ?? 'areas/demo'
);

export interface ServerPorts {
  PORT: string;
  DEV_CONSOLE_PORT: string;
  PREVIEW_PORT: string;
}

interface ProcessOptions {
  nodeArguments: string[];
  cwd: string;
  env: Record<string, string>;
  /** Answers with a 2xx status once the process is ready. */
  readinessUrl: string;
}

async function startProcess({
  nodeArguments,
  cwd,
  env,
  readinessUrl,
}: ProcessOptions) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, AREA_DIRECTORY, ...env },
  });
  const exit = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  while (
    !(await fetch(readinessUrl).then(
      ({ ok }) => ok,
      () => false
    ))
  ) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`node ${nodeArguments.join(' ')} exited:\n${output}`);
    }
    await setTimeout(100);
  }
  return {
    /** @returns The output since the previous call. */
    takeOutput() {
      const takenOutput = output;
      output = '';
      return takenOutput;
    },
    async stop() {
      killChild();
      await exit;
    },
  };
}

export async function queryDatabase(
  databaseUrl: string,
  sql: string,
  values: unknown[] = []
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function findFreePorts(): Promise<ServerPorts> {
  return {
    PORT: String(await getPort()),
    DEV_CONSOLE_PORT: String(await getPort()),
    PREVIEW_PORT: String(await getPort()),
  };
}

export async function startDevServer(ports: ServerPorts) {
  const databaseName = `ortolo_e2e_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(
    applyDefaults(process.env).DATABASE_URL,
    databaseName
  );
  const consoleUrl = `http://127.0.0.1:${ports.DEV_CONSOLE_PORT}`;

  const server = await startProcess({
    nodeArguments: [
      '--import',
      '@swc-node/register/esm-register',
      'dev/main.ts',
    ],
    cwd: path.join(REPOSITORY_ROOT, 'packages/server'),
    env: { ...ports, DATABASE_URL: databaseUrl },
    readinessUrl: `${consoleUrl}/test-login`,
  }).catch(async (error: unknown) => {
    await dropDatabase(databaseUrl);
    throw error;
  });

  return {
    apiUrl: `http://127.0.0.1:${ports.PORT}`,
    consoleUrl,
    databaseUrl,
    takeOutput: server.takeOutput,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

export async function startPreviewServer(ports: ServerPorts) {
  const url = `http://127.0.0.1:${ports.PREVIEW_PORT}`;
  const { stop } = await startProcess({
    nodeArguments: [
      'node_modules/vite/bin/vite.js',
      'preview',
      // Vite's option for intended parallel servers: each worker has its own.
      '--bypass-lock',
      '--config=packages/mobile/dev/preview/vite.config.mts',
      `--outDir=${process.env.PREVIEW_BUILD_DIRECTORY}`,
    ],
    cwd: REPOSITORY_ROOT,
    env: { ...ports },
    readinessUrl: url,
  });
  return { url, stop };
}
