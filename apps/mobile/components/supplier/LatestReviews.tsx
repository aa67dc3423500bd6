import type { SupplierPage } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { StarHistogram } from '@/components/reviews/StarHistogram';
import { Button, Card, Column, ListRow, Section } from '@/components/ui';
import { useListReviewsInfiniteQuery } from '@/store/api/reviews';

const SHOWN = 2;

export function LatestReviews({ supplier }: { supplier: SupplierPage }): ReactElement {
  const { t } = useTranslation();
  const { id, ratingCount } = supplier;
  const { data } = useListReviewsInfiniteQuery(
    { id, limit: SHOWN },
    { skip: ratingCount === 0, refetchOnMountOrArgChange: true },
  );
  return (
    <Section title={t('browse.reviews.title')}>
      {ratingCount === 0 ? (
        <Card>
          <ListRow
            icon="star-outline"
            title={t('browse.reviews.none')}
            subtitle={t('browse.reviews.whoRates')}
          />
        </Card>
      ) : (
        <Column>
          <StarHistogram of={supplier} />
          {data?.pages[0]?.items.map((review) => (
            <ReviewCard key={review.id} review={review} />
          ))}
          <Button
            variant="soft"
            label={t('browse.reviews.showAll')}
            onPress={() => router.push(`/supplier/${id}/reviews`)}
          />
        </Column>
      )}
    </Section>
  );
}
