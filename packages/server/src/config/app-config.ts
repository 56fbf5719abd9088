// The validated configuration. The class is also its injection token.
import type { LevelWithSilent } from 'pino';

export type RateLimitTier = 'public' | 'offers' | 'auth' | 'user';

export abstract class AppConfig {
  abstract readonly host: string;
  abstract readonly port: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  abstract readonly trustedProxies: string[];
  abstract readonly logLevel: LevelWithSilent;
  abstract readonly areaDirectory: string;
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  /** HMAC key for stored sign-in codes. */
  abstract readonly authSecret: string;
  abstract readonly mail: { smtpUrl: string; from: string; timeoutMs: number };
  abstract readonly dispatch: {
    url: string;
    apiKey: string;
    /** Standard Webhooks secret: `whsec_` followed by base64. */
    webhookSecret: string;
    timeoutMs: number;
  };
  abstract readonly processor: {
    url: string;
    apiKey: string;
    timeoutMs: number;
  };
  abstract readonly rateLimitsPerMinute: Record<RateLimitTier, number>;
  abstract readonly maxStreamsPerUser: number;
  abstract readonly streamHeartbeatIntervalMs: number;
  abstract readonly reconciliationIntervalMs: number;
}
