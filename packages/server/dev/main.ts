// The dev entry point: the server with its stand-ins and the dev console.
import { build as createPrettyStream } from 'pino-pretty';
import { AdjustableClock } from './adjustable-clock.js';
import { createConsoleServer } from './console/console-server.js';
import { applyDefaults } from './default-environment.js';
import { startDevSystem } from './dev-system.js';
import { exitWithMessage } from './exit-with-message.js';
import { LOOPBACK_HOST } from './loopback-server.js';
import { startDispatchTimers } from './stand-ins/dispatch/dispatch-timers.js';
import { seedTestLogin } from './test-login.js';

async function main(): Promise<void> {
  const environment = applyDefaults(process.env);
  const consolePort = Number(environment.DEV_CONSOLE_PORT);
  if (
    !Number.isInteger(consolePort) ||
    consolePort < 0 ||
    consolePort > 65_535
  ) {
    throw new Error('DEV_CONSOLE_PORT must be a port number from 0 to 65535');
  }

  const system = await startDevSystem({
    environment,
    clock: new AdjustableClock(),
    logDestination: createPrettyStream({
      singleLine: true,
      sync: true,
      ignore: 'pid,hostname',
    }),
  });
  const testLogin = await seedTestLogin(system);
  const consoleServer = createConsoleServer(system, testLogin);
  const consoleUrl = await consoleServer.listen({
    host: LOOPBACK_HOST,
    port: consolePort,
  });
  const stopDispatchTimers = startDispatchTimers(system.dispatch);

  async function stopProcess(): Promise<void> {
    stopDispatchTimers();
    await consoleServer.close();
    await system.stopServers();
    process.exit(0);
  }
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stopProcess().catch(exitWithMessage);
    });
  }

  console.log(`API:         ${system.url} (${system.area.settings.name})`);
  console.log(`Dev console: ${consoleUrl}`);
  console.log(
    `Test login:  ${testLogin.email} (its code arrives in the dev console)`
  );
}

await main().catch(exitWithMessage);
