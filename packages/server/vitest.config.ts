// Test runner settings. Nest's dependency injection needs decorator metadata.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    include: ['{src,dev,test,benchmark}/**/*.test.ts'],
    env: { TZ: 'UTC' },
    // Loading Nest takes seconds, and no test mocks a module.
    isolate: false,
    // Also on two cores, since tests wait for SMTP, timeouts and recovery. More
    // workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
