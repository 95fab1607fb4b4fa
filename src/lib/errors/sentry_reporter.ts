import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/** URLs and breadcrumbs hold positions, search text and ids, so an event keeps neither. */
function removePersonalData(event: ErrorEvent): ErrorEvent {
  return { ...event, user: undefined, request: undefined, breadcrumbs: undefined, extra: undefined };
}

export function startSentry(dsn: string): (error: unknown) => void {
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removePersonalData });
  return captureException;
}
