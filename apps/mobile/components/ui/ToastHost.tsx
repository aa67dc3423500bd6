import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { radius, shadow, size, space } from '@/constants/theme';
import { useObservable } from '@/hooks/state/useObservable';
import { toastShowing } from '@/services/feedback/toast';
import { Notice, type NoticeTone } from './Notice';

type Props = ToastConfigParams<unknown> & { tone: NoticeTone };

function ToastCard({ tone, text1, text2, onPress }: Props): ReactElement | null {
  // The library only slides a toast off screen, where screen readers would still find it.
  if (!useObservable(toastShowing)) return null;
  return (
    <Pressable onPress={onPress} style={styles.toast} testID="toast">
      <Notice tone={tone} title={text1} message={text2} />
    </Pressable>
  );
}

const config: ToastConfig = {
  info: (params) => <ToastCard tone="info" {...params} />,
  success: (params) => <ToastCard tone="success" {...params} />,
  error: (params) => <ToastCard tone="danger" {...params} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    // It starts where a header's title does, so that Back stays in reach.
    marginLeft: space.lg + size.touch + space.sm,
    marginRight: space.sm,
    borderRadius: radius.card,
    boxShadow: shadow.raised,
  },
});
