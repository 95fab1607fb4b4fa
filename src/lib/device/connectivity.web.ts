/** NetInfo's web build listens to `navigator.connection`, which does not report every return online. */
export function watchConnectivity(onChange: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => onChange(navigator.onLine), { signal: subscription.signal });
  }
  return () => subscription.abort();
}
