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
  // The histogram and the reviews are always fetched together, so that they agree.
  const afresh = { refetchOnMountOrArgChange: true };
  const page = useGetSupplierQuery({ id }, afresh);
  const supplier = page.currentData;
  const reviews = useListReviewsInfiniteQuery({ id, stars }, afresh);
  const query = { ...reviews, refetch: () => Promise.all([page.refetch(), reviews.refetch()]) };
  const filter = (wanted: number | undefined): void => {
    setStars(wanted);
    void page.refetch();
  };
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
        <ReviewList query={query} ratings={supplier} stars={stars} onStars={filter} />
      )}
    </Screen>
  );
}
