// Ends a dev entry point with one message that says what to do.
export function exitWithMessage(error: NodeJS.ErrnoException): never {
  console.error(error.message);
  if (error.code === 'EADDRINUSE') {
    console.error(
      'Stop that process, or set PORT and DEV_CONSOLE_PORT to free ports.'
    );
  }
  process.exit(1);
}
