// A clock that can be advanced, shared by the server and the stand-ins.
import { Clock } from '../src/common/clock.js';
import { SECOND_MS } from '../src/common/duration.js';

export class AdjustableClock extends Clock {
  private offsetMs = 0;

  /** With `fixedTime`, the clock moves only when it is advanced. */
  constructor(private readonly fixedTime?: Date) {
    super();
  }

  get offsetSeconds(): number {
    return this.offsetMs / SECOND_MS;
  }

  now(): Date {
    return new Date((this.fixedTime?.getTime() ?? Date.now()) + this.offsetMs);
  }

  advanceTime(seconds: number): void {
    this.offsetMs += Math.round(seconds * SECOND_MS);
  }
}
