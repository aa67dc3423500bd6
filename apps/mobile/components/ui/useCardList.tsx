import type { ReactElement } from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  type CellRendererProps,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/screen/usePullToRefresh';

interface CardListProps extends ScrollViewProps {
  keyExtractor: (item: { id: string }) => string;
  CellRendererComponent: typeof Cell;
  ListHeaderComponentStyle: ViewStyle;
  ListFooterComponentStyle: ViewStyle;
}

/**
 * The space between cards must be inside their cells. With a `gap`, a list that finds no cell at
 * the edge of its window mounts every card from the first.
 */
function Cell({
  children,
  onLayout,
  onFocusCapture,
}: Omit<CellRendererProps<unknown>, 'item'>): ReactElement {
  return <View {...{ children, onLayout, onFocusCapture }} style={styles.spaced} />;
}

/** The props that every list of cards shares: keys, spacing, keyboard reach and pull to refresh. */
export function useCardList(refetch: (() => unknown) | undefined): CardListProps {
  const pull = usePullToRefresh(refetch);
  return {
    tabIndex: 0,
    keyExtractor: ({ id }) => id,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: <RefreshControl {...pull} />,
    contentContainerStyle: styles.content,
    CellRendererComponent: Cell,
    ListHeaderComponentStyle: styles.spaced,
    ListFooterComponentStyle: styles.spaced,
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, paddingBottom: space.lg - space.md },
  spaced: { paddingBottom: space.md },
});
