import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

/**
 * Keeps its content clear of the keyboard. Android reports a closed keyboard as still covering the
 * system's bars, which would leave a gap, so there it pads only while the keyboard is up.
 */
export function AboveKeyboard(props: ViewProps): ReactElement {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  const enabled = shown || Platform.OS !== 'android';
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
