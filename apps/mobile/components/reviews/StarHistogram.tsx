import type { SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, Stars, Text } from '@/components/ui';
import { color, radius, size, space } from '@/constants/theme';

export const BEST_FIRST = [5, 4, 3, 2, 1];

export type Ratings = Pick<SupplierPage, 'starCounts' | 'raters'>;

/** Draws nothing until there is a rating. */
export function StarHistogram({
  of: { starCounts, raters },
}: {
  of: Ratings;
}): ReactElement | null {
  const { t } = useTranslation();
  const total = starCounts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return null;
  const average = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0) / total;
  return (
    <Card testID="star-histogram">
      <Row gap="xl">
        <Column gap="none" align="center">
          <Text variant="display">{average.toFixed(1)}</Text>
          <Stars value={average} />
          <Text variant="small" color="muted">
            {t('browse.reviews.ratings', { count: total })}
          </Text>
        </Column>
        <Column gap="none" grow>
          {BEST_FIRST.map((stars) => {
            const count = starCounts[stars - 1] ?? 0;
            const label = `${t('common.stars', { count: stars })}: ${count}`;
            return (
              <Row key={stars} accessible role="img" aria-label={label}>
                <Text variant="caption">{stars}</Text>
                <View style={styles.track}>
                  <View style={[styles.bar, { width: `${(count / total) * 100}%` }]} />
                </View>
                <Text variant="caption" color="muted" align="right" style={styles.count}>
                  {count}
                </Text>
              </Row>
            );
          })}
        </Column>
      </Row>
      {total > 1 && raters > 0 && (
        <Text variant="small" color="muted">
          {t('trust.raters', { count: raters })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: color.line },
  bar: { height: space.sm, borderRadius: radius.pill, backgroundColor: color.star },
  count: { minWidth: size.iconLg },
});
