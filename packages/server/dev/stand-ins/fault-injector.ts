// Makes calls to the stand-ins fail or pause on demand.
import { z } from 'zod';

export const operationSchema = z.enum([
  'list_offers',
  'create_booking',
  'get_booking',
  'cancel_booking',
  'create_card',
  'delete_card',
  'authorize_payment',
  'get_payment',
  'capture_payment',
  'release_payment',
  'refund_payment',
  'send_mail',
]);

export const failureModeSchema = z.enum(['error', 'drop_response', 'timeout']);

export const faultSchema = z.object({
  operation: operationSchema,
  failureMode: failureModeSchema.default('error'),
  failureCount: z.int().min(0),
});

export type Operation = z.infer<typeof operationSchema>;
export type FailureMode = z.infer<typeof failureModeSchema>;
export type Fault = z.infer<typeof faultSchema>;

/** A call pauses before its effect, or between its effect and its response. */
export type CallPhase = 'request' | 'response';

export interface Pause {
  /** Resolves when a call has reached the pause. */
  reached: Promise<void>;
  resume: () => void;
}

export class FaultInjector {
  private readonly faults = new Map<Operation, Fault>();
  private readonly pauses = new Map<string, () => Promise<void>>();

  /** A `failureCount` of 0 clears the operation's fault. */
  setFault(fault: Fault): void {
    if (fault.failureCount > 0) {
      this.faults.set(fault.operation, fault);
    } else {
      this.faults.delete(fault.operation);
    }
  }

  listFaults(): Fault[] {
    return [...this.faults.values()];
  }

  clearFaults(): void {
    this.faults.clear();
    this.pauses.clear();
  }

  /** Counts one call, and returns how it must fail, if at all. */
  takeFailureMode(operation: Operation): FailureMode | undefined {
    const fault = this.faults.get(operation);
    if (fault) {
      this.setFault({ ...fault, failureCount: fault.failureCount - 1 });
    }
    return fault?.failureMode;
  }

  pauseNextCall(operation: Operation, phase: CallPhase = 'response'): Pause {
    let resume: () => void;
    const resumed = new Promise<void>(resolve => {
      resume = resolve;
    });
    const reached = new Promise<void>(resolve => {
      this.pauses.set(`${operation}:${phase}`, () => {
        resolve();
        return resumed;
      });
    });
    return { reached, resume: () => resume() };
  }

  async waitIfPaused(operation: Operation, phase: CallPhase): Promise<void> {
    const key = `${operation}:${phase}`;
    const waitForResume = this.pauses.get(key);
    this.pauses.delete(key);
    await waitForResume?.();
  }
}
