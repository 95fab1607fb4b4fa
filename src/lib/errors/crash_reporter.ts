/** Returns the function that reports an error to Sentry. The SDK loads in the background, and only with a `dsn`. */
export function createCrashReporter(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return console.error;
  const sentryReporter = import('./sentry_reporter').then(({ startSentry }) => startSentry(dsn));
  return (error) => void sentryReporter.then((reportError) => reportError(error));
}
