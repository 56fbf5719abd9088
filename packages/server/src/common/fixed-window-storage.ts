// Counts requests for the throttler in constant time. The throttler's own
// storage scans every request of the last minute on each new request.
import type { ThrottlerStorage } from '@nestjs/throttler';
import { SECOND_MS } from './duration.js';

export class FixedWindowStorage implements ThrottlerStorage {
  private readonly hitCounts = new Map<string, number>();
  private windowEndMs = 0;

  increment(key: string, windowMs: number, limit: number) {
    const nowMs = Date.now();
    if (nowMs >= this.windowEndMs) {
      this.hitCounts.clear();
      this.windowEndMs = nowMs + windowMs;
    }
    const totalHits = (this.hitCounts.get(key) ?? 0) + 1;
    this.hitCounts.set(key, totalHits);
    const remainingSeconds = Math.ceil((this.windowEndMs - nowMs) / SECOND_MS);
    return Promise.resolve({
      totalHits,
      isBlocked: totalHits > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    });
  }
}
