import { api } from '@water/core';
import { anyStaff, onSupplier, ourStaff, reason, type Rows, signedIn } from '../row';
import type { World } from '../world';

const onReview =
  (fields = {}) =>
  ({ review }: World) => ({ id: review.id, ...fields });

export const reviewRows = {
  rateOrder: {
    who: ['customer'],
    input: ({ review }) => ({ id: review.orderId, stars: 5, text: 'Better' }),
  },
  getMyReview: { who: ['customer'], input: ({ review }) => ({ id: review.orderId }) },
  listReviews: { who: signedIn, input: onSupplier({ stars: 4 }) },
  reportReview: { who: signedIn, input: onReview(reason) },
  listShopReviews: { who: anyStaff },
  replyToReview: { who: ourStaff, input: onReview({ text: 'Thanks' }) },

  listAllReviews: { who: ['admin'] },
  dismissReports: {
    who: ['admin'],
    input: onReview(),
    ready: ({ people, review }) =>
      people.owner.call(api.reportReview, { id: review.id, ...reason }),
  },
  hideReview: { who: ['admin'], input: onReview(reason) },
  voidReview: { who: ['admin'], input: onReview(reason), spoils: true },
} satisfies Rows;
