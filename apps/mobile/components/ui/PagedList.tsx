import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useNextPage, type Paging } from '@/hooks/screen/useNextPage';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import type { QueryState } from './Loaded';
import { Skeleton } from './Skeleton';
import { useCardList } from './useCardList';

export interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }>, Paging {
  isFetchNextPageError: boolean;
  isUninitialized: boolean;
}

interface Props<Item> {
  /** The result of an RTK infinite query hook. */
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown while the query has no data: a page saved on the device, or the last results. */
  fallback?: Item[];
}

/** A virtualised, cursor-paged list. Put it in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  fallback,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const list = useCardList(query.isUninitialized ? undefined : query.refetch);
  const loadMore = useNextPage(query);
  const pages = query.currentData?.pages;
  const items = useMemo(() => {
    if (!pages) return fallback;
    // An item that moved between two fetches can be on both pages.
    return [...new Map(pages.flatMap((page) => page.items).map((it) => [it.id, it])).values()];
  }, [pages, fallback]);

  const whenEmpty = (): ReactElement => {
    if (pages) return empty;
    if (!query.error || query.isFetching) return <Skeleton />;
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  };
  const whenEnded = (): ReactElement | undefined => {
    if (query.isFetchingNextPage) return <Skeleton cards={1} />;
    if (!query.hasNextPage) return footer;
    return <Button variant="soft" label={t('common.showMore')} onPress={query.fetchNextPage} />;
  };

  return (
    <FlatList
      {...list}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={whenEnded()}
      // After a failure the button asks again, or the list would for as long as it failed.
      onEndReached={query.isFetchNextPageError ? undefined : loadMore}
      onEndReachedThreshold={1}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={7}
    />
  );
}
