import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  /** Yellow: the one main action of a screen. */
  main: { fill: color.action, edge: color.action, ink: 'brand' },
  solid: { fill: color.brand, edge: color.brand, ink: 'onBrand' },
  outline: { fill: color.card, edge: color.brand, ink: 'brand' },
  soft: { fill: color.brandTint, edge: color.brandTint, ink: 'brand' },
  plain: { fill: color.none, edge: color.none, ink: 'brand' },
  danger: { fill: color.danger, edge: color.danger, ink: 'onBrand' },
  dangerOutline: { fill: color.card, edge: color.danger, ink: 'danger' },
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** For screen readers, when `label` alone does not say what it acts on. */
  spokenLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  compact,
  icon,
  busy,
  disabled,
  grow,
  spokenLabel,
  testID,
}: Props): ReactElement {
  const { fill, edge, ink } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      testID={testID}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: edge },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: size.hairline,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, borderRadius: radius.md },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
