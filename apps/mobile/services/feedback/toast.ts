import { SECOND } from '@water/core';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { observable } from '@/utils/observable';

interface ToastOptions {
  detail?: string;
  onPress?: () => void;
}

export const toastShowing = observable(false);

function show(type: string, text: string, { detail, onPress }: ToastOptions = {}): void {
  toastShowing.set(true);
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type,
    text1: text,
    text2: detail,
    // A toast covers the header's buttons, so a plain "Saved" leaves sooner.
    visibilityTime: (type === 'success' && !onPress ? 2 : 4) * SECOND,
    onHide: () => toastShowing.set(false),
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

export const toast = {
  info: (text: string, options?: ToastOptions): void => show('info', text, options),
  success: (text: string, options?: ToastOptions): void => show('success', text, options),
  error: (text: string, options?: ToastOptions): void => show('error', text, options),
  hide: (): void => Toast.hide(),
};
