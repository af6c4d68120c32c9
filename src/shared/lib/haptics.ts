import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  void HAPTIC_PLAYERS[kind]();
}
