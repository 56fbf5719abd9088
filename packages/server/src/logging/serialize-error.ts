// Reduces an error to the parts that are safe to log.
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export interface SerializedError {
  type: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: SerializedError;
}

const MAX_CAUSE_DEPTH = 4;
const DATA_EXCEPTION_CLASS = '22';
const EMAIL_ADDRESS = /[^\s<>@]{1,64}@[^\s<>@]+/g;

function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) {
    // The original message lists the query's parameters.
    return `Failed query: ${error.query}`;
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_CLASS)
  ) {
    // The original message quotes the rejected value.
    return 'PostgreSQL rejected a value';
  }
  if (error instanceof SyntaxError) {
    // The message of JSON.parse quotes its input.
    return 'Malformed input';
  }
  // SMTP replies quote the recipient.
  return error.message.replace(EMAIL_ADDRESS, '[address]');
}

/** Other properties, such as PostgreSQL's `detail`, can hold row values. */
export function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: 'Thrown value is not an Error' };
  }
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    code: 'code' in error ? String(error.code) : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .join('\n'),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}
