import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text } from '@/components/ui';
import { color, radius, space } from '@/constants/theme';

export function Measure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column gap="none" grow accessible style={styles.measure}>
      <Text variant="price">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  measure: { padding: space.md, borderRadius: radius.md, backgroundColor: color.brandTint },
});
