// Resolves the path arguments of commands that npm starts.
import path from 'node:path';

/** npm runs a script in its package; INIT_CWD is where the user typed the command. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
