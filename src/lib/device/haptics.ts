import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const PLAYER_BY_HAPTIC = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(haptic: keyof typeof PLAYER_BY_HAPTIC): void {
  if (Platform.OS !== 'web') void PLAYER_BY_HAPTIC[haptic]();
}
