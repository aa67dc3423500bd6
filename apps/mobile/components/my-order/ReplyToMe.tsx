import type { ReactElement } from 'react';
import { SupplierReply } from '@/components/reviews/SupplierReply';
import { useGetMyReviewQuery } from '@/store/api/reviews';

/** What the supplier answered to the rating of this order, if anything. */
export function ReplyToMe({ orderId }: { orderId: string }): ReactElement | undefined {
  const review = useGetMyReviewQuery({ id: orderId }).currentData;
  return review && <SupplierReply review={review} />;
}
