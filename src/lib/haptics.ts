import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  deletion: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

export function playHaptic(kind: keyof typeof FEEDBACK): void {
  void FEEDBACK[kind]();
}
