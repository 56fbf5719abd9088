// Holds this instance's open ride streams and passes notifications on to them.
import type { WebSocket } from '@fastify/websocket';
import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import {
  SESSION_ENDED_CHANNEL,
  SessionsService,
} from '../auth/sessions.service.js';
import { ApiException } from '../common/api-exception.js';
import { Clock } from '../common/clock.js';
import type { AuthenticatedSession } from '../common/current-session.decorator.js';
import { MINUTE_MS, SECOND_MS } from '../common/duration.js';
import { FixedWindowStorage } from '../common/fixed-window-storage.js';
import { isUuid } from '../common/is-uuid.js';
import { createRateLimitException } from '../common/rate-limit.js';
import { AppConfig } from '../config/app-config.js';
import { PubSubService } from '../database/pub-sub.service.js';
import {
  decodeRideNotification,
  RIDE_CHANGED_CHANNEL,
  RIDE_POSITION_CHANNEL,
} from '../rides/ride-notifications.js';
import { RideReaderService } from '../rides/ride-reader.service.js';
import { CLOSE_CODES, RideStream } from './ride-stream.js';
import { RideStreamRegistry } from './ride-stream-registry.js';

export interface StreamGrant {
  rideId: string;
  session: AuthenticatedSession;
  authorization: string | undefined;
}

@Injectable()
export class RideStreamService implements OnModuleInit, OnModuleDestroy {
  private readonly registry = new RideStreamRegistry();
  private readonly upgradeCounts = new FixedWindowStorage();
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly pubSub: PubSubService,
    private readonly rideReader: RideReaderService,
    private readonly sessionsService: SessionsService
  ) {}

  onModuleInit(): void {
    this.pubSub.subscribe(RIDE_CHANGED_CHANNEL, payload => {
      const notification = decodeRideNotification(payload);
      for (const stream of this.registry.listRideStreams(notification.rideId)) {
        stream.handleChange(notification);
      }
    });
    this.pubSub.subscribe(RIDE_POSITION_CHANNEL, payload => {
      const notification = decodeRideNotification(payload);
      for (const stream of this.registry.listRideStreams(notification.rideId)) {
        stream.handlePosition(notification);
      }
    });
    this.pubSub.subscribe(SESSION_ENDED_CHANNEL, sessionId => {
      for (const stream of this.registry.listAllStreams()) {
        if (stream.session.sessionId === sessionId) {
          stream.close(CLOSE_CODES.sessionEnded);
        }
      }
    });
    this.pubSub.onReconnect(() => {
      for (const stream of this.registry.listAllStreams()) {
        stream.synchronize();
      }
    });
    this.heartbeatTimer = setInterval(() => {
      for (const stream of this.registry.listAllStreams()) {
        stream.sendHeartbeat(this.clock.now());
      }
    }, this.config.streamHeartbeatIntervalMs);
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeatTimer);
  }

  /** Throws the API error that refuses the upgrade. */
  async authorizeStream(
    authorization: string | undefined,
    rideId: string
  ): Promise<StreamGrant> {
    const session = await this.sessionsService.authenticate(authorization);
    if (!session) {
      throw new ApiException(
        'unauthorized',
        'The bearer token is missing or invalid'
      );
    }
    await this.countUpgrade(session);
    if (!isUuid(rideId)) {
      throw new ApiException('not_found', 'id is not a UUID');
    }
    const ride = await this.rideReader.getRide(session.userId, rideId);
    if (this.hasMaxStreamCount(session)) {
      throw new ApiException(
        'rate_limited',
        `A user can have ${this.config.maxStreamsPerUser} open streams`,
        {
          retryAfterSeconds: Math.ceil(
            this.config.streamHeartbeatIntervalMs / SECOND_MS
          ),
        }
      );
    }
    return { rideId: ride.id, session, authorization };
  }

  openStream(
    socket: WebSocket,
    { rideId, session, authorization }: StreamGrant
  ): void {
    // Simultaneous upgrades can all pass the first check.
    if (this.hasMaxStreamCount(session)) {
      socket.close(CLOSE_CODES.tooManyStreams);
      return;
    }
    const stream = new RideStream(rideId, session, socket, {
      isSessionValid: async () =>
        Boolean(await this.sessionsService.authenticate(authorization)),
      loadRide: () => this.rideReader.getRide(session.userId, rideId),
    });
    this.registry.addStream(stream);
    socket.on('close', () => this.registry.removeStream(stream));
    stream.synchronize();
  }

  private async countUpgrade({ userId }: AuthenticatedSession): Promise<void> {
    const limit = this.config.rateLimitsPerMinute.user;
    const { isBlocked, timeToBlockExpire } = await this.upgradeCounts.increment(
      userId,
      MINUTE_MS,
      limit
    );
    if (isBlocked) {
      throw createRateLimitException(limit, timeToBlockExpire);
    }
  }

  private hasMaxStreamCount({ userId }: AuthenticatedSession): boolean {
    return (
      this.registry.countUserStreams(userId) >= this.config.maxStreamsPerUser
    );
  }
}
