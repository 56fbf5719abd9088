// Validates environment variables and maps them to the configuration.
import { z } from 'zod';
import type { AppConfig } from './app-config.js';

export type Environment = Record<string, string | undefined>;

const MAX_TIMER_MS = 2 ** 31 - 1;

const positiveIntegerSchema = z.coerce.number().int().min(1).max(MAX_TIMER_MS);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, {
    error: 'must start with postgres:// or postgresql://',
  }),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
          error: 'must list IP addresses or CIDR ranges, separated by commas',
        })
      )
    )
    .default([]),
  LOG_LEVEL: z
    .enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'])
    .default('info'),
  AREA_DIRECTORY: z.string(),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SMTP_TIMEOUT_MS: positiveIntegerSchema.default(8000),
  DISPATCH_URL: httpUrlSchema,
  DISPATCH_API_KEY: z.string(),
  DISPATCH_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, {
      error: 'must be whsec_ followed by at least 24 bytes in base64',
    }),
  DISPATCH_TIMEOUT_MS: positiveIntegerSchema.default(4000),
  PROCESSOR_URL: httpUrlSchema,
  PROCESSOR_API_KEY: z.string(),
  PROCESSOR_TIMEOUT_MS: positiveIntegerSchema.default(4000),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  OFFER_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(60),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(20),
  USER_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(120),
  MAX_STREAMS_PER_USER: positiveIntegerSchema.default(5),
  STREAM_HEARTBEAT_INTERVAL_MS: positiveIntegerSchema.default(10_000),
  RECONCILIATION_INTERVAL_MS: positiveIntegerSchema.default(5000),
});

/** Its error names each invalid variable and never contains a value. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment
): Output {
  // A variable that is set to an empty string counts as unset.
  const variables = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()] as const)
      .filter(([, value]) => value)
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`
    );
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: Environment): AppConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    areaDirectory: variables.AREA_DIRECTORY,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    authSecret: variables.AUTH_SECRET,
    mail: {
      smtpUrl: variables.SMTP_URL,
      from: variables.MAIL_FROM,
      timeoutMs: variables.SMTP_TIMEOUT_MS,
    },
    dispatch: {
      url: variables.DISPATCH_URL,
      apiKey: variables.DISPATCH_API_KEY,
      webhookSecret: variables.DISPATCH_WEBHOOK_SECRET,
      timeoutMs: variables.DISPATCH_TIMEOUT_MS,
    },
    processor: {
      url: variables.PROCESSOR_URL,
      apiKey: variables.PROCESSOR_API_KEY,
      timeoutMs: variables.PROCESSOR_TIMEOUT_MS,
    },
    rateLimitsPerMinute: {
      public: variables.RATE_LIMIT_PER_MINUTE,
      offers: variables.OFFER_RATE_LIMIT_PER_MINUTE,
      auth: variables.AUTH_RATE_LIMIT_PER_MINUTE,
      user: variables.USER_RATE_LIMIT_PER_MINUTE,
    },
    maxStreamsPerUser: variables.MAX_STREAMS_PER_USER,
    streamHeartbeatIntervalMs: variables.STREAM_HEARTBEAT_INTERVAL_MS,
    reconciliationIntervalMs: variables.RECONCILIATION_INTERVAL_MS,
  };
}
