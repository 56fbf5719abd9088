// Stand-in for the crash reporter: keeps the errors that would be sent.

import type { CrashReporter } from '../../src/platform/types';

export class FakeCrashReporter implements CrashReporter {
  isEnabled = false;
  readonly reportedErrors: unknown[] = [];

  setEnabled = (isEnabled: boolean) => {
    this.isEnabled = isEnabled;
  };

  reportError = (error: unknown) => {
    if (this.isEnabled) {
      this.reportedErrors.push(error);
    }
  };
}
