/** The dev server runs on the page's host. Without a port of its own, it is what served the page. */
export function getDevApiUrl(): string {
  return `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? window.location.port}`;
}
