import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { OVERLAY_FADE_MS } from '@/constants/layout';

export interface OverlayLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen with a modal layer. Android's back button closes the top one. */
export function OverlayLayer({ label, onClose, children }: OverlayLayerProps): ReactElement {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      aria-modal
      entering={FadeIn.duration(OVERLAY_FADE_MS)}
      exiting={FadeOut.duration(OVERLAY_FADE_MS)}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      {children}
    </Animated.View>
  );
}
