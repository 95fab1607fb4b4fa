import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

export interface StreamViewProps {
  streamKey: string;
  label: string;
  /** The user's own video is silent, and lies over the other person's. */
  isLocal?: boolean;
  isMirrored?: boolean;
}

export function StreamView({ streamKey, label, isLocal, isMirrored = false }: StreamViewProps): ReactElement {
  return (
    <RTCView
      accessible
      accessibilityLabel={label}
      streamURL={streamKey}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isLocal ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
