// Counts the elements that the import leaves out, for its summary.
export class SkipLog {
  readonly countsByReason = new Map<string, number>();

  /** `reason` completes "Skipped: 12 …", as in "addresses without a street". */
  recordSkip(reason: string): void {
    this.countsByReason.set(reason, (this.countsByReason.get(reason) ?? 0) + 1);
  }
}
