import type { Review } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '@/components/ui';
import { color, radius, space } from '@/constants/theme';
import { formatDate } from '@/utils/dates';

export function SupplierReply({ review }: { review: Review }): ReactElement | null {
  const { t } = useTranslation();
  if (!review.reply || !review.repliedAt) return null;
  return (
    <Column gap="none" style={styles.reply}>
      <Text variant="caption" color="brand">
        {t('browse.reviews.reply', { date: formatDate(review.repliedAt) })}
      </Text>
      <Text variant="small">{review.reply}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  reply: { padding: space.md, borderRadius: radius.md, backgroundColor: color.brandTint },
});
