// Ends a command-line entry point with one readable message.
import {
  serializeError,
  type SerializedError,
} from './logging/serialize-error.js';

function describeError({ message, code, cause }: SerializedError): string {
  // A refused connection can have a code and no message.
  const description = message || code || 'Unknown error';
  return cause ? `${description}: ${describeError(cause)}` : description;
}

export function exitWithError(error: unknown): never {
  console.error(describeError(serializeError(error)));
  process.exit(1);
}
