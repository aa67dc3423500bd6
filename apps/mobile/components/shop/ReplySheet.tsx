import { api, type Review } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice, Sheet, Stars, Text, useAppForm } from '@/components/ui';
import { useReplyToReviewMutation } from '@/store/api/shop';
import { asFailure } from '@/utils/failures';

export function ReplySheet({
  review,
  onClose,
}: {
  review: Review;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [reply, { error }] = useReplyToReviewMutation();
  const { code, cause } = asFailure(error);
  const form = useAppForm({
    defaultValues: { text: '' },
    validators: { onSubmit: api.replyToReview.body },
    async onSubmit({ value }): Promise<void> {
      if ((await reply({ id: review.id, ...value })).data) onClose();
    },
  });
  return (
    <Sheet open title={t('business.reviews.reply')} onClose={onClose}>
      <Stars value={review.stars} />
      {review.text ? (
        <Text color="muted" numberOfLines={4}>
          {review.text}
        </Text>
      ) : null}
      <form.AppField name="text">
        {(input) => (
          <input.Text
            multiline
            label={t('business.reviews.yourReply')}
            hint={t('business.reviews.once')}
          />
        )}
      </form.AppField>
      {review.reply ? (
        // A colleague's, or this one after all, if only the server's answer was lost.
        <Notice title={t('refusals.causes.already_replied')} message={review.reply} />
      ) : code === 'invalid_state' && !cause ? (
        <Notice tone="danger" message={t('business.reviews.closed')} />
      ) : (
        <FailureNotice error={error} />
      )}
      <form.AppForm>
        <form.Submit label={t('business.reviews.post')} disabled={review.reply !== null} />
      </form.AppForm>
    </Sheet>
  );
}
