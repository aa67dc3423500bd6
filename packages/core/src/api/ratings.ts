import { z } from 'zod';
import { limits } from '../limits';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

const stars = field.wholeNumber(1, 5);

export const ratingInput = z.object({ stars, text: field.optionalText(limits.review) });

/** `hidden` takes the text and name out of sight; `void` takes the stars too. */
export const moderationStates = ['visible', 'hidden', 'void'] as const;

/** A rating as its author sees it. */
export const ratingSchema = z.object({
  id: field.id,
  orderId: field.id,
  supplierId: field.id,
  stars,
  text: z.string().nullable(),
  moderation: z.enum(moderationStates),
  createdAt: field.instant,
  editableUntil: field.instant,
});

/** A rating as everyone else sees it: a first name, and phone numbers masked. */
export const reviewSchema = z.object({
  id: field.id,
  stars,
  text: z.string().nullable(),
  textHidden: z.boolean(),
  /** Null if the author gave no name, is erased, or the text is hidden. */
  authorName: z.string().nullable(),
  createdAt: field.instant,
  edited: z.boolean(),
  reply: z.string().nullable(),
  repliedAt: field.instant.nullable(),
});
export type Review = z.output<typeof reviewSchema>;

const reviews = {
  query: field.pageQuery.extend({ stars: field.queryNumber(stars).optional() }),
  reply: field.pageOf(reviewSchema),
};

export const ratingEndpoints = defineEndpoints({
  rateOrder: {
    method: 'PUT',
    path: '/orders/:id/rating',
    summary: 'Rate my delivered order, or edit the rating within 7 days',
    access: 'signed_in',
    params: field.idParam,
    body: ratingInput,
    reply: ratingSchema,
  },
  getMyReview: {
    method: 'GET',
    path: '/orders/:id/review',
    summary: "My order's rating as others see it, with the supplier's reply",
    access: 'signed_in',
    params: field.idParam,
    reply: reviewSchema,
  },
  listReviews: {
    method: 'GET',
    path: '/suppliers/:id/reviews',
    summary: "A supplier's reviews, newest first",
    access: 'signed_in',
    params: field.idParam,
    ...reviews,
  },
  listShopReviews: {
    method: 'GET',
    path: '/supplier/reviews',
    summary: "My supplier's reviews, newest first",
    access: 'staff',
    ...reviews,
  },
  replyToReview: {
    method: 'POST',
    path: '/supplier/reviews/:id/reply',
    summary: 'Reply to a review: once, and again after each edit by its author',
    access: 'staff',
    params: field.idParam,
    body: z.object({ text: field.text(limits.review) }),
    reply: reviewSchema,
  },
  reportReview: {
    method: 'POST',
    path: '/reviews/:id/report',
    summary: 'Ask an admin to look at a review',
    access: 'signed_in',
    params: field.idParam,
    body: z.object({ reason: field.reason }),
    reply: field.done,
  },
});
