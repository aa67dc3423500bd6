import type { Shop } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { color, radius, space } from '@/constants/theme';
import { progressOf } from '@/utils/approval';

export function ApplicationProgress({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const steps = progressOf(shop).filter(({ state }) => state !== 'optional');
  const done = steps.filter(({ state }) => state !== 'needed').length;
  return (
    <Column gap="xs">
      <Row gap="xs">
        {steps.map(({ step }, index) => (
          <View key={step} style={[styles.segment, index < done && styles.filled]} />
        ))}
      </Row>
      <Text variant="small" color="onBrandMuted">
        {t('approval.progress', { done, all: steps.length })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: space.sm, borderRadius: radius.pill, backgroundColor: color.glass },
  filled: { backgroundColor: color.action },
});
