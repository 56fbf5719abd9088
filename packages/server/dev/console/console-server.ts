// The dev console: one page, and the same actions as JSON routes.
import { readFile } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../../src/common/duration.js';
import type { DevSystem } from '../dev-system.js';
import { createHttpServer } from '../loopback-server.js';
import { rideEventSchema } from '../stand-ins/dispatch/ride-event.js';
import { faultSchema } from '../stand-ins/fault-injector.js';
import type { TestLogin } from '../test-login.js';
import { renderPage } from './page.js';

const MAX_ADVANCE_SECONDS = (3650 * DAY_MS) / SECOND_MS;

const CONTENT_TYPE_BY_ASSET = {
  'console.css': 'text/css; charset=utf-8',
  'console.js': 'text/javascript; charset=utf-8',
};

const mailQuerySchema = z.object({ to: z.string().optional() });
const clockAdvanceSchema = z.object({
  seconds: z.number().min(0).max(MAX_ADVANCE_SECONDS),
});
const settingsUpdateSchema = z
  .object({
    simulationMode: z.enum(['automatic', 'manual']),
    vehiclesAvailable: z.boolean(),
  })
  .partial();

export function createConsoleServer(
  system: DevSystem,
  testLogin: TestLogin
): FastifyInstance {
  const { clock, dispatch, faults, inbox, processor } = system;
  const server = createHttpServer();

  server.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderPage(system, testLogin))
  );
  for (const [fileName, contentType] of Object.entries(CONTENT_TYPE_BY_ASSET)) {
    server.get(`/${fileName}`, async (_request, reply) =>
      reply
        .type(contentType)
        .send(await readFile(new URL(`assets/${fileName}`, import.meta.url)))
    );
  }

  server.get('/test-login', () => testLogin);

  server.get('/mail', request =>
    inbox
      .listMails(mailQuerySchema.parse(request.query).to)
      .map(({ to, subject, text }) => ({ to, subject, text }))
  );

  server.post('/clock/advance', async request => {
    await system.advanceClock(clockAdvanceSchema.parse(request.body).seconds);
    return { serverTime: clock.now() };
  });

  server.patch('/dispatch/settings', request =>
    Object.assign(dispatch.settings, settingsUpdateSchema.parse(request.body))
  );

  server.post<{ Params: { rideId: string } }>(
    '/dispatch/rides/:rideId/events',
    async (request, reply) => {
      const { rideId } = request.params;
      const event = rideEventSchema.parse(request.body);
      if (!dispatch.bookings.has(rideId)) {
        return reply.code(404).send({
          code: 'not_found',
          message: `No booking has rideId ${rideId}`,
        });
      }
      return system.sendEvent(rideId, event);
    }
  );

  server.get('/dispatch/bookings', () => dispatch.listBookings());

  server.get('/processor/payments', () => processor.listPayments());

  server.post('/faults', request => {
    faults.setFault(faultSchema.parse(request.body));
    return faults.listFaults();
  });

  return server;
}
