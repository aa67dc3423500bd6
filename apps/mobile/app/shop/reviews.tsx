import type { Review } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewList } from '@/components/reviews/ReviewList';
import { ReplySheet } from '@/components/shop/ReplySheet';
import { Button, Screen, StackHeader } from '@/components/ui';
import { useGetShopQuery, useListShopReviewsInfiniteQuery } from '@/store/api/shop';

const FRESH = { refetchOnMountOrArgChange: true };

export default function Reviews(): ReactElement {
  const { t } = useTranslation();
  const [stars, setStars] = useState<number>();
  const [answering, setAnswering] = useState<Review>();
  const reviews = useListShopReviewsInfiniteQuery({ stars }, FRESH);
  // Its author may edit it while the reply is being typed.
  const latest = (review: Review): Review =>
    reviews.data?.pages.flatMap(({ items }) => items).find(({ id }) => id === review.id) ?? review;
  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('business.reviews.title')} backTo="/shop/business" />}
    >
      <ReviewList
        query={reviews}
        ratings={useGetShopQuery(undefined, FRESH).data}
        stars={stars}
        onStars={setStars}
        actionsFor={(review) =>
          !review.repliedAt &&
          !review.textHidden &&
          review.authorName !== null && (
            <Button
              compact
              variant="soft"
              icon="arrow-undo"
              label={t('business.reviews.reply')}
              onPress={() => setAnswering(review)}
            />
          )
        }
      />
      {answering && (
        <ReplySheet review={latest(answering)} onClose={() => setAnswering(undefined)} />
      )}
    </Screen>
  );
}
