// Starts dispatch, the card processor and the inbox on free loopback ports.
import { randomBytes } from 'node:crypto';
import type { Clock } from '../../src/common/clock.js';
import type { RoutingService } from '../../src/routing/routing.service.js';
import { LOOPBACK_HOST } from '../loopback-server.js';
import { createContractServer } from './contract-server.js';
import { createDispatchRoutes } from './dispatch/dispatch-routes.js';
import { FakeDispatch } from './dispatch/fake-dispatch.js';
import { WebhookSender } from './dispatch/webhook-sender.js';
import { FakeInbox } from './fake-inbox.js';
import { FakeProcessor } from './fake-processor.js';
import { FaultInjector } from './fault-injector.js';
import { createProcessorRoutes } from './processor-routes.js';

function createSecret(): string {
  return randomBytes(24).toString('base64');
}

export async function startStandIns(routing: RoutingService, clock: Clock) {
  const dispatchApiKey = createSecret();
  const processorApiKey = createSecret();
  const webhookSecret = `whsec_${createSecret()}`;

  const faults = new FaultInjector();
  const dispatch = new FakeDispatch(
    routing,
    clock,
    new WebhookSender(webhookSecret)
  );
  const processor = new FakeProcessor();
  const inbox = new FakeInbox(clock, faults);
  const dispatchServer = createContractServer(
    createDispatchRoutes(dispatch),
    dispatchApiKey,
    faults
  );
  const processorServer = createContractServer(
    createProcessorRoutes(processor),
    processorApiKey,
    faults
  );
  const freeAddress = { host: LOOPBACK_HOST, port: 0 };

  return {
    faults,
    dispatch,
    processor,
    inbox,
    /** The variables that connect a server to these stand-ins. */
    environment: {
      DISPATCH_URL: await dispatchServer.listen(freeAddress),
      DISPATCH_API_KEY: dispatchApiKey,
      DISPATCH_WEBHOOK_SECRET: webhookSecret,
      PROCESSOR_URL: await processorServer.listen(freeAddress),
      PROCESSOR_API_KEY: processorApiKey,
      SMTP_URL: await inbox.startServer(),
    },
    async stopServers(): Promise<void> {
      await Promise.all([
        dispatchServer.close(),
        processorServer.close(),
        inbox.stopServer(),
      ]);
    },
  };
}
