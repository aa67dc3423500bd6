import type { Review } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, Column, EmptyState, PagedList } from '@/components/ui';
import type { PagedQuery } from '@/components/ui/PagedList';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { ReviewCard } from './ReviewCard';
import { BEST_FIRST, type Ratings, StarHistogram } from './StarHistogram';

const ALL = 0;

interface Props {
  query: PagedQuery<Review>;
  ratings: Ratings | undefined;
  /** The number of stars that `query` is filtered by, if any. */
  stars: number | undefined;
  onStars: (stars: number | undefined) => void;
  actionsFor?: (review: Review) => ReactNode;
}

/** The histogram, a filter by stars and the paged reviews, for a `Screen` that does not scroll. */
export function ReviewList({ query, ratings, stars, onStars, actionsFor }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const options = [
    { value: ALL, label: t('browse.reviews.all') },
    ...BEST_FIRST.map((value) => ({ value, label: String(value), icon: 'star' as const })),
  ];
  const rated = stars !== undefined || ratings?.starCounts.some((count) => count > 0);
  const header = (
    <Column>
      {ratings && <StarHistogram of={ratings} />}
      <ChoiceGroup
        variant="chips"
        label={t('browse.reviews.filter')}
        options={options}
        value={stars ?? ALL}
        onChange={(value) => onStars(value === ALL ? undefined : value)}
      />
    </Column>
  );
  const empty = stars ? (
    <EmptyState
      icon="star-outline"
      title={t('browse.reviews.noneWith', { stars })}
      action={{ label: t('browse.reviews.showAll'), onPress: () => onStars(undefined) }}
    />
  ) : (
    <EmptyState
      icon="star-outline"
      title={t('browse.reviews.none')}
      message={t('browse.reviews.whoRates')}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
  return (
    <PagedList
      query={query}
      header={rated ? header : undefined}
      empty={empty}
      renderItem={(review) => <ReviewCard review={review} actions={actionsFor?.(review)} />}
    />
  );
}
