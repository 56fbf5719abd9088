// `npm run dev`: starts the server with its stand-ins, Metro and the preview.

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import getPort from 'get-port';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'packages/server');
const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'packages/mobile');

/** @param {string} message */
function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Phones and the docs rely on these ports, so a taken one is an error.
 * @param {string} variableName
 * @param {number} defaultPort
 */
async function requirePort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    exitWithMessage(`${variableName} must be a port number from 1 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    exitWithMessage(
      `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`
    );
  }
  return port;
}

/**
 * Runs before anything starts, so that a problem yields one message.
 * @param {string} areaDirectory
 */
function checkPrerequisites(areaDirectory) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/@swc-node'))) {
    exitWithMessage(
      "The server's packages are missing. Run: npm ci --prefix packages/server"
    );
  }
  if (!existsSync(path.join(areaDirectory, 'graph.json'))) {
    exitWithMessage(
      `AREA_DIRECTORY (${areaDirectory}) is not a built area. Build one with: npm run area:build -- INPUT OUTPUT`
    );
  }
  const databaseCheck = spawnSync(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'dev/check-database.ts'],
    { cwd: SERVER_DIRECTORY, stdio: 'inherit' }
  );
  if (databaseCheck.status !== 0) {
    process.exit(1);
  }
}

/** @param {string} url */
async function waitUntilReachable(url) {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false
    ))
  ) {
    await setTimeout(250);
  }
}

const areaDirectory = path.resolve(
  REPOSITORY_ROOT,
  process.env.AREA_DIRECTORY || 'areas/demo'
);
checkPrerequisites(areaDirectory);

const apiPort = await requirePort('PORT', 3000);
const consolePort = await requirePort('DEV_CONSOLE_PORT', 3001);
const previewPort = await getPort({
  port: Number(process.env.PREVIEW_PORT || 5173),
});
const metroPort = await getPort({
  port: Number(process.env.RCT_METRO_PORT || 8081),
});
const env = {
  AREA_DIRECTORY: areaDirectory,
  PORT: apiPort,
  DEV_CONSOLE_PORT: consolePort,
  PREVIEW_PORT: previewPort,
};

const { commands, result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev',
      cwd: SERVER_DIRECTORY,
      env,
    },
    {
      name: 'metro',
      command: `npm run --silent start -- --port ${metroPort} --no-interactive`,
      cwd: MOBILE_DIRECTORY,
      env,
    },
    {
      name: 'preview',
      command: 'npm run --silent preview -- --logLevel warn',
      cwd: MOBILE_DIRECTORY,
      env,
    },
  ],
  { prefixColors: ['auto'] }
);
// Only phones need Metro, so the others keep running without it.
for (const { close } of commands.filter(({ name }) => name !== 'metro')) {
  close.subscribe(() => commands.forEach(command => command.kill()));
}
result.then(
  () => process.exit(0),
  () => process.exit(1)
);

await waitUntilReachable(`http://127.0.0.1:${consolePort}/test-login`);
await waitUntilReachable(`http://127.0.0.1:${previewPort}`);
console.log(`
Ortolo is running. Press Ctrl-C to stop.

  App preview    http://127.0.0.1:${previewPort}
  State gallery  http://127.0.0.1:${previewPort}/gallery.html
  Dev console    http://127.0.0.1:${consolePort}
  API            http://127.0.0.1:${apiPort}
  Metro          http://127.0.0.1:${metroPort}
`);
