import type { Review } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Stars, Text } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { ReportButton } from './ReportButton';
import { SupplierReply } from './SupplierReply';

interface Props {
  review: Review;
  /** Controls under the review, such as the supplier's Reply. */
  actions?: ReactNode;
}

export function ReviewCard({ review, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const author = review.authorName ?? t('browse.reviews.someone');
  const date = formatDate(review.createdAt);
  return (
    <Card gap="sm" testID="review">
      <Row align="start">
        <Column gap="none" grow>
          <Text variant="strong">{author}</Text>
          <Row wrap>
            <Stars value={review.stars} />
            <Text variant="small" color="muted">
              {review.edited ? t('browse.reviews.edited', { date }) : date}
            </Text>
          </Row>
        </Column>
        <ReportButton reviewId={review.id} author={author} />
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      {review.textHidden && (
        <Text variant="small" color="muted">
          {t('browse.reviews.hidden')}
        </Text>
      )}
      <SupplierReply review={review} />
      {actions}
    </Card>
  );
}
