import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

type CardListProps = ScrollViewProps & { keyExtractor: (item: { id: string }) => string };

/** The props that every list of cards shares: keys, spacing, keyboard reach and pull to refresh. */
export function useCardList(refetch: (() => unknown) | undefined): CardListProps {
  const pull = usePullToRefresh(refetch);
  return {
    tabIndex: 0,
    keyExtractor: ({ id }) => id,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: <RefreshControl {...pull} />,
    contentContainerStyle: styles.content,
  };
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, padding: space.lg } });
