import type { Review } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Stars, Text } from '@/components/ui';
import { color, radius, space } from '@/constants/theme';
import { formatDate } from '@/utils/dates';
import { ReportButton } from './ReportButton';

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
      {review.reply && review.repliedAt ? (
        <Column gap="none" style={styles.reply}>
          <Text variant="caption" color="brand">
            {t('browse.reviews.reply', { date: formatDate(review.repliedAt) })}
          </Text>
          <Text variant="small">{review.reply}</Text>
        </Column>
      ) : null}
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  reply: { padding: space.md, borderRadius: radius.md, backgroundColor: color.brandTint },
});
