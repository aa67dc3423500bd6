import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { moderationStates, reviewSchema } from '../ratings';

/** A review with its text unmasked, even when hidden. */
export const moderatedReviewSchema = reviewSchema.extend({
  orderId: field.id,
  supplierId: field.id,
  supplierName: z.string(),
  moderation: z.enum(moderationStates),
  moderationReason: z.string().nullable(),
  /** Reports that no admin has answered yet. */
  reports: z.array(z.object({ reason: z.string().nullable(), at: field.instant })),
});
export type ModeratedReview = z.output<typeof moderatedReviewSchema>;

const decision = {
  method: 'POST',
  access: 'admin',
  params: field.idParam,
  reply: moderatedReviewSchema,
} as const;
const withReason = z.object({ reason: field.reason });

export const moderationEndpoints = defineEndpoints({
  listAllReviews: {
    method: 'GET',
    path: '/admin/reviews',
    summary: 'Reviews, newest first',
    access: 'admin',
    query: field.pageQuery.extend({
      reported: field.queryFlag.optional(),
      supplierId: field.id.optional(),
    }),
    reply: field.pageOf(moderatedReviewSchema),
  },
  hideReview: {
    ...decision,
    path: '/admin/reviews/:id/hide',
    summary: 'Hide the text and its author’s name; the stars stay',
    body: withReason,
  },
  voidReview: {
    ...decision,
    path: '/admin/reviews/:id/void',
    summary: 'Remove the text and the stars',
    body: withReason,
  },
  dismissReports: {
    ...decision,
    path: '/admin/reviews/:id/dismiss',
    summary: 'Close its reports and leave it as it is',
    /** `upTo` is the time of the latest report that the admin saw. Later ones stay open. */
    body: z.object({ upTo: field.instantInput.optional() }),
  },
});
