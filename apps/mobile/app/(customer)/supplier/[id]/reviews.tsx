import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewList } from '@/components/reviews/ReviewList';
import { SupplierGone } from '@/components/supplier/SupplierGone';
import { Screen, StackHeader } from '@/components/ui';
import { useListReviewsInfiniteQuery } from '@/store/api/reviews';
import { useGetSupplierQuery } from '@/store/api/suppliers';
import { isGone } from '@/utils/failures';

export default function ReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [stars, setStars] = useState<number>();
  const supplier = useGetSupplierQuery({ id }).currentData;
  const query = useListReviewsInfiniteQuery({ id, stars });
  const header = (
    <StackHeader
      title={t('browse.reviews.title')}
      subtitle={supplier?.name}
      backTo={`/supplier/${id}`}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      {isGone(query.error) ? (
        <SupplierGone />
      ) : (
        <ReviewList
          query={query}
          starCounts={supplier?.starCounts}
          stars={stars}
          onStars={setStars}
        />
      )}
    </Screen>
  );
}
