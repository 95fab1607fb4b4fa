import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange` with the current state and on every change. Returns the function that stops watching. */
export function watchConnectivity(onChange: (isOnline: boolean) => void): () => void {
  // The default probe calls a Google host. Our own requests already show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
