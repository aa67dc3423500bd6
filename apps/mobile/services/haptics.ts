import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Browsers log a warning for vibration that no tap asked for.
function play(feedback: () => Promise<void>): void {
  if (Platform.OS !== 'web') void feedback();
}

export const haptics = {
  tap: (): void => play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void =>
    play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
