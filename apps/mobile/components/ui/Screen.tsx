import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, shadow, space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/screen/usePullToRefresh';
import { AboveKeyboard } from './AboveKeyboard';
import { OfflineBanner } from './OfflineBanner';

/** Drawn on every screen, under its body: there, its coming and going moves no control. */
export const ScreenBanner = createContext<ComponentType | undefined>(undefined);

interface Props {
  /** A `TabHeader` or `StackHeader`. */
  header: ReactNode;
  children: ReactNode;
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False gives the children the whole unpadded body, for a list or a map. */
  scroll?: boolean;
  onRefresh?: () => unknown;
}

export function Screen({
  header,
  children,
  footer,
  scroll = true,
  onRefresh,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const Banner = use(ScreenBanner);
  const pull = usePullToRefresh(onRefresh);
  const paddingBottom = aboveTabBar ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, footer ? styles.withFooter : null, { paddingBottom }]}>
      <AboveKeyboard style={styles.screen}>
        {header}
        <OfflineBanner />
        {scroll ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {Banner && <Banner />}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.ground },
  withFooter: { backgroundColor: color.card },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: color.card,
    boxShadow: shadow.bar,
  },
});
