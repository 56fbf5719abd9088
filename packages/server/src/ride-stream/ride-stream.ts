// One rider's open socket. It sends messages in order, a snapshot first.
import type { WebSocket } from '@fastify/websocket';
import { Logger } from '@nestjs/common';
import type { AuthenticatedSession } from '../common/current-session.decorator.js';
import type { RideNotification } from '../rides/ride-notifications.js';
import type { Ride } from '../rides/rides.dto.js';
import { isActiveState } from '../rides/rules/ride-policy.js';
import type { RideStreamMessage } from './ride-stream.dto.js';

export const CLOSE_CODES = {
  internalError: 1011,
  sessionEnded: 4401,
  tooManyStreams: 4429,
};

/** What a stream reads from the database. */
export interface RideStreamSource {
  isSessionValid(): Promise<boolean>;
  loadRide(): Promise<Ride>;
}

const MAX_UNANSWERED_PING_COUNT = 2;

const logger = new Logger('RideStream');

export class RideStream {
  private lastTask = Promise.resolve();
  private sentVersion = 0;
  private unansweredPingCount = 0;

  constructor(
    readonly rideId: string,
    readonly session: AuthenticatedSession,
    private readonly socket: WebSocket,
    private readonly source: RideStreamSource
  ) {
    socket.on('pong', () => {
      this.unansweredPingCount = 0;
    });
  }

  /** Catches up on whatever happened while no notification could arrive. */
  synchronize(): void {
    this.enqueueTask(async () => {
      if (await this.source.isSessionValid()) {
        await this.sendSnapshot();
      } else {
        this.close(CLOSE_CODES.sessionEnded);
      }
    });
  }

  handleChange({ version }: RideNotification): void {
    this.enqueueTask(async () => {
      if (version > this.sentVersion) {
        await this.sendSnapshot();
      }
    });
  }

  handlePosition({ version, position }: RideNotification): void {
    this.enqueueTask(async () => {
      // A newer snapshot has already carried this position or a later one.
      if (version < this.sentVersion) {
        return;
      }
      const latest = position ?? (await this.loadPosition());
      if (latest?.vehicle) {
        const { vehicle, pickupEta, dropoffEta, remainingPolyline } = latest;
        this.send({
          type: 'position',
          vehicle,
          pickupEta,
          dropoffEta,
          remainingPolyline,
        });
      }
    });
  }

  /** Also drops a client that has vanished, or no longer reads. */
  sendHeartbeat(now: Date): void {
    if (this.unansweredPingCount >= MAX_UNANSWERED_PING_COUNT) {
      this.socket.terminate();
      return;
    }
    this.unansweredPingCount += 1;
    this.socket.ping();
    this.enqueueTask(() =>
      this.send({ type: 'heartbeat', serverTime: now.toISOString() })
    );
  }

  close(code: number): void {
    this.socket.close(code);
  }

  private async sendSnapshot(): Promise<void> {
    const ride = await this.source.loadRide();
    this.sentVersion = ride.version;
    this.send({ type: 'ride', ride });
  }

  private async loadPosition(): Promise<Ride | undefined> {
    const ride = await this.source.loadRide();
    return isActiveState(ride.state) ? ride : undefined;
  }

  private send(message: RideStreamMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  // After a failure the client reconnects, and so gets a fresh snapshot.
  private enqueueTask(task: () => void | Promise<void>): void {
    this.lastTask = this.lastTask
      .then(() =>
        this.socket.readyState === this.socket.OPEN ? task() : undefined
      )
      .catch((error: unknown) => {
        logger.warn(
          { err: error, rideId: this.rideId },
          'Closing a ride stream that cannot be updated'
        );
        this.close(CLOSE_CODES.internalError);
      });
  }
}
