import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { color, radius, size } from '@/constants/theme';
import { haptics } from '@/services/feedback/haptics';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  /** What is counted. The buttons are spoken as "More: label" and "Fewer: label". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => unknown;
  disabled?: boolean;
}

export function Stepper({ label, value, min, max, onChange, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const step = (by: number): void => {
    haptics.tap();
    onChange(Math.max(min, Math.min(max, value + by)));
  };
  return (
    <Row role="group" aria-label={label} gap="none" style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="plain"
        label={t('common.fewer', { label })}
        disabled={disabled || value <= min}
        onPress={() => step(-1)}
      />
      <Text variant="price" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="plain"
        label={t('common.more', { label })}
        disabled={disabled || value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.pill, backgroundColor: color.brandTint },
  value: { minWidth: size.iconLg },
});
