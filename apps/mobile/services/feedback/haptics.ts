import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** Pauses and buzzes in turn, in milliseconds: long enough to be felt in a pocket. */
export const ALARM_PATTERN = [0, 600, 300, 600, 300, 600];

// Browsers log a warning for vibration that no tap asked for.
function play(feedback: () => unknown): void {
  if (Platform.OS !== 'web') void feedback();
}

export const haptics = {
  tap: (): void => play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void =>
    play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  alarm: (): void => play(() => Vibration.vibrate(ALARM_PATTERN)),
};
