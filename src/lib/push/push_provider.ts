export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushWatcher {
  /** The screen in view. A push that would open it shows no banner. */
  getCurrentPath: () => string;
  onOpenPath: (path: string) => void;
}

/** The device's push notifications. */
export interface PushProvider {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getPushToken(): Promise<string>;
  /** Reports each tapped push, the one that launched the app included. Returns the function that stops watching. */
  watchPushes(watcher: PushWatcher): () => void;
  /** Stops pushes to this device, and clears those that it shows. */
  unregisterDevice(): Promise<void>;
}
